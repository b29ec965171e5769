import type { Unsubscribe } from '../utils/EventEmitter';

/** Opens a resource for its first consumer and closes it after the last. */
export class SharedResource {
  private readonly consumers = new Set<symbol>();
  private close: Unsubscribe | null = null;

  constructor(private readonly open: () => Unsubscribe) {}

  acquire(): Unsubscribe {
    const consumer = Symbol();
    this.consumers.add(consumer);
    this.close ??= this.open();
    return () => {
      this.consumers.delete(consumer);
      if (this.consumers.size === 0) {
        this.close?.();
        this.close = null;
      }
    };
  }
}
