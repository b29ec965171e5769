import { computeAltitudeM } from '../../src/domain/barometer/barometricAltitude';
import { computeErrorPct } from '../support/track/measureAccuracy';
import { recordTrack } from '../support/track/recordTrack';
import { sumDistanceM } from '../support/track/sumDistanceM';
import { BAROMETER_LOGS, readBarometerLog } from './readBarometerLog';
import { HIKE_FILE_NAMES, readHikeFixes } from './readHikeFixes';
import { readReferenceCsv } from './referenceData';

const BATTERY_SAVER_INTERVAL_MS = 30_000;

function sumSegmentLengthsM(segments) {
  return segments.reduce((sumM, fixes) => sumM + sumDistanceM(fixes), 0);
}

function downsampleFixes(fixes) {
  const getIntervalIndex = (fix) =>
    Math.floor(fix.timeMs / BATTERY_SAVER_INTERVAL_MS);
  return fixes.filter(
    (fix, index) =>
      index === 0 ||
      getIntervalIndex(fix) !== getIntervalIndex(fixes[index - 1]),
  );
}

function measureDistanceErrorPct(segments) {
  const { distanceM } = recordTrack(segments.flat());
  return computeErrorPct(distanceM, sumSegmentLengthsM(segments));
}

describe.each(HIKE_FILE_NAMES)('%s', (fileName) => {
  let segments;

  beforeAll(async () => {
    segments = await readHikeFixes(fileName);
  });

  it('replays within 5 % of its length', () => {
    expect(measureDistanceErrorPct(segments)).toBeLessThan(5);
  });

  it('replays one fix every 30 s within 5 % of the length of those fixes', () => {
    expect(measureDistanceErrorPct(segments.map(downsampleFixes))).toBeLessThan(
      5,
    );
  });
});

describe('sensor logs', () => {
  it('adds nothing for a stationary phone', () => {
    const fixes = readReferenceCsv('sensors/gps_stationary.csv').map((row) => ({
      lat: Number(row.lat),
      lon: Number(row.lon),
      accuracyM: Number(row.accuracy_m),
      timeMs: Date.parse(row.time_utc),
      altM: Number(row.ellipsoid_altitude_m),
      altAccuracyM: null,
      speedMps: Number(row.speed_m_per_s),
      courseDeg: null,
    }));

    expect(recordTrack(fixes)).toMatchObject({
      distanceM: 0,
      gainM: 0,
      nextSegmentIndex: 1,
    });
  });

  it.each(BAROMETER_LOGS)(
    "measures the gain of $fileName within $toleranceM m of the device's",
    (log) => {
      const { fixes, pressuresHpa } = readBarometerLog(log, 'gps_altitude_m');

      const { gainM } = recordTrack(fixes, (index) =>
        computeAltitudeM(pressuresHpa[index]),
      );

      expect(Math.abs(gainM - log.deviceGainM)).toBeLessThan(log.toleranceM);
    },
  );
});
