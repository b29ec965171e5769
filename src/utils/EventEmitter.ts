/** Ends a subscription, timer or acquired resource. Safe to call twice. */
export type Unsubscribe = () => void;

export class EventEmitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(event: Event): void {
    for (const listener of [...this.listeners]) {
      listener(event);
    }
  }

  removeAllListeners(): void {
    this.listeners.clear();
  }
}
