import { formatDuration, formatRelativeDate, formatTimer } from './timeFormat';

describe('formatTimer', () => {
  it.each([
    [-5000, '00:00'],
    [252_000, '04:12'],
    [10_087_000, '2:48:07'],
  ])('formats %d ms as %s', (durationMs, expected) => {
    expect(formatTimer(durationMs)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [59_999, '59 s'],
    [3_599_999, '59 min'],
    [3_600_000, '1 h'],
    [8_040_000, '2 h 14 min'],
    [259_200_000, '3 days'],
  ])('formats %d ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});

describe('formatRelativeDate', () => {
  // 7 November 2027 has 25 hours in America/New_York.
  const nowMs = Date.parse('2027-11-07T00:30:00-04:00');

  it.each([
    ['2027-11-07T23:45:00-05:00', 'today'],
    ['2027-11-08T00:15:00-05:00', 'tomorrow'],
    ['2027-11-06T23:59:00-04:00', 'yesterday'],
    ['2027-10-16T12:00:00-04:00', '16 October'],
    ['2026-10-16T12:00:00-04:00', '16 October 2026'],
  ])('formats %s as %s', (time, expected) => {
    expect(formatRelativeDate(Date.parse(time), nowMs)).toBe(expected);
  });
});
