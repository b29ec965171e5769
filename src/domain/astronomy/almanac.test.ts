import { DEFAULT_POSITION } from '../../../dev/fakes/FakeLocationSource';
import { MS_PER_HOUR } from '../../utils/timeConstants';
import { computeAlmanac } from './almanac';
import { computeSolunarRating } from './solunar';

const POND_INLET = { lat: 72.7, lon: -77.96 };

function computeDay(date, position = DEFAULT_POSITION) {
  return computeAlmanac(position, Date.parse(`${date}T17:00Z`));
}

function computeOctober(position = DEFAULT_POSITION) {
  return Array.from({ length: 30 }, (_, index) =>
    computeDay(`2027-10-${String(index + 1).padStart(2, '0')}`, position),
  );
}

describe('day', () => {
  it.each([
    ['2027-03-14', 23],
    ['2027-10-16', 24],
    ['2027-11-07', 25],
  ])('%s lasts %d hours', (date, expectedH) => {
    const { startMs, endMs } = computeDay(date);

    expect((endMs - startMs) / MS_PER_HOUR).toBe(expectedH);
  });

  it.each([
    ['2027-06-21', 24],
    ['2027-12-21', 0],
  ])('%s has %d hours of daylight in the Arctic', (date, expectedH) => {
    expect(computeDay(date, POND_INLET).daylightDurationMs).toBe(
      expectedH * MS_PER_HOUR,
    );
  });

  it('has two daylight intervals when the sun sets after midnight', () => {
    const almanac = computeDay('2027-06-21', { lat: 65, lon: -90 });

    expect(almanac.daylightIntervals).toHaveLength(2);
  });

  it('has sunrises within 10 s on both sides of the date line', () => {
    const west = computeDay('2027-10-16', { lat: -16.8, lon: 179.99 });
    const east = computeDay('2027-10-16', { lat: -16.8, lon: -179.99 });

    expect(Math.abs(west.sunrise[0] - east.sunrise[0])).toBeLessThan(10_000);
  });
});

describe('moon', () => {
  it('is named full on exactly one day of a lunation', () => {
    const fullDays = computeOctober().filter(
      ({ moonPhase }) => moonPhase.name === 'full',
    );

    expect(fullDays.map(({ startMs }) => new Date(startMs).getDate())).toEqual([
      15,
    ]);
  });

  it('does not rise on one day of a lunation', () => {
    expect(
      computeOctober().filter(({ moonrise }) => moonrise.length === 0),
    ).toHaveLength(1);
  });

  it('can rise twice in a day at a high latitude', () => {
    expect(computeDay('2027-06-26', POND_INLET).moonrise).toHaveLength(2);
  });
});

describe('solunar periods', () => {
  it('centres a minor period of 1 hour on moonrise', () => {
    const { moonrise, solunarPeriods } = computeDay('2027-10-16');

    expect(solunarPeriods).toContainEqual({
      kind: 'minor',
      startMs: moonrise[0] - MS_PER_HOUR / 2,
      endMs: moonrise[0] + MS_PER_HOUR / 2,
    });
  });

  it('gives each major period 2 hours', () => {
    const durationsH = computeDay('2027-10-16')
      .solunarPeriods.filter(({ kind }) => kind === 'major')
      .map(({ startMs, endMs }) => (endMs - startMs) / MS_PER_HOUR);

    expect(durationsH).toEqual([2, 2]);
  });

  it('lists a period across midnight on both days', () => {
    const days = computeOctober();

    const endsAfterMidnight = days
      .slice(0, -1)
      .map((day) => day.solunarPeriods.some(({ endMs }) => endMs > day.endMs));
    const startsBeforeMidnight = days
      .slice(1)
      .map((day) => day.solunarPeriods[0].startMs < day.startMs);

    expect(endsAfterMidnight).toContain(true);
    expect(startsBeforeMidnight).toEqual(endsAfterMidnight);
  });
});

describe('computeSolunarRating', () => {
  it.each([
    [0.25, 5, 1],
    [0.25, 1.4, 2],
    [0.4, 5, 2],
    [0.98, 5, 3],
    [0.5, 0.5, 4],
  ])(
    'at cycle fraction %d with sunrise %d h after a period starts is %d',
    (cycleFraction, sunriseH, expectedRating) => {
      const periods = [{ kind: 'minor', startMs: 0, endMs: MS_PER_HOUR }];

      expect(
        computeSolunarRating(cycleFraction, periods, [sunriseH * MS_PER_HOUR]),
      ).toBe(expectedRating);
    },
  );
});
