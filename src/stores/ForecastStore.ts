import {
  action,
  computed,
  makeObservable,
  observableRef,
  reaction,
  runInAction,
} from 'mobx';
import {
  getLocalDate,
  selectRemainingDays,
  type ForecastDay,
} from '../domain/forecast/Forecast';
import {
  ForecastError,
  type ForecastFailure,
} from '../domain/forecast/ForecastError';
import { computeDistanceM } from '../domain/geodesy/greatCircle';
import { RecordRepository } from '../storage/RecordRepository';
import {
  FORECAST_CACHES_RECORD,
  type ForecastCache,
} from '../storage/records/forecast';
import { logError } from '../utils/logError';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../utils/timeConstants';
import { toIsoString } from '../utils/timeFormat';
import type { AppStores } from './AppStores';

const MAX_FORECAST_AGE_MS = 6 * MS_PER_HOUR;
export const FORECAST_RETRY_DELAY_MS = 5 * MS_PER_MINUTE;
const MAX_FORECAST_CACHE_COUNT = 20;

/** Beyond this distance a forecast no longer describes the user's weather. */
const MAX_NEARBY_DISTANCE_M = 25_000;

export type ForecastTarget = Pick<ForecastCache, 'lat' | 'lon' | 'destination'>;

interface FailedRequest {
  failure: ForecastFailure;
  target: ForecastTarget;
  timeMs: number;
}

type Dependencies = Pick<
  AppStores,
  'services' | 'database' | 'device' | 'entitlement' | 'location' | 'time'
>;

/** Downloaded forecasts. No position is sent until the user first opens Weather. */
export class ForecastStore {
  /** The target of the request in progress. */
  pendingTarget: ForecastTarget | null = null;
  /** Cleared by the next request and by a change of network. */
  failedRequest: FailedRequest | null = null;
  private readonly repository: RecordRepository<ForecastCache[]>;

  constructor(private readonly stores: Dependencies) {
    this.repository = new RecordRepository(
      stores.database,
      FORECAST_CACHES_RECORD,
    );
    makeObservable<this, 'setRequestState'>(this, {
      pendingTarget: observableRef,
      failedRequest: observableRef,
      today: computed,
      isStale: computed,
      isFarAway: computed,
      selectTarget: action,
      setRequestState: action,
    });
  }

  /** The selected forecast. */
  get cache(): ForecastCache | null {
    return this.repository.value?.[0] ?? null;
  }

  get remainingDays(): ForecastDay[] {
    return this.cache
      ? selectRemainingDays(this.cache, this.stores.time.coarseNowMs)
      : [];
  }

  /** Null when the cache does not cover the current date at its position. */
  get today(): ForecastDay | null {
    if (this.cache === null) {
      return null;
    }
    const { days, utcOffsetS } = this.cache;
    const date = getLocalDate(utcOffsetS, this.stores.time.coarseNowMs);
    return days.find((day) => day.date === date) ?? null;
  }

  /** Negative after the clock was set back. */
  get ageMs(): number | null {
    return (
      this.cache &&
      this.stores.time.coarseNowMs - Date.parse(this.cache.fetchedAt)
    );
  }

  get isStale(): boolean {
    return this.ageMs !== null && Math.abs(this.ageMs) > MAX_FORECAST_AGE_MS;
  }

  /** From the last known position to the position of the forecast. */
  get distanceM(): number | null {
    const { lastFix } = this.stores.location;
    return this.cache && lastFix && computeDistanceM(lastFix, this.cache);
  }

  get isFarAway(): boolean {
    return this.distanceM !== null && this.distanceM > MAX_NEARBY_DISTANCE_M;
  }

  /** The last known position, as a target. */
  get userTarget(): ForecastTarget | null {
    const { lastFix } = this.stores.location;
    return lastFix && { lat: lastFix.lat, lon: lastFix.lon, destination: null };
  }

  load(): Promise<void> {
    return this.repository.load();
  }

  start(): void {
    reaction(
      () => this.stores.device.isOnline,
      () => this.setRequestState(this.pendingTarget, null),
    );
    reaction(
      () => this.getDueTarget(),
      (target) => target && void this.downloadForecast(target),
      { fireImmediately: true },
    );
  }

  findCache({ destination }: ForecastTarget): ForecastCache | null {
    return (
      this.repository.value?.find(
        (cache) => cache.destination?.id === destination?.id,
      ) ?? null
    );
  }

  /** Shows the saved forecast of `target`, or else downloads one. */
  async selectTarget(target: ForecastTarget): Promise<void> {
    const cache = this.findCache(target);
    if (cache === null) {
      await this.downloadForecast(target);
    } else {
      this.setRequestState(null, null);
      await this.saveCache(cache);
    }
  }

  /** Downloads the selected forecast again, or the user's if there is none. Never rejects. */
  async refreshForecast(): Promise<void> {
    const target = this.getRefreshTarget();
    if (target !== null && this.pendingTarget === null) {
      await this.downloadForecast(target);
    }
  }

  private getRefreshTarget(): ForecastTarget | null {
    return this.cache?.destination
      ? this.cache
      : (this.userTarget ?? this.cache);
  }

  /** Returns null unless an automatic refresh is due. */
  private getDueTarget(): ForecastTarget | null {
    const { device, entitlement, time } = this.stores;
    const { cache, failedRequest, pendingTarget } = this;
    if (!cache || pendingTarget || !device.isOnline || !device.isForeground) {
      return null;
    }
    const isOutdated = this.isStale || (!cache.destination && this.isFarAway);
    const isRetryDelayed =
      failedRequest !== null &&
      Math.abs(time.coarseNowMs - failedRequest.timeMs) <
        FORECAST_RETRY_DELAY_MS;
    return isOutdated && !isRetryDelayed && entitlement.hasPro
      ? this.getRefreshTarget()
      : null;
  }

  /** A later selection supersedes the request, and its result is discarded. */
  private async downloadForecast({
    lat,
    lon,
    destination,
  }: ForecastTarget): Promise<void> {
    const { services } = this.stores;
    const target = { lat, lon, destination };
    this.setRequestState(target, null);
    try {
      const forecast = await services.forecast.fetchForecast({ lat, lon });
      if (this.pendingTarget === target) {
        const fetchedAt = toIsoString(services.clock.getNowMs());
        runInAction(() => {
          void this.saveCache({ ...forecast, ...target, fetchedAt });
          this.setRequestState(null, null);
        });
      }
    } catch (error) {
      logError('fetchForecast', error);
      if (this.pendingTarget === target) {
        const failure =
          error instanceof ForecastError ? error.failure : 'unreachable';
        const timeMs = services.clock.getNowMs();
        this.setRequestState(null, { failure, target, timeMs });
      }
    }
  }

  private saveCache(cache: ForecastCache): Promise<boolean> {
    const replacedCache = this.findCache(cache);
    const otherCaches =
      this.repository.value?.filter((other) => other !== replacedCache) ?? [];
    return this.repository.save(
      [cache, ...otherCaches].slice(0, MAX_FORECAST_CACHE_COUNT),
    );
  }

  private setRequestState(
    pendingTarget: ForecastTarget | null,
    failedRequest: FailedRequest | null,
  ): void {
    this.pendingTarget = pendingTarget;
    this.failedRequest = failedRequest;
  }
}
