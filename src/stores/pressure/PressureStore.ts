import { computed, computedStruct, makeObservable } from 'mobx';
import {
  createStormAlert,
  describeStorm,
  STORM_TITLE,
} from '../../domain/alerts/stormAlert';
import {
  assessPressure,
  type PressureAssessment,
  type StormWarning,
} from '../../domain/barometer/assessPressure';
import {
  computeAltitudeM,
  computeCalibrationOffsetHpa,
} from '../../domain/barometer/barometricAltitude';
import type { AltitudeReference } from '../../domain/barometer/gpsAltitude';
import {
  appendSample,
  SAMPLE_INTERVAL_MS,
  type PressureSample,
} from '../../domain/barometer/PressureSample';
import { DEEP_LINKS } from '../../navigation/deepLinks';
import { RecordRepository } from '../../storage/RecordRepository';
import {
  BARO_CALIBRATION_RECORD,
  decodeSample,
  encodeSample,
  PRESSURE_HISTORY_RECORD,
  type BaroCalibration,
  type PressureHistory,
} from '../../storage/records/pressure';
import { logError } from '../../utils/logError';
import { MS_PER_HOUR } from '../../utils/timeConstants';
import { toIsoString } from '../../utils/timeFormat';
import type { AppStores } from '../AppStores';
import { PressureWatch } from './PressureWatch';

/** A storm episode ends when the rule has not been met for this long. */
export const STORM_EPISODE_TIMEOUT_MS = 6 * MS_PER_HOUR;

const MAX_RECENT_SAMPLE_AGE_MS = 2 * SAMPLE_INTERVAL_MS;

export type CalibrationResult = 'calibrated' | 'noReading' | 'implausible';

type Dependencies = Pick<
  AppStores,
  'services' | 'database' | 'alerts' | 'permissions' | 'preferences' | 'time'
>;

/** Pressure, its 7-day history, the altimeter's calibration and the storm warning. */
export class PressureStore {
  readonly watch: PressureWatch;
  private readonly historyRepository: RecordRepository<PressureHistory>;
  private readonly calibrationRepository: RecordRepository<BaroCalibration>;

  constructor(private readonly stores: Dependencies) {
    const { database } = stores;
    this.watch = new PressureWatch(stores);
    this.historyRepository = new RecordRepository(
      database,
      PRESSURE_HISTORY_RECORD,
    );
    this.calibrationRepository = new RecordRepository(
      database,
      BARO_CALIBRATION_RECORD,
    );
    makeObservable(this, {
      samples: computed,
      livePressureHpa: computed,
      recentPressureHpa: computed,
      assessment: computedStruct,
    });
  }

  get samples(): readonly PressureSample[] {
    return this.historyRepository.value?.samples.map(decodeSample) ?? [];
  }

  get latestSample(): PressureSample | null {
    const [sample] = this.historyRepository.value?.samples.slice(-1) ?? [];
    return sample ? decodeSample(sample) : null;
  }

  get altitudeReference(): AltitudeReference | null {
    return this.historyRepository.value?.altitudeReference ?? null;
  }

  get calibration(): BaroCalibration | null {
    return this.calibrationRepository.value;
  }

  /** Null unless `watch.resource` is acquired and the sensor is delivering. */
  get livePressureHpa(): number | null {
    return this.watch.getPressureHpa(this.stores.time.nowMs);
  }

  /** The latest sample if it is recent. Reading it starts no sensor. */
  get recentPressureHpa(): number | null {
    const sample = this.latestSample;
    return sample &&
      Math.abs(this.stores.time.coarseNowMs - sample.timeMs) <=
        MAX_RECENT_SAMPLE_AGE_MS
      ? sample.hPa
      : null;
  }

  /** The calibrated altitude of `livePressureHpa`. */
  get altitudeM(): number | null {
    return this.livePressureHpa === null
      ? null
      : computeAltitudeM(this.livePressureHpa, this.calibration?.offsetHpa);
  }

  get assessment(): PressureAssessment {
    return assessPressure(this.samples, this.stores.time.coarseNowMs);
  }

  async load(): Promise<void> {
    await Promise.all([
      this.historyRepository.load(),
      this.calibrationRepository.load(),
    ]);
  }

  start(): void {
    const { alerts, preferences } = this.stores;
    alerts.addSource(() => {
      const { storm } = this.assessment;
      return storm && createStormAlert(storm, preferences.formatter);
    });
  }

  /** For recording. A calibration during a trip must not count as a climb. */
  getUncalibratedAltitudeM(): number | null {
    const nowMs = this.stores.services.clock.getNowMs();
    const pressureHpa = this.watch.getPressureHpa(nowMs);
    return pressureHpa === null ? null : computeAltitudeM(pressureHpa);
  }

  /** When the storm rule was last met, or null if that episode has ended. */
  getLastStormMs(nowMs: number): number | null {
    const lastStormAt = this.historyRepository.value?.lastStormAt;
    if (!lastStormAt) {
      return null;
    }
    const lastStormMs = Date.parse(lastStormAt);
    return Math.abs(nowMs - lastStormMs) <= STORM_EPISODE_TIMEOUT_MS
      ? lastStormMs
      : null;
  }

  /** Stores a sample at the current time, and notifies if it starts a storm episode. */
  addSample(hPa: number, altitude: AltitudeReference | null): void {
    const timeMs = this.stores.services.clock.getNowMs();
    const altM = altitude?.altM ?? null;
    const samples = appendSample(this.samples, { timeMs, hPa, altM });
    const { storm } = assessPressure(samples, timeMs);
    if (storm !== null && this.getLastStormMs(timeMs) === null) {
      void this.notifyStorm(storm);
    }
    void this.historyRepository.save({
      samples: samples.map(encodeSample),
      altitudeReference: altitude ?? this.altitudeReference,
      lastStormAt: storm
        ? toIsoString(timeMs)
        : (this.historyRepository.value?.lastStormAt ?? null),
    });
  }

  calibrateAltitude(
    refElevationM: number,
    source: BaroCalibration['source'],
  ): CalibrationResult {
    const nowMs = this.stores.services.clock.getNowMs();
    const pressureHpa = this.watch.getPressureHpa(nowMs);
    if (pressureHpa === null) {
      return 'noReading';
    }
    const offsetHpa = computeCalibrationOffsetHpa(pressureHpa, refElevationM);
    if (offsetHpa === null) {
      return 'implausible';
    }
    void this.calibrationRepository.save({
      offsetHpa,
      refElevationM,
      setAt: toIsoString(nowMs),
      source,
    });
    return 'calibrated';
  }

  private async notifyStorm(storm: StormWarning): Promise<void> {
    const { preferences, services } = this.stores;
    try {
      await services.notifications.display({
        id: 'storm',
        kind: 'reminder',
        title: STORM_TITLE,
        body: describeStorm(storm, preferences.formatter),
        url: DEEP_LINKS.Barometer,
      });
    } catch (error) {
      logError('Displaying the storm notification', error);
      // Ending the episode makes the next sample notify again.
      const history = this.historyRepository.value;
      if (history !== null) {
        await this.historyRepository.save({ ...history, lastStormAt: null });
      }
    }
  }
}
