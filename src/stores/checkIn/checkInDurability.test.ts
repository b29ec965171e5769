import { setImmediate } from 'node:timers/promises';
import { simulateProcessExit } from '../../../dev/fakes/createFakeServices';
import {
  advanceToMinute,
  getTimeAtMinute,
  launchWithCheckIn,
  listMinutes,
} from '../../../test/support/checkIn';
import {
  createTestServices,
  launchStores,
} from '../../../test/support/launchStores';
import { CHECK_IN_RECORD } from '../../storage/records/checkIn';
import { REFRESH_INTERVAL_MS } from './CheckInStore';

async function relaunchCheckIn(services) {
  const { stores } = await launchStores(services);
  await stores.checkIn.refreshAlarms();
  return stores.checkIn;
}

describe('a relaunch', () => {
  it('keeps the check-in and schedules no duplicate', async () => {
    const { services, checkIn } = await launchWithCheckIn();
    const { scheduled } = services.notifications;
    const { timesMs } = services.systemAlarms;

    const relaunched = await relaunchCheckIn(services);

    expect(relaunched.record).toEqual(checkIn.record);
    expect(services.notifications.scheduled).toEqual(scheduled);
    expect(services.systemAlarms.timesMs).toEqual(timesMs);
  });

  it('schedules the listed notifications again, as a force stop requires', async () => {
    const { services } = await launchWithCheckIn();
    const schedule = jest.spyOn(services.notifications, 'schedule');

    await relaunchCheckIn(services);

    expect(schedule).toHaveBeenCalledTimes(62);
  });

  it('resumes the repeats after they have run out', async () => {
    const { services } = await launchWithCheckIn();
    simulateProcessExit(services);
    await advanceToMinute(services, 1001);
    services.notifications.simulateReboot();

    await relaunchCheckIn(services);

    expect(listMinutes(services.notifications.scheduled)[0]).toBe(1005);
    expect(services.audio.playingSound).toBe('alarm');
  });

  it('keeps an acknowledged check-in overdue and silent', async () => {
    const { services, checkIn } = await launchWithCheckIn();
    await advanceToMinute(services, 90);
    await checkIn.acknowledgeAlarm();

    const relaunched = await relaunchCheckIn(services);

    expect(relaunched.state).toBe('overdue');
    expect(services.audio.playingSound).toBeNull();
  });

  it('cancels the alarms that a resolved check-in left behind', async () => {
    const { services, checkIn } = await launchWithCheckIn();
    const cancel = jest
      .spyOn(services.notifications, 'cancel')
      .mockRejectedValue(new Error('Failed'));
    await checkIn.resolveCheckIn();
    cancel.mockRestore();

    await relaunchCheckIn(services);

    expect(services.notifications.scheduled).toEqual([]);
  });

  it('recovers a check-in that a full disk did not store', async () => {
    const services = createTestServices();
    services.storage.isDiskFull = true;
    await launchWithCheckIn({ services });

    const relaunched = await relaunchCheckIn(services);

    expect(relaunched.state).toBe('active');
    expect(listMinutes(services.notifications.scheduled)[0]).toBe(90);
  });

  it('keeps the system alarms of a check-in that it cannot recover', async () => {
    const services = createTestServices();
    services.notifications.postError = new Error('Not allowed');
    await launchWithCheckIn({ services });
    services.storage.damagedKeys.add(CHECK_IN_RECORD.key);

    await relaunchCheckIn(services);

    expect(services.systemAlarms.timesMs[0]).toBe(getTimeAtMinute(90));
  });

  it('recovers a check-in whose record is corrupt', async () => {
    const { services, checkIn } = await launchWithCheckIn();
    services.storage.entries.set(CHECK_IN_RECORD.key, '{"id":');

    const relaunched = await relaunchCheckIn(services);

    expect(relaunched.record.backBy).toBe(checkIn.record.backBy);
  });
});

describe('a clock change', () => {
  it('past the overdue time starts the alarm at the next refresh', async () => {
    const { services } = await launchWithCheckIn();

    services.clock.setWallClock(getTimeAtMinute(200));
    await services.clock.advanceBy(REFRESH_INTERVAL_MS);

    expect(services.audio.playingSound).toBe('alarm');
  });

  it('past the overdue time and back schedules the alarm again', async () => {
    const { services, checkIn } = await launchWithCheckIn();
    services.clock.setWallClock(getTimeAtMinute(200));
    expect(listMinutes(services.notifications.delivered)).toContain(90);

    services.clock.setWallClock(getTimeAtMinute(1));
    await checkIn.refreshAlarms();

    expect(listMinutes(services.notifications.scheduled)[0]).toBe(90);
  });

  it('to an earlier time does not delay the repeats of an overdue check-in', async () => {
    const { services, checkIn } = await launchWithCheckIn();
    await advanceToMinute(services, 90);

    services.clock.setWallClock(getTimeAtMinute(1));
    await checkIn.refreshAlarms();

    expect(listMinutes(services.notifications.scheduled)[0]).toBe(5);
  });
});

describe('with suspended timers', () => {
  it.each([
    ['a fix', ({ location }) => location.emitFix()],
    [
      'a return to the foreground',
      ({ lifecycle }) => lifecycle.setForeground(true),
    ],
  ])('%s detects the overdue state', async (_name, emitEvent) => {
    const { services, checkIn } = await launchWithCheckIn();
    services.lifecycle.setForeground(false);
    services.clock.setWallClock(getTimeAtMinute(90));

    emitEvent(services);

    expect(checkIn.state).toBe('overdue');
  });
});

describe('a scheduling failure', () => {
  async function launchWithFailure() {
    const services = createTestServices();
    services.notifications.postError = new Error('Failed');
    return launchWithCheckIn({ services });
  }

  it('is reported', async () => {
    const { checkIn } = await launchWithFailure();

    expect(checkIn.hasSchedulingFailed).toBe(true);
  });

  it('does not prevent the system alarms', async () => {
    const { services } = await launchWithFailure();

    expect(services.systemAlarms.timesMs[0]).toBe(getTimeAtMinute(90));
  });

  it('is retried', async () => {
    const { services, checkIn } = await launchWithFailure();

    services.notifications.postError = null;
    await advanceToMinute(services, 2);

    expect(listMinutes(services.notifications.scheduled)).toHaveLength(60);
    expect(checkIn.hasSchedulingFailed).toBe(false);
  });
});

it('schedules system alarms once the permission is granted', async () => {
  const services = createTestServices();
  services.permissions.statuses.alarm = 'notAsked';
  const { stores } = await launchWithCheckIn({ services });
  expect(services.systemAlarms.timesMs).toEqual([]);

  await stores.permissions.requestPermission('alarm');
  await advanceToMinute(services, 2);

  expect(services.systemAlarms.timesMs[0]).toBe(getTimeAtMinute(90));
});

it('cancels the alarms when all records are erased', async () => {
  const { services, stores } = await launchWithCheckIn();

  await stores.database.eraseAllRecords();
  await advanceToMinute(services, 1);

  expect(services.notifications.scheduled).toEqual([]);
});

describe('a change that a full disk did not store', () => {
  async function launchWithFullDisk() {
    const context = await launchWithCheckIn();
    context.services.storage.isDiskFull = true;
    return context;
  }

  it('keeps the new back-by time and the note after a relaunch', async () => {
    const { services, checkIn } = await launchWithFullDisk();
    await checkIn.changeBackBy(getTimeAtMinute(20));

    const relaunched = await relaunchCheckIn(services);

    expect(relaunched.record).toEqual(checkIn.record);
  });

  it('does not restart a resolved check-in after a relaunch', async () => {
    const { services, checkIn } = await launchWithFullDisk();
    await checkIn.resolveCheckIn();

    await relaunchCheckIn(services);

    expect(services.notifications.scheduled).toEqual([]);
  });
});

it('schedules the first system alarm before the repeats', async () => {
  const services = createTestServices();
  jest
    .spyOn(services.notifications, 'schedule')
    .mockResolvedValueOnce()
    .mockReturnValue(new Promise(() => undefined));

  void launchWithCheckIn({ services });
  await setImmediate();

  expect(services.systemAlarms.timesMs).toEqual([getTimeAtMinute(90)]);
});
