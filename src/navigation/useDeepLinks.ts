import { useEffect } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useStores } from '../hooks/useStores';
import { logError } from '../utils/logError';
import { resolveDeepLink } from './deepLinks';
import { openRoute } from './openRoute';

/** Opens the screen of a widget or notification, from a cold or a warm start. */
export function useDeepLinks(): void {
  const { links } = useStores().services;
  const navigation = useAppNavigation();

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const route = url === null ? null : resolveDeepLink(url);
      if (route !== null) {
        openRoute(navigation, route);
      }
    }

    links
      .getInitialUrl()
      .then(handleUrl, (error: unknown) => logError('getInitialUrl', error));
    return links.subscribe(handleUrl);
  }, [links, navigation]);
}
