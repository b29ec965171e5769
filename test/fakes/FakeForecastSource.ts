import {
  getLocalDate,
  type Forecast,
} from '../../src/domain/forecast/Forecast';
import {
  ForecastError,
  type ForecastFailure,
} from '../../src/domain/forecast/ForecastError';
import type { LatLon } from '../../src/domain/geodesy/LatLon';
import type { Clock } from '../../src/services/Clock';
import type { ForecastSource } from '../../src/services/ForecastSource';
import { MS_PER_DAY } from '../../src/utils/timeConstants';

/** Eastern Daylight Time, as at the default position. */
const UTC_OFFSET_S = -4 * 3600;

const SAMPLE_WEEK = [
  { tMaxC: 18.2, tMinC: 7.4, precipPct: 70, windKph: 32, code: 95 },
  { tMaxC: 11.1, tMinC: 5.2, precipPct: 90, windKph: 41, code: 65 },
  { tMaxC: 9.3, tMinC: 0.8, precipPct: 30, windKph: 22, code: 3 },
  { tMaxC: 12, tMinC: -2.1, precipPct: 10, windKph: 14, code: 2 },
  { tMaxC: 16.4, tMinC: 2, precipPct: 0, windKph: 9, code: 0 },
  { tMaxC: 19.8, tMinC: 6.3, precipPct: 0, windKph: 11, code: 1 },
  { tMaxC: 17.2, tMinC: 8.1, precipPct: 20, windKph: 8, code: 45 },
];

/** Seven days, starting on the date of `timeMs`. */
export function createSampleForecast(timeMs: number): Forecast {
  return {
    utcOffsetS: UTC_OFFSET_S,
    elevationM: 806,
    days: SAMPLE_WEEK.map((values, dayIndex) => ({
      date: getLocalDate(UTC_OFFSET_S, timeMs + dayIndex * MS_PER_DAY),
      ...values,
    })),
  };
}

export class FakeForecastSource implements ForecastSource {
  /** When set, requests reject with it. */
  failure: ForecastFailure | null = null;
  latencyMs = 0;
  readonly requestedPositions: LatLon[] = [];

  constructor(private readonly clock: Clock) {}

  async fetchForecast(position: LatLon): Promise<Forecast> {
    this.requestedPositions.push(position);
    if (this.latencyMs > 0) {
      await new Promise<void>((resolve) =>
        this.clock.setTimeout(resolve, this.latencyMs),
      );
    }
    if (this.failure !== null) {
      throw new ForecastError(this.failure, `failure is ${this.failure}`);
    }
    return createSampleForecast(this.clock.getNowMs());
  }
}
