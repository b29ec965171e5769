import { reaction } from 'mobx';
import type { Unsubscribe } from '../utils/EventEmitter';

/** Holds a subscription while the observable `condition` is true, until the returned function is called. */
export function subscribeWhile(
  condition: () => boolean,
  subscribe: () => Unsubscribe,
): Unsubscribe {
  let unsubscribe: Unsubscribe | null = null;
  const stopReaction = reaction(
    condition,
    (isMet) => {
      unsubscribe?.();
      unsubscribe = isMet ? subscribe() : null;
    },
    { fireImmediately: true },
  );
  return () => {
    stopReaction();
    unsubscribe?.();
  };
}
