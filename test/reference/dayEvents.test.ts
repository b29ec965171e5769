import { computeDayEvents } from '../../src/domain/astronomy/dayEvents';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/utils/timeConstants';
import { readReferenceCsv } from './referenceData';

const COLUMNS_BY_EVENT = {
  sunrise: 'sunrise',
  sunset: 'sunset',
  civilDawn: 'civil_dawn',
  civilDusk: 'civil_dusk',
  moonrise: 'moonrise',
  moonset: 'moonset',
  moonTransit: 'moon_transit',
  moonAntiTransit: 'moon_antitransit',
};

const parsePosition = (row) => ({ lat: Number(row.lat), lon: Number(row.lon) });
const isHighLatitude = (row) => Math.abs(Number(row.lat)) > 62;

function computeRowEvents(row) {
  return computeDayEvents(
    parsePosition(row),
    Date.parse(row.day_start_utc),
    Date.parse(row.day_end_utc),
  );
}

/** A missed or extra event has an infinite error. */
function computeErrorsMs(actualTimes, expectedTimes) {
  const eventCount = Math.max(actualTimes.length, expectedTimes.length);
  return Array.from({ length: eventCount }, (_, index) =>
    Math.abs(
      (actualTimes[index] ?? Infinity) - (expectedTimes[index] ?? Infinity),
    ),
  );
}

function compareEphemRow(row) {
  const events = computeRowEvents(row);
  return Object.entries(COLUMNS_BY_EVENT).flatMap(([eventName, column]) =>
    computeErrorsMs(
      events[eventName],
      row[column].split(';').filter(Boolean).map(Date.parse),
    ),
  );
}

function compareUsnoRow(row) {
  const timeMs = Date.parse(row.time_utc);
  const events = computeDayEvents(
    parsePosition(row),
    timeMs - 6 * MS_PER_HOUR,
    timeMs + 6 * MS_PER_HOUR,
  );
  return computeErrorsMs(events[`${row.body}${row.event}`.toLowerCase()], [
    timeMs,
  ]);
}

describe.each([
  ['ephem_daily.csv', compareEphemRow],
  ['usno_rise_set.csv', compareUsnoRow],
])('computeDayEvents against %s', (fileName, compareRow) => {
  const rows = readReferenceCsv(`sun_moon/${fileName}`);

  it('finds every event within 1 minute up to 62° latitude', () => {
    const errorsMs = rows
      .filter((row) => !isHighLatitude(row))
      .flatMap(compareRow);

    expect(errorsMs.length).toBeGreaterThan(0);
    expect(errorsMs.filter((errorMs) => errorMs > MS_PER_MINUTE)).toEqual([]);
  });

  it('finds 99 % of events within 2 minutes beyond 62° latitude', () => {
    const errorsMs = rows.filter(isHighLatitude).flatMap(compareRow);

    const accurateCount = errorsMs.filter(
      (errorMs) => errorMs <= 2 * MS_PER_MINUTE,
    ).length;
    expect(accurateCount / errorsMs.length).toBeGreaterThanOrEqual(0.99);
  });
});

it('identifies every polar day and polar night in ephem_daily.csv', () => {
  const statesByLabel = {
    crosses: 'crosses',
    always_above: 'alwaysAbove',
    always_below: 'alwaysBelow',
  };
  const rows = readReferenceCsv('sun_moon/ephem_daily.csv').filter(
    isHighLatitude,
  );

  const mismatches = rows.filter(
    (row) => computeRowEvents(row).sunState !== statesByLabel[row.sun_state],
  );

  expect(rows.length).toBeGreaterThan(0);
  expect(mismatches).toEqual([]);
});
