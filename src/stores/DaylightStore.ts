import type { Alert } from '../domain/alerts/alert';
import { createDaylightAlert } from '../domain/alerts/daylightAlert';
import {
  computeDaylight,
  getPhaseEndMs,
  type Daylight,
} from '../domain/astronomy/daylight';
import { computeDistanceM } from '../domain/geodesy/greatCircle';
import { isRegionUncertain } from '../domain/geodesy/isRegionUncertain';
import type { LatLon } from '../domain/geodesy/LatLon';
import { MS_PER_HOUR } from '../utils/timeConstants';
import type { AppStores } from './AppStores';

const CACHE_LIFETIME_MS = MS_PER_HOUR;

/** Moving this far east or west shifts sunset by 9 s at 60° latitude. */
const CACHE_RADIUS_M = 2000;

interface CacheEntry {
  daylight: Daylight;
  position: LatLon;
  computedAtMs: number;
  expiresAtMs: number;
}

type Dependencies = Pick<
  AppStores,
  'services' | 'alerts' | 'location' | 'preferences' | 'time'
>;

function createCacheEntry(position: LatLon, nowMs: number): CacheEntry {
  const daylight = computeDaylight(position, nowMs);
  const expiresAtMs = Math.min(
    nowMs + CACHE_LIFETIME_MS,
    getPhaseEndMs(daylight),
  );
  return { daylight, position, computedAtMs: nowMs, expiresAtMs };
}

function isCacheEntryValid(
  entry: CacheEntry,
  position: LatLon,
  nowMs: number,
): boolean {
  return (
    nowMs >= entry.computedAtMs &&
    nowMs < entry.expiresAtMs &&
    computeDistanceM(entry.position, position) <= CACHE_RADIUS_M
  );
}

/** The next sunrise, sunset and twilight at the last known position. */
export class DaylightStore {
  private cacheEntry: CacheEntry | null = null;

  constructor(private readonly stores: Dependencies) {}

  start(): void {
    this.stores.alerts.addSource(() => this.getAlert());
  }

  /**
   * Returns null until a position is known. It needs no timer, so it also works
   * in the background. An observer passes `time.coarseNowMs`.
   */
  getDaylight(nowMs = this.stores.services.clock.getNowMs()): Daylight | null {
    const { lastFix } = this.stores.location;
    return lastFix === null ? null : this.getCachedDaylight(lastFix, nowMs);
  }

  private getCachedDaylight(position: LatLon, nowMs: number): Daylight {
    if (
      this.cacheEntry === null ||
      !isCacheEntryValid(this.cacheEntry, position, nowMs)
    ) {
      this.cacheEntry = createCacheEntry(position, nowMs);
    }
    return this.cacheEntry.daylight;
  }

  private getAlert(): Alert | null {
    const { location, preferences, time } = this.stores;
    if (location.lastFix === null) {
      return null;
    }
    const nowMs = time.coarseNowMs;
    const alert = createDaylightAlert(
      this.getCachedDaylight(location.lastFix, nowMs),
      nowMs,
      preferences.formatter,
    );
    return isRegionUncertain(location.lastFix, nowMs)
      ? { ...alert, detail: 'At your last position' }
      : alert;
  }
}
