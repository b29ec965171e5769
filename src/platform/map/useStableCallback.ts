import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Calls the newest `callback` through one function. A new handler would make
 * `MapView` register its events again, and `ShapeSource` send its shape again.
 */
export function useStableCallback<Arguments extends unknown[]>(
  callback: ((...args: Arguments) => void) | undefined,
): (...args: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current?.(...args), []);
}
