import dayjs from 'dayjs';
import { formatNumber } from './numbers';
import { formatRelativeDate } from './timeFormat';

export type UnitSystem = 'metric' | 'imperial';

/** A formatted quantity. Screens set `value` and `unit` in different sizes. */
export interface Measurement {
  value: string;
  unit: string;
  text: string;
}

export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_MILE = 1609.344;
const HPA_PER_INCH_OF_MERCURY = 33.8639;

function createMeasurement(
  amount: number,
  unit: string,
  fractionDigits = 0,
): Measurement {
  const value = formatNumber(amount, fractionDigits);
  return { value, unit, text: `${value} ${unit}` };
}

/** Keeps three significant digits: 6.42, 11.8, 120. */
function createLongDistance(amount: number, unit: string): Measurement {
  if (amount < 9.995) {
    return createMeasurement(amount, unit, 2);
  }
  return createMeasurement(amount, unit, amount < 99.95 ? 1 : 0);
}

/** Formats SI values in the user's units and the phone's clock convention. */
export class Formatter {
  constructor(
    readonly units: UnitSystem,
    readonly uses24HourClock: boolean,
  ) {}

  formatDistance(distanceM: number): Measurement {
    if (this.units === 'metric') {
      return distanceM < 999.5
        ? this.formatLength(distanceM)
        : createLongDistance(distanceM / 1000, 'km');
    }
    return distanceM < 999.5 * METRES_PER_FOOT
      ? this.formatLength(distanceM)
      : createLongDistance(distanceM / METRES_PER_MILE, 'mi');
  }

  /** Always metres or feet: elevation, gain and accuracy. */
  formatLength(lengthM: number): Measurement {
    return this.units === 'metric'
      ? createMeasurement(lengthM, 'm')
      : createMeasurement(lengthM / METRES_PER_FOOT, 'ft');
  }

  /** `±4 m`. */
  formatAccuracy(accuracyM: number): string {
    return `±${this.formatDistance(accuracyM).text}`;
  }

  formatArea(areaKm2: number): Measurement {
    const isMetric = this.units === 'metric';
    const amount = isMetric ? areaKm2 : areaKm2 / (METRES_PER_MILE / 1000) ** 2;
    return createMeasurement(
      amount,
      isMetric ? 'km²' : 'mi²',
      amount < 10 ? 1 : 0,
    );
  }

  formatSpeed(speedMps: number, fractionDigits = 1): Measurement {
    const metresPerHour = speedMps * 3600;
    return this.units === 'metric'
      ? createMeasurement(metresPerHour / 1000, 'km/h', fractionDigits)
      : createMeasurement(
          metresPerHour / METRES_PER_MILE,
          'mph',
          fractionDigits,
        );
  }

  /** Hectopascals in both unit systems, as the storm rule is stated in them. */
  formatPressure(pressureHpa: number): Measurement {
    const value = pressureHpa.toFixed(1);
    return { value, unit: 'hPa', text: `${value} hPa` };
  }

  formatPressureInHg(pressureHpa: number): Measurement {
    return createMeasurement(pressureHpa / HPA_PER_INCH_OF_MERCURY, 'inHg', 2);
  }

  /** `value` is `18°` and `text` is `18°C`. */
  formatTemperature(temperatureC: number): Measurement {
    const isMetric = this.units === 'metric';
    const value = `${formatNumber(isMetric ? temperatureC : temperatureC * 1.8 + 32)}°`;
    const unit = isMetric ? 'C' : 'F';
    return { value, unit, text: value + unit };
  }

  /** `19:30` or `7:30 PM`. */
  formatTime(timeMs: number): string {
    return dayjs(timeMs).format(this.uses24HourClock ? 'HH:mm' : 'h:mm A');
  }

  /** `today at 09:15` or `14 October at 09:15`. */
  formatDateTime(timeMs: number, nowMs: number): string {
    return `${formatRelativeDate(timeMs, nowMs)} at ${this.formatTime(timeMs)}`;
  }
}
