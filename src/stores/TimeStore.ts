import { createAtom, reaction, runInAction } from 'mobx';
import type { Unsubscribe } from '../utils/EventEmitter';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../utils/timeConstants';
import type { AppStores } from './AppStores';

type Dependencies = Pick<AppStores, 'services' | 'device'>;

/** Notifies its observers once per interval, in the foreground only. */
class Ticker {
  private isObserved = false;
  private cancelTimer: Unsubscribe | null = null;
  private readonly atom = createAtom(
    'Ticker',
    () => this.setObserved(true),
    () => this.setObserved(false),
  );

  constructor(
    private readonly stores: Dependencies,
    private readonly intervalMs: number,
  ) {}

  getNowMs(): number {
    this.atom.reportObserved();
    return this.stores.services.clock.getNowMs();
  }

  notifyObservers(): void {
    this.scheduleTimer();
    runInAction(() => this.atom.reportChanged());
  }

  private setObserved(isObserved: boolean): void {
    this.isObserved = isObserved;
    this.scheduleTimer();
  }

  private scheduleTimer(): void {
    const { clock, lifecycle } = this.stores.services;
    this.cancelTimer?.();
    if (this.isObserved && lifecycle.isForeground()) {
      const delayMs = this.intervalMs - (clock.getNowMs() % this.intervalMs);
      this.cancelTimer = clock.setTimeout(
        () => this.notifyObservers(),
        delayMs,
      );
    }
  }
}

/**
 * The current time as an observable, for display. It does not tick in the
 * background, so background work sets its own `Clock` timers.
 */
export class TimeStore {
  private readonly secondTicker: Ticker;
  private readonly minuteTicker: Ticker;

  constructor(private readonly stores: Dependencies) {
    this.secondTicker = new Ticker(stores, MS_PER_SECOND);
    this.minuteTicker = new Ticker(stores, MS_PER_MINUTE);
  }

  /** Observers run again every second. */
  get nowMs(): number {
    return this.secondTicker.getNowMs();
  }

  /** The same time, but observers run again only every minute. */
  get coarseNowMs(): number {
    return this.minuteTicker.getNowMs();
  }

  start(): void {
    reaction(
      () => this.stores.device.isForeground,
      () => {
        this.secondTicker.notifyObservers();
        this.minuteTicker.notifyObservers();
      },
    );
  }
}
