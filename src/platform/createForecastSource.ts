import axios, { AxiosError } from 'axios';
import { FORECAST_DAY_COUNT } from '../domain/forecast/Forecast';
import {
  ForecastError,
  type ForecastFailure,
} from '../domain/forecast/ForecastError';
import { parseOpenMeteoResponse } from '../domain/forecast/parseOpenMeteoResponse';
import type { ForecastSource } from '../services/ForecastSource';

const DEFAULT_TIMEOUT_MS = 20_000;

/** About 1 km, so that a request does not reveal an exact position. */
const COORDINATE_FRACTION_DIGITS = 2;

const DAILY_FIELDS = [
  'temperature_2m_max',
  'temperature_2m_min',
  'precipitation_probability_max',
  'wind_speed_10m_max',
  'weather_code',
];

interface ForecastSourceOptions {
  /** Open-Meteo's commercial key. An empty string counts as none. */
  apiKey?: string;
  baseUrl?: string;
  timeoutMs?: number;
}

/** The host without a key is licensed for non-commercial use only. */
export function getBaseUrl(apiKey: string | undefined): string {
  return apiKey
    ? 'https://customer-api.open-meteo.com'
    : 'https://api.open-meteo.com';
}

function classifyFailure({ code, response }: AxiosError): ForecastFailure {
  if (response) {
    return response.status === 429 ? 'rateLimited' : 'rejected';
  }
  return code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
}

export function createForecastSource({
  apiKey,
  baseUrl = getBaseUrl(apiKey),
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ForecastSourceOptions = {}): ForecastSource {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
  });
  return {
    async fetchForecast({ lat, lon }) {
      const params = {
        latitude: lat.toFixed(COORDINATE_FRACTION_DIGITS),
        longitude: lon.toFixed(COORDINATE_FRACTION_DIGITS),
        daily: DAILY_FIELDS.join(','),
        timezone: 'auto',
        forecast_days: FORECAST_DAY_COUNT,
        apikey: apiKey || undefined,
      };
      const response = await client
        .get<unknown>('/v1/forecast', { params })
        .catch((error: AxiosError) => {
          // An AxiosError holds the key and the position, which must stay out of the log.
          throw new ForecastError(classifyFailure(error), error.message);
        });
      return parseOpenMeteoResponse(response.data);
    },
  };
}
