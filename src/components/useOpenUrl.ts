import { useStores } from '../hooks/useStores';
import { logError } from '../utils/logError';
import { showToast } from './ToastHost';

export function useOpenUrl(): (url: string, failureMessage: string) => void {
  const { links } = useStores().services;
  return (url, failureMessage) => {
    links.openUrl(url).catch((error: unknown) => {
      logError('Links.openUrl', error);
      showToast(failureMessage, 'danger');
    });
  };
}
