import { TENNESSEE } from '../../../test/support/positions';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '../../utils/timeConstants';
import { computeDayEvents } from './dayEvents';

const FAIRBANKS = { lat: 64.8378, lon: -147.7164 };
const SVALBARD = { lat: 78.22, lon: 15.63 };

function computeEventsFrom(position, start, durationMs = MS_PER_DAY) {
  const startMs = new Date(start).getTime();
  return computeDayEvents(position, startMs, startMs + durationMs);
}

describe('computeDayEvents', () => {
  // The expected times are from PyEphem 4.1.4.
  it.each([
    ['sunrise', ['2027-06-30T11:08:52Z']],
    ['sunset', ['2027-06-30T08:40:21Z']],
    ['civilDusk', []],
    ['moonrise', ['2027-06-30T08:18:02Z', '2027-07-01T07:37:23Z']],
    ['moonset', ['2027-07-01T06:15:25Z']],
    ['moonTransit', ['2027-06-30T18:31:52Z']],
    ['moonAntiTransit', ['2027-07-01T07:01:18Z']],
  ])(
    'finds each %s of a subarctic summer day with two moonrises',
    (eventName, expectedTimes) => {
      const timesMs = computeEventsFrom(FAIRBANKS, '2027-06-30T00:00-08:00')[
        eventName
      ];

      expect(timesMs).toHaveLength(expectedTimes.length);
      expectedTimes.forEach((expected, index) => {
        expect(Math.abs(timesMs[index] - Date.parse(expected))).toBeLessThan(
          2 * MS_PER_MINUTE,
        );
      });
    },
  );

  it('finds one day with no moonrise in a lunar month', () => {
    const moonriseCounts = Array.from(
      { length: 29 },
      (_, dayIndex) =>
        computeEventsFrom(TENNESSEE, Date.UTC(2027, 9, 1 + dayIndex, 4))
          .moonrise.length,
    );

    expect(moonriseCounts.filter((count) => count !== 1)).toEqual([0]);
  });

  it.each([
    ['2027-06-21T00:00+02:00', 'alwaysAbove'],
    ['2027-12-21T00:00+01:00', 'alwaysBelow'],
  ])('reports the sun in Svalbard on %s as %s', (start, sunState) => {
    expect(computeEventsFrom(SVALBARD, start)).toMatchObject({
      sunrise: [],
      sunset: [],
      sunState,
    });
  });

  it.each([
    ['a 25-hour day', TENNESSEE, '2027-11-07T00:00-04:00', 25],
    [
      'a day at UTC+14',
      { lat: 1.87, lon: -157.4 },
      '2027-03-01T00:00+14:00',
      24,
    ],
    [
      'a day on the antimeridian',
      { lat: -16.8, lon: 180 },
      '2027-03-01T00:00+12:00',
      24,
    ],
  ])(
    'finds dawn, sunrise, sunset and dusk in order on %s',
    (_, position, start, hourCount) => {
      const { civilDawn, sunrise, sunset, civilDusk } = computeEventsFrom(
        position,
        start,
        hourCount * MS_PER_HOUR,
      );

      const timesMs = [...civilDawn, ...sunrise, ...sunset, ...civilDusk];
      expect(timesMs).toHaveLength(4);
      expect(timesMs).toEqual(
        [...timesMs].sort((first, second) => first - second),
      );
    },
  );

  it.each([
    [{ lat: 91, lon: 0 }, 0, 1, 'position'],
    [{ lat: 0, lon: NaN }, 0, 1, 'position'],
    [TENNESSEE, 1, 0, 'endMs'],
    [TENNESSEE, 0, Infinity, 'endMs'],
  ])(
    'rejects %j from %d to %d, naming %s',
    (position, startMs, endMs, parameterName) => {
      expect(() => computeDayEvents(position, startMs, endMs)).toThrow(
        parameterName,
      );
    },
  );
});
