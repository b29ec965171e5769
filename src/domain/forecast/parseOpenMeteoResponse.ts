import { z } from 'zod';
import { METRES_PER_MILE } from '../../utils/Formatter';
import type { Forecast } from './Forecast';
import { ForecastError } from './ForecastError';

/** The provider's limit of 16 days, plus 92 past ones. */
const MAX_DAY_COUNT = 108;
const MAX_UTC_OFFSET_S = 15 * 3600;

const temperatureUnitSchema = z.enum(['°C', '°F']).optional();
const windUnitSchema = z.enum(['km/h', 'mp/h']).optional();

function createSeriesSchema(valueSchema: z.ZodNumber) {
  return z.array(valueSchema.nullable()).optional();
}

const responseSchema = z.object({
  utc_offset_seconds: z.int().min(-MAX_UTC_OFFSET_S).max(MAX_UTC_OFFSET_S),
  elevation: z.number().nullish(),
  daily_units: z.object({
    temperature_2m_max: temperatureUnitSchema,
    temperature_2m_min: temperatureUnitSchema,
    wind_speed_10m_max: windUnitSchema,
  }),
  daily: z
    .object({
      time: z.array(z.iso.date()).max(MAX_DAY_COUNT),
      temperature_2m_max: createSeriesSchema(z.number()),
      temperature_2m_min: createSeriesSchema(z.number()),
      precipitation_probability_max: createSeriesSchema(
        z.number().min(0).max(100),
      ),
      wind_speed_10m_max: createSeriesSchema(z.number().nonnegative()),
      weather_code: createSeriesSchema(z.number().int()),
    })
    .refine(
      ({ time, ...series }) =>
        Object.values(series).every((values) => values?.length === time.length),
      'every series in daily must be as long as daily.time',
    )
    .refine(
      ({ time, ...series }) =>
        Object.values(series).some((values) =>
          values?.some((value) => value !== null),
        ),
      'daily must contain at least one value',
    ),
});

function convertToCelsius(
  value: number | null = null,
  unit: z.infer<typeof temperatureUnitSchema>,
): number | null {
  return value !== null && unit === '°F' ? (value - 32) / 1.8 : value;
}

function convertToKph(
  value: number | null = null,
  unit: z.infer<typeof windUnitSchema>,
): number | null {
  return value !== null && unit === 'mp/h'
    ? (value * METRES_PER_MILE) / 1000
    : value;
}

/** Throws `ForecastError` unless `body` is a usable daily forecast. */
export function parseOpenMeteoResponse(body: unknown): Forecast {
  const result = responseSchema.safeParse(body);
  if (!result.success) {
    throw new ForecastError(
      'invalidResponse',
      `body must be a daily forecast: ${z.prettifyError(result.error)}`,
    );
  }
  const { daily, daily_units: units } = result.data;
  return {
    utcOffsetS: result.data.utc_offset_seconds,
    elevationM: result.data.elevation ?? null,
    days: daily.time.map((date, index) => ({
      date,
      tMaxC: convertToCelsius(
        daily.temperature_2m_max?.[index],
        units.temperature_2m_max,
      ),
      tMinC: convertToCelsius(
        daily.temperature_2m_min?.[index],
        units.temperature_2m_min,
      ),
      precipPct: daily.precipitation_probability_max?.[index] ?? null,
      windKph: convertToKph(
        daily.wind_speed_10m_max?.[index],
        units.wind_speed_10m_max,
      ),
      code: daily.weather_code?.[index] ?? null,
    })),
  };
}
