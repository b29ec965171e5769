import {
  SAMPLE_INTERVAL_MS,
  type PressureSample,
} from '../../src/domain/barometer/PressureSample';
import {
  FORECAST_CACHES_RECORD,
  type ForecastCache,
} from '../../src/storage/records/forecast';
import {
  BARO_CALIBRATION_RECORD,
  encodeSample,
  PRESSURE_HISTORY_RECORD,
  type BaroCalibration,
  type PressureHistory,
} from '../../src/storage/records/pressure';
import { MS_PER_HOUR } from '../../src/utils/timeConstants';
import { toIsoString } from '../../src/utils/timeFormat';
import { createSampleForecast } from '../../test/fakes/FakeForecastSource';
import type { FakeServices } from '../fakes/createFakeServices';
import { DEFAULT_POSITION } from '../fakes/FakeLocationSource';
import { seedRecords } from './seedRecords';

const CAMP_ALTITUDE_M = 812;
const CAMP_PRESSURE_HPA = 919.4;

type SampleFields = Partial<Omit<PressureSample, 'timeMs'>>;

/** One sample every 15 minutes up to `endMs`. `ageH` is the hours before `endMs`. */
export function createPressureSamples(
  endMs: number,
  durationH: number,
  getFields: (ageH: number) => SampleFields = () => ({}),
): PressureSample[] {
  const intervalCount = (durationH * MS_PER_HOUR) / SAMPLE_INTERVAL_MS;
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const ageMs = (intervalCount - index) * SAMPLE_INTERVAL_MS;
    return {
      timeMs: endMs - ageMs,
      hPa: CAMP_PRESSURE_HPA,
      altM: CAMP_ALTITUDE_M,
      ...getFields(ageMs / MS_PER_HOUR),
    };
  });
}

/** A slow decline with the twice-daily atmospheric tide. */
export function computeFairPressureHpa(ageH: number): number {
  return CAMP_PRESSURE_HPA + ageH / 20 + 0.5 * Math.sin((ageH * Math.PI) / 6);
}

/** Fair weather, then a fall of 3.5 hPa in the last 3 hours. */
export function computeStormPressureHpa(ageH: number): number {
  return ageH >= 3
    ? computeFairPressureHpa(ageH - 3)
    : CAMP_PRESSURE_HPA - 3.5 * (1 - ageH / 3);
}

/** Also sets the sensor to the pressure of the last sample. */
export function seedPressureSamples(
  services: FakeServices,
  samples: readonly PressureSample[],
  overrides: Partial<PressureHistory> = {},
): void {
  const history: PressureHistory = {
    samples: samples.map(encodeSample),
    altitudeReference: null,
    lastStormAt: null,
    ...overrides,
  };
  seedRecords(services, { [PRESSURE_HISTORY_RECORD.key]: history });
  services.pressure.pressureHpa = samples.at(-1)?.hPa ?? CAMP_PRESSURE_HPA;
}

export function seedStorm(
  services: FakeServices,
  fields: SampleFields = {},
): void {
  seedPressureSamples(
    services,
    createPressureSamples(services.clock.getNowMs(), 48, (ageH) => ({
      hPa: computeStormPressureHpa(ageH),
      ...fields,
    })),
  );
}

export function seedForecast(
  services: FakeServices,
  ageH: number,
  overrides: Partial<ForecastCache> = {},
): void {
  const fetchedAtMs = services.clock.getNowMs() - ageH * MS_PER_HOUR;
  const cache: ForecastCache = {
    ...createSampleForecast(fetchedAtMs),
    ...DEFAULT_POSITION,
    fetchedAt: toIsoString(fetchedAtMs),
    destination: null,
    ...overrides,
  };
  seedRecords(services, { [FORECAST_CACHES_RECORD.key]: [cache] });
}

export function seedSampleConditions(services: FakeServices): void {
  const nowMs = services.clock.getNowMs();
  const calibration: BaroCalibration = {
    offsetHpa: 0,
    refElevationM: CAMP_ALTITUDE_M,
    setAt: toIsoString(nowMs - 7.45 * MS_PER_HOUR),
    source: 'knownElevation',
  };
  seedRecords(services, { [BARO_CALIBRATION_RECORD.key]: calibration });
  seedPressureSamples(
    services,
    createPressureSamples(nowMs, 48, (ageH) => ({
      hPa: computeFairPressureHpa(ageH),
    })),
  );
  seedForecast(services, 2);
}
