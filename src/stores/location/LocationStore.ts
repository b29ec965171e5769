import {
  action,
  compareStructural,
  computed,
  makeObservable,
  observable,
  observableRef,
  reaction,
  runInAction,
} from 'mobx';
import { isStaleFix, type LocationFix } from '../../domain/geodesy/LocationFix';
import type { LocationError } from '../../services/LocationSource';
import { RecordRepository } from '../../storage/RecordRepository';
import { LAST_FIX_RECORD } from '../../storage/records/lastFix';
import { EventEmitter, type Unsubscribe } from '../../utils/EventEmitter';
import { MS_PER_MINUTE } from '../../utils/timeConstants';
import type { AppStores } from '../AppStores';
import { LocationWatch } from './LocationWatch';

/** Fix interval by consumer, where 0 is continuous. The shortest applies. */
const FIX_INTERVALS_MS = {
  /** An open screen that the user navigates by. */
  instrument: { normal: 0, batterySaver: 0 },
  /** An open screen that only reports the fix. */
  status: { normal: 0, batterySaver: MS_PER_MINUTE },
  recording: { normal: 0, batterySaver: MS_PER_MINUTE / 2 },
  /** Held for the seconds that it takes to measure one altitude. */
  pressureSample: { normal: 0, batterySaver: 0 },
  /** Check-in. */
  periodic: { normal: 10 * MS_PER_MINUTE, batterySaver: 10 * MS_PER_MINUTE },
};

const SAVE_INTERVAL_MS = MS_PER_MINUTE;

export type LocationConsumer = keyof typeof FIX_INTERVALS_MS;

export type LocationStatus =
  | 'notAsked'
  | 'denied'
  | 'approximate'
  | 'servicesOff'
  | 'searching'
  | 'stale'
  | 'live';

type Dependencies = Pick<
  AppStores,
  'services' | 'database' | 'permissions' | 'preferences' | 'time'
>;

export class LocationStore {
  private receivedFix: LocationFix | null = null;
  private areServicesOff = false;
  private readonly consumers = observable.map<symbol, LocationConsumer>();
  private readonly fixes = new EventEmitter<LocationFix>();
  private readonly repository: RecordRepository<LocationFix>;
  private readonly watch: LocationWatch;

  constructor(private readonly stores: Dependencies) {
    this.repository = new RecordRepository(stores.database, LAST_FIX_RECORD);
    this.watch = new LocationWatch(
      stores.services,
      (fix) => this.handleFix(fix),
      (error) => this.handleError(error),
    );
    makeObservable<
      this,
      'receivedFix' | 'areServicesOff' | 'handleFix' | 'handleError'
    >(this, {
      receivedFix: observableRef,
      areServicesOff: observable,
      status: computed,
      handleFix: action,
      handleError: action,
    });
  }

  /** The last known fix, of any age, possibly from an earlier launch. */
  get lastFix(): LocationFix | null {
    return this.receivedFix ?? this.repository.value;
  }

  /** For display. Background work calls `isStaleFix` with the clock's time. */
  get status(): LocationStatus {
    const permission = this.stores.permissions.getStatus('location');
    if (
      permission === 'notAsked' ||
      permission === 'denied' ||
      permission === 'approximate'
    ) {
      return permission;
    }
    if (permission === 'unavailable' || this.areServicesOff) {
      return 'servicesOff';
    }
    if (this.lastFix === null) {
      return 'searching';
    }
    return isStaleFix(this.lastFix, this.stores.time.nowMs) ? 'stale' : 'live';
  }

  load(): Promise<void> {
    return this.repository.load();
  }

  start(): void {
    reaction(
      () => ({
        intervalMs: this.getRequestedIntervalMs(),
        permission: this.stores.permissions.getStatus('location'),
      }),
      ({ intervalMs, permission }) => {
        const isAllowed =
          permission === 'granted' || permission === 'approximate';
        this.areServicesOff = false;
        this.watch.configure(isAllowed ? intervalMs : null);
        this.saveLastFix();
      },
      { equals: compareStructural, fireImmediately: true },
    );
  }

  /** Keeps the watch running until the returned function is called. */
  acquire(consumer: LocationConsumer): Unsubscribe {
    const key = Symbol(consumer);
    runInAction(() => this.consumers.set(key, consumer));
    return () => {
      runInAction(() => this.consumers.delete(key));
    };
  }

  /** Delivers each valid fix. It does not start the watch: see `acquire`. */
  subscribeToFixes(listener: (fix: LocationFix) => void): Unsubscribe {
    return this.fixes.subscribe(listener);
  }

  /** Removes the fix from memory and from storage. A running watch continues. */
  clearLastFix(): Promise<boolean> {
    return runInAction(() => {
      this.receivedFix = null;
      return this.repository.remove();
    });
  }

  private getRequestedIntervalMs(): number | null {
    const mode = this.stores.preferences.settings.batterySaverOn
      ? 'batterySaver'
      : 'normal';
    const intervalsMs = [...this.consumers.values()].map(
      (consumer) => FIX_INTERVALS_MS[consumer][mode],
    );
    return intervalsMs.length === 0 ? null : Math.min(...intervalsMs);
  }

  private handleFix(fix: LocationFix): void {
    this.receivedFix = fix;
    this.areServicesOff = false;
    const savedFix = this.repository.value;
    if (
      savedFix === null ||
      Math.abs(fix.timeMs - savedFix.timeMs) >= SAVE_INTERVAL_MS
    ) {
      this.saveLastFix();
    }
    this.fixes.emit(fix);
  }

  private handleError(error: LocationError): void {
    if (error === 'servicesOff') {
      this.areServicesOff = true;
    } else {
      void this.stores.permissions.load();
    }
  }

  private saveLastFix(): void {
    if (
      this.receivedFix !== null &&
      this.receivedFix !== this.repository.value
    ) {
      void this.repository.save(this.receivedFix);
    }
  }
}
