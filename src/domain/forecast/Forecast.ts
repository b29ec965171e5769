import { MS_PER_SECOND } from '../../utils/timeConstants';
import { toIsoString } from '../../utils/timeFormat';

export const FORECAST_DAY_COUNT = 7;

/** A value is null when the provider has none. */
export interface ForecastDay {
  /** `YYYY-MM-DD` in the time zone of the forecast's position. */
  date: string;
  tMaxC: number | null;
  tMinC: number | null;
  precipPct: number | null;
  windKph: number | null;
  /** WMO weather code. */
  code: number | null;
}

export interface Forecast {
  days: ForecastDay[];
  /** Of the time zone that `days` uses. */
  utcOffsetS: number;
  /** The terrain height that the temperatures apply to. */
  elevationM: number | null;
}

/** The date at the forecast's position, which can differ from the phone's. */
export function getLocalDate(utcOffsetS: number, timeMs: number): string {
  return toIsoString(timeMs + utcOffsetS * MS_PER_SECOND).slice(0, 10);
}

/** Today and the following days. */
export function selectRemainingDays(
  { days, utcOffsetS }: Forecast,
  nowMs: number,
): ForecastDay[] {
  const today = getLocalDate(utcOffsetS, nowMs);
  return days.filter(({ date }) => date >= today).slice(0, FORECAST_DAY_COUNT);
}
