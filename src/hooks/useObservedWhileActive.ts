import { untracked } from 'mobx';
import { useIsScreenActive } from './useIsScreenActive';

/** Reads observable state without rendering for its changes while the screen is covered or locked. */
export function useObservedWhileActive<Value>(getValue: () => Value): Value {
  return useIsScreenActive() ? getValue() : untracked(getValue);
}
