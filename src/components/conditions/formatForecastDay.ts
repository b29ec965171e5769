import type { ForecastDay } from '../../domain/forecast/Forecast';
import type { Formatter } from '../../utils/Formatter';

const KPH_PER_MPS = 3.6;

/** A null value is `missingText`, never 0. */
export function formatForecastDay(
  { tMaxC, tMinC, precipPct, windKph }: ForecastDay,
  formatter: Formatter,
  missingText = '–',
): Record<'high' | 'low' | 'precipitation' | 'wind', string> {
  const formatTemperature = (temperatureC: number | null) =>
    temperatureC === null
      ? missingText
      : formatter.formatTemperature(temperatureC).value;
  return {
    high: formatTemperature(tMaxC),
    low: formatTemperature(tMinC),
    precipitation:
      precipPct === null ? missingText : `${Math.round(precipPct)} %`,
    wind:
      windKph === null
        ? missingText
        : formatter.formatSpeed(windKph / KPH_PER_MPS, 0).text,
  };
}
