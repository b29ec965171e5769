import { computeErrorPct } from '../support/track/measureAccuracy';
import { recordTrack } from '../support/track/recordTrack';
import { createStraightRoute } from '../support/track/simulatedRoutes';
import { simulateFixes } from '../support/track/simulateFixes';
import { sumDistanceM } from '../support/track/sumDistanceM';
import { readHikeFixes } from './readHikeFixes';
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

describe.each([
  'hike_garmin_gpsmap64s.gpx',
  'hike_korita_gpx10.gpx',
  'hike_garmin_connect.gpx',
  'hike_garmin_etrex32x.gpx',
])('%s', (fileName) => {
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

  it.each([
    ['barometer_climb.csv', 6400, 501],
    ['barometer_flat_run.csv', 10_200, 21],
  ])(
    "measures the gain of %s within 10 %% or 15 m of the device's",
    (fileName, lengthM, expectedGainM) => {
      // The logs hold no positions, so a straight line of the same length supplies them.
      const rows = readReferenceCsv(`sensors/${fileName}`);
      const route = createStraightRoute(rows.length - 1, lengthM / rows.length);
      const fixes = simulateFixes(route).fixes.map((fix, index) => ({
        ...fix,
        timeMs: Date.parse(rows[index].time_utc),
        altM: rows[index].gps_altitude_m
          ? Number(rows[index].gps_altitude_m)
          : null,
      }));

      const { gainM } = recordTrack(
        fixes,
        (index) =>
          44_330 * (1 - (rows[index].pressure_hpa / 1013.25) ** 0.1903),
      );

      expect(Math.abs(gainM - expectedGainM)).toBeLessThan(
        Math.max(15, 0.1 * expectedGainM),
      );
    },
  );
});
