import type { IconName } from '../Icon';

export interface WeatherCondition {
  label: string;
  icon: IconName;
  isSunny?: boolean;
}

/** By WMO weather code. */
const WEATHER_CONDITIONS: (WeatherCondition & { codes: number[] })[] = [
  { codes: [0], label: 'Clear', icon: 'weather-sunny', isSunny: true },
  { codes: [1], label: 'Mostly clear', icon: 'weather-sunny', isSunny: true },
  {
    codes: [2],
    label: 'Partly cloudy',
    icon: 'weather-partly-cloudy',
    isSunny: true,
  },
  { codes: [3], label: 'Overcast', icon: 'weather-cloudy' },
  { codes: [45], label: 'Fog', icon: 'weather-fog' },
  { codes: [48], label: 'Freezing fog', icon: 'weather-fog' },
  { codes: [51, 53, 55], label: 'Drizzle', icon: 'weather-rainy' },
  { codes: [56, 57], label: 'Freezing drizzle', icon: 'weather-snowy-rainy' },
  { codes: [61, 63], label: 'Rain', icon: 'weather-rainy' },
  { codes: [65], label: 'Heavy rain', icon: 'weather-pouring' },
  { codes: [66, 67], label: 'Freezing rain', icon: 'weather-snowy-rainy' },
  { codes: [71, 73, 77], label: 'Snow', icon: 'weather-snowy' },
  { codes: [75], label: 'Heavy snow', icon: 'weather-snowy-heavy' },
  { codes: [80, 81], label: 'Showers', icon: 'weather-partly-rainy' },
  { codes: [82], label: 'Violent showers', icon: 'weather-pouring' },
  { codes: [85], label: 'Snow showers', icon: 'weather-partly-snowy' },
  { codes: [86], label: 'Heavy snow showers', icon: 'weather-snowy-heavy' },
  { codes: [95], label: 'Thunderstorms', icon: 'weather-lightning-rainy' },
  {
    codes: [96, 99],
    label: 'Thunderstorms with hail',
    icon: 'weather-lightning-rainy',
  },
];

const UNKNOWN_CONDITION: WeatherCondition = {
  label: 'Conditions unknown',
  icon: 'minus',
};

export function getWeatherCondition(code: number | null): WeatherCondition {
  return (
    WEATHER_CONDITIONS.find(
      ({ codes }) => code !== null && codes.includes(code),
    ) ?? UNKNOWN_CONDITION
  );
}
