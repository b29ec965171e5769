import { DEFAULT_TIME_MS } from '../../../dev/fakes/FakeClock';
import { createSampleForecast } from '../../fakes/FakeForecastSource';

/** The sample forecast as Open-Meteo's JSON text. */
export function createOpenMeteoBody(dailyOverrides = {}) {
  const { days, utcOffsetS, elevationM } =
    createSampleForecast(DEFAULT_TIME_MS);
  return JSON.stringify({
    utc_offset_seconds: utcOffsetS,
    elevation: elevationM,
    daily_units: {
      temperature_2m_max: '°C',
      temperature_2m_min: '°C',
      wind_speed_10m_max: 'km/h',
    },
    daily: {
      time: days.map((day) => day.date),
      temperature_2m_max: days.map((day) => day.tMaxC),
      temperature_2m_min: days.map((day) => day.tMinC),
      precipitation_probability_max: days.map((day) => day.precipPct),
      wind_speed_10m_max: days.map((day) => day.windKph),
      weather_code: days.map((day) => day.code),
      ...dailyOverrides,
    },
  });
}
