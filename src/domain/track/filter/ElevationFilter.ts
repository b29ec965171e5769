import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../utils/timeConstants';
import type { LocationFix } from '../../geodesy/LocationFix';
import { ExponentialAverage } from './ExponentialAverage';
import { Hysteresis } from './Hysteresis';
import { isFiniteNumber } from './isFiniteNumber';

const BAROMETER_TIME_CONSTANT_MS = 4000;
const BAROMETER_THRESHOLD_M = 3;
/** About 4 hPa an hour, four times the rate of the storm warning. */
const MAX_WEATHER_DRIFT_M_PER_HOUR = 35;
const OFFSET_TIME_CONSTANT_MS = 15 * MS_PER_MINUTE;

const GPS_TIME_CONSTANT_MS = 60_000;
const MIN_GPS_THRESHOLD_M = 10;
const GPS_THRESHOLD_PER_ACCURACY = 2.6;

/** Estimates the elevation of one segment, and the changes that count. */
export class ElevationFilter {
  private readonly gpsAltitude = new ExponentialAverage(GPS_TIME_CONSTANT_MS);
  /** GPS altitude minus barometric altitude. */
  private readonly offset = new ExponentialAverage(OFFSET_TIME_CONSTANT_MS);
  /** Null while there are no barometer samples. */
  private barometricAltitude: ExponentialAverage | null = null;
  /** Replaced when the source changes, since the two altitudes differ. */
  private hysteresis = new Hysteresis();
  private lastTimeMs = 0;

  get altM(): number | null {
    const barometricAltM = this.barometricAltitude?.value ?? null;
    return barometricAltM === null
      ? this.gpsAltitude.value
      : barometricAltM + (this.offset.value ?? 0);
  }

  /** Returns the accepted change in metres: positive is gain, negative loss. */
  addFix(
    fix: LocationFix,
    barometricAltM: number | null,
    isMoving: boolean,
  ): number {
    if (isFiniteNumber(fix.altM)) {
      this.gpsAltitude.addSample(fix.altM, fix.timeMs);
    }
    const changeM = isFiniteNumber(barometricAltM)
      ? this.measureBarometricChange(fix, barometricAltM, isMoving)
      : this.measureGpsChange(fix, isMoving);
    this.lastTimeMs = fix.timeMs;
    return changeM;
  }

  private measureBarometricChange(
    fix: LocationFix,
    barometricAltM: number,
    isMoving: boolean,
  ): number {
    if (this.barometricAltitude === null) {
      this.barometricAltitude = new ExponentialAverage(
        BAROMETER_TIME_CONSTANT_MS,
      );
      this.hysteresis = new Hysteresis();
    }
    if (isFiniteNumber(fix.altM)) {
      this.offset.addSample(fix.altM - barometricAltM, fix.timeMs);
    }
    const altM = this.barometricAltitude.addSample(barometricAltM, fix.timeMs);
    if (!isMoving) {
      // At rest a slow change is weather. A faster one is a vertical climb.
      const maxDriftM =
        (MAX_WEATHER_DRIFT_M_PER_HOUR * (fix.timeMs - this.lastTimeMs)) /
        MS_PER_HOUR;
      this.hysteresis.discountDrift(maxDriftM);
    }
    return this.hysteresis.addAltitude(altM, BAROMETER_THRESHOLD_M);
  }

  private measureGpsChange(fix: LocationFix, isMoving: boolean): number {
    if (this.barometricAltitude !== null) {
      this.barometricAltitude = null;
      this.hysteresis = new Hysteresis();
    }
    const altM = this.gpsAltitude.value;
    if (altM === null || !isFiniteNumber(fix.altM) || !isMoving) {
      return 0;
    }
    const accuracyM = isFiniteNumber(fix.altAccuracyM)
      ? fix.altAccuracyM
      : fix.accuracyM;
    return this.hysteresis.addAltitude(
      altM,
      Math.max(MIN_GPS_THRESHOLD_M, GPS_THRESHOLD_PER_ACCURACY * accuracyM),
    );
  }
}
