import { MS_PER_DAY } from '../utils/timeConstants';

/** Twice the capacity of the cache. */
const LOOKUP_COUNT = 64;
/** The cache merges entries that are less than 19 days apart. */
const LOOKUP_INTERVAL_MS = 60 * MS_PER_DAY;

/**
 * Hermes caches UTC offsets (`LocalTimeOffsetCache`), and React Native does not
 * reset the cache when the time zone changes. JavaScript has no reset function,
 * so this evicts every entry by looking up distant dates.
 */
export function flushTimeZoneCache(): void {
  for (let index = 0; index < LOOKUP_COUNT; index++) {
    new Date(index * LOOKUP_INTERVAL_MS).getTimezoneOffset();
  }
}
