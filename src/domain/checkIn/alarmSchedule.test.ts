import {
  createTestCheckIn,
  getTimeAtMinute,
  listMinutes,
} from '../../../test/support/checkIn';
import { MAX_SCHEDULED_NOTIFICATION_COUNT } from '../../services/Notifications';
import { listNotifications, recoverCheckIn } from './alarmSchedule';

const START_MS = getTimeAtMinute(0);

describe('listNotifications', () => {
  it('repeats the alarm every 5 minutes from back-by plus grace', () => {
    const notifications = listNotifications(createTestCheckIn(), START_MS);

    expect(listMinutes(notifications).slice(0, 3)).toEqual([90, 95, 100]);
  });

  it.each([
    { backByMinute: 60, graceMin: 30, expected: [45, 60] },
    { backByMinute: 60, graceMin: 0, expected: [45] },
    { backByMinute: 2, graceMin: 0, expected: [] },
  ])(
    'reminds at $expected for back-by $backByMinute and grace $graceMin',
    ({ backByMinute, graceMin, expected }) => {
      const checkIn = createTestCheckIn({
        backByMs: getTimeAtMinute(backByMinute),
        graceMin,
      });

      expect(
        listMinutes(listNotifications(checkIn, START_MS), 'reminder'),
      ).toEqual(expected);
    },
  );

  it.each([
    [90, 95],
    [1003, 1005],
  ])('at minute %i continues from minute %i', (nowMinute, expectedMinute) => {
    const [next] = listNotifications(
      createTestCheckIn(),
      getTimeAtMinute(nowMinute),
    );

    expect(next.timeMs).toBe(getTimeAtMinute(expectedMinute));
  });

  it('leaves a free slot below the iOS limit', () => {
    expect(
      listNotifications(createTestCheckIn(), START_MS).length,
    ).toBeLessThan(MAX_SCHEDULED_NOTIFICATION_COUNT);
  });

  it('omits the note', () => {
    const notifications = listNotifications(
      createTestCheckIn({ note: 'Key under the tyre' }),
      START_MS,
    );

    expect(JSON.stringify(notifications)).not.toContain('tyre');
  });
});

describe('recoverCheckIn', () => {
  it('restores every field except the note from notification ids', () => {
    const checkIn = createTestCheckIn();
    const ids = listNotifications(checkIn, START_MS).map(({ id }) => id);

    expect(recoverCheckIn([...ids, 'storm'], START_MS)).toEqual({
      ...checkIn,
      note: '',
    });
  });

  it('returns null for the ids of other notifications', () => {
    expect(recoverCheckIn(['medicalId'], START_MS)).toBeNull();
  });
});
