import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { RouteName } from '../navigation/routes';

/** For a component outside the navigator. Undefined until the navigator has mounted. */
export function useCurrentRouteName(): RouteName | undefined {
  const container = useContext(NavigationContainerRefContext);
  if (container === undefined) {
    throw new Error(
      'useCurrentRouteName must be called inside NavigationContainer',
    );
  }
  return useSyncExternalStore(
    useCallback(
      (onChange) => container.addListener('state', onChange),
      [container],
    ),
    () => container.getCurrentRoute()?.name as RouteName | undefined,
  );
}
