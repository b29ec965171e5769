import {
  SAMPLE_INTERVAL_MS,
  type PressureSample,
} from '../../src/domain/barometer/PressureSample';
import { MS_PER_HOUR } from '../../src/utils/timeConstants';
import { readReferenceCsv } from './referenceData';

const MAX_INTERPOLATED_GAP_MS = 2 * MS_PER_HOUR;

/** Interpolates hourly observations to the app's sample interval. */
export function readStationSamples(fileName: string): PressureSample[] {
  const observations = readReferenceCsv(`sensors/${fileName}`)
    .filter((row) => row.sea_level_pressure_hpa !== '')
    .map((row) => ({
      timeMs: Date.parse(row.time_utc),
      hPa: Number(row.sea_level_pressure_hpa),
      altM: 0,
    }));
  return observations.flatMap((start, index) => {
    const end = observations[index + 1];
    if (!end || end.timeMs - start.timeMs > MAX_INTERPOLATED_GAP_MS) {
      return [start];
    }
    const stepCount = (end.timeMs - start.timeMs) / SAMPLE_INTERVAL_MS;
    return Array.from({ length: Math.ceil(stepCount) }, (_, stepIndex) => ({
      timeMs: start.timeMs + stepIndex * SAMPLE_INTERVAL_MS,
      hPa: start.hPa + ((end.hPa - start.hPa) * stepIndex) / stepCount,
      altM: 0,
    }));
  });
}
