import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useStores } from './useStores';

/** True while the screen is on top of the stack and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { lifecycle } = useStores().services;
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    useCallback((onChange) => lifecycle.subscribe(onChange), [lifecycle]),
    () => lifecycle.isForeground(),
  );
  return isFocused && isForeground;
}
