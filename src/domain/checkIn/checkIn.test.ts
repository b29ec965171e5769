import {
  createTestCheckIn,
  getTimeAtMinute,
} from '../../../test/support/checkIn';
import { MS_PER_MINUTE } from '../../utils/timeConstants';
import {
  computeExtendedBackByMs,
  getOverdueAtMs,
  isOverdue,
  validateBackBy,
} from './checkIn';

describe('createCheckIn', () => {
  it.each([-1, 121, 0.5, NaN])('rejects a graceMin of %p', (graceMin) => {
    expect(() => createTestCheckIn({ graceMin })).toThrow(
      `received ${graceMin}`,
    );
  });
});

describe('isOverdue', () => {
  it.each([
    [-1, false],
    [0, true],
  ])('at %i ms from back-by plus grace returns %p', (offsetMs, expected) => {
    const checkIn = createTestCheckIn({
      backByMs: getTimeAtMinute(60),
      graceMin: 30,
    });

    expect(isOverdue(checkIn, getTimeAtMinute(90) + offsetMs)).toBe(expected);
  });
});

describe('getOverdueAtMs', () => {
  it('counts elapsed time across the end of daylight saving', () => {
    const checkIn = createTestCheckIn({
      backByMs: Date.parse('2027-11-07T01:30:00-04:00'),
      graceMin: 60,
    });

    expect(getOverdueAtMs(checkIn)).toBe(
      Date.parse('2027-11-07T01:30:00-05:00'),
    );
  });
});

describe('computeExtendedBackByMs', () => {
  it.each([
    { nowMinute: 10, expectedMinute: 75 },
    { nowMinute: 200.5, expectedMinute: 215 },
  ])(
    'adding 15 minutes at minute $nowMinute gives minute $expectedMinute',
    ({ nowMinute, expectedMinute }) => {
      const backByMs = computeExtendedBackByMs(
        createTestCheckIn({ backByMs: getTimeAtMinute(60) }),
        15 * MS_PER_MINUTE,
        getTimeAtMinute(nowMinute),
      );

      expect(backByMs).toBe(getTimeAtMinute(expectedMinute));
    },
  );
});

describe('validateBackBy', () => {
  it.each([
    [0, 'That time has passed. Choose a later one.'],
    [1, null],
    [30 * 24 * 60, null],
    [30 * 24 * 60 + 1, 'Choose a time within 30 days.'],
  ])('%i minutes ahead returns %p', (minuteCount, expected) => {
    expect(
      validateBackBy(getTimeAtMinute(minuteCount), getTimeAtMinute(0)),
    ).toBe(expected);
  });
});
