import { flushMicrotasks } from '../../../dev/fakes/FakeClock';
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
import { SYSTEM_ALARM_COUNT } from './AlarmScheduler';

describe('startCheckIn', () => {
  it('schedules the reminders and five hours of alarms', async () => {
    const { services } = await launchWithCheckIn();

    const { scheduled } = services.notifications;
    expect(listMinutes(scheduled, 'reminder')).toEqual([45, 60]);
    expect(listMinutes(scheduled)).toHaveLength(60);
  });

  it('schedules system alarms from the overdue time', async () => {
    const { services } = await launchWithCheckIn();

    expect(services.systemAlarms.timesMs).toHaveLength(SYSTEM_ALARM_COUNT);
    expect(services.systemAlarms.timesMs[0]).toBe(getTimeAtMinute(90));
  });

  it('starts the location foreground service', async () => {
    const { services } = await launchWithCheckIn();

    expect(services.foregroundService.options).toMatchObject({
      types: ['location'],
      notification: { body: 'Back by 17:42 on 16 October' },
    });
  });

  it('stores the current fix', async () => {
    const { services, stores } = await launchStores();
    stores.location.acquire('status');
    services.location.emitFix({ lat: 36.1 });

    await stores.checkIn.startCheckIn({
      backByMs: getTimeAtMinute(5),
      graceMin: 0,
      note: '',
    });

    expect(stores.checkIn.record.lastFix).toMatchObject({
      lat: 36.1,
      t: '2027-10-16T20:42:00.000Z',
    });
  });

  it('rejects a back-by time that has passed', async () => {
    await expect(
      launchWithCheckIn({ backByMs: getTimeAtMinute(0) }),
    ).rejects.toThrow('backByMs must be after');
  });

  it('does not replace a running check-in', async () => {
    const { checkIn } = await launchWithCheckIn();

    await checkIn.startCheckIn({
      backByMs: getTimeAtMinute(5),
      graceMin: 0,
      note: 'Other',
    });

    expect(checkIn.record.note).toBe('Ridge loop');
  });
});

describe('a running check-in', () => {
  it('acquires and stores a fix every 10 minutes in the background', async () => {
    const { services, checkIn } = await launchWithCheckIn();
    services.lifecycle.setForeground(false);
    services.location.emitFix();
    expect(services.location.activeAccuracy).toBe('low');

    await advanceToMinute(services, 10);
    services.location.emitFix({ lat: 36.6 });

    expect(checkIn.record.lastFix.lat).toBe(36.6);
  });

  it.each([
    [59, 'checkInActive'],
    [60, 'checkInDue'],
    [90, 'checkInOverdue'],
  ])('at minute %i reports the alert %s', async (minuteCount, kind) => {
    const { services, stores } = await launchWithCheckIn();

    await advanceToMinute(services, minuteCount);

    expect(stores.alerts.activeAlerts[0].kind).toBe(kind);
  });

  it('leaves a delivered reminder displayed', async () => {
    const { services } = await launchWithCheckIn();

    await advanceToMinute(services, 50);

    expect(listMinutes(services.notifications.displayed, 'reminder')).toEqual([
      45,
    ]);
  });

  it('is silent until the grace period ends', async () => {
    const { services } = await launchWithCheckIn();

    await advanceToMinute(services, 89.99);

    expect(services.audio.starts).toEqual([]);
  });

  it('plays the alarm with notifications denied', async () => {
    const services = createTestServices();
    services.permissions.statuses.notifications = 'denied';
    services.notifications.postError = new Error('Not authorized');
    await launchWithCheckIn({ services });

    await advanceToMinute(services, 90);

    expect(services.audio.playingSound).toBe('alarm');
  });

  it('replenishes the repeats while overdue', async () => {
    const { services } = await launchWithCheckIn();

    await advanceToMinute(services, 101);

    expect(listMinutes(services.notifications.scheduled)).toHaveLength(60);
  });

  it('leaves the sounding alarms running when it replenishes', async () => {
    const { services } = await launchWithCheckIn();

    await advanceToMinute(services, 91);

    expect(listMinutes(services.notifications.displayed)).toEqual([90]);
    expect(services.systemAlarms.timesMs).toContain(getTimeAtMinute(90));
  });
});

describe.each(['acknowledgeAlarm', 'resolveCheckIn'])(
  '%s while overdue',
  (methodName) => {
    it('stops the sound and removes every alarm', async () => {
      const { services, checkIn } = await launchWithCheckIn();
      await advanceToMinute(services, 96);

      await checkIn[methodName]();

      expect(services.audio.playingSound).toBeNull();
      expect(services.notifications.scheduled).toEqual([]);
      expect(services.notifications.displayed).toEqual([]);
      expect(services.systemAlarms.timesMs).toEqual([]);
    });
  },
);

describe('acknowledgeAlarm', () => {
  it('keeps the alarms of a check-in that is not overdue', async () => {
    const { services, checkIn } = await launchWithCheckIn();

    await checkIn.acknowledgeAlarm();

    expect(listMinutes(services.notifications.scheduled)).toHaveLength(60);
  });
});

describe('resolveCheckIn', () => {
  it('releases the GPS and the foreground service', async () => {
    const { services, checkIn } = await launchWithCheckIn();
    services.lifecycle.setForeground(false);

    await checkIn.resolveCheckIn();
    await flushMicrotasks();

    expect(services.location.activeAccuracy).toBeNull();
    expect(services.foregroundService.isRunning).toBe(false);
  });

  it("keeps other tools' notifications", async () => {
    const { services, checkIn } = await launchWithCheckIn();
    await services.notifications.display({ id: 'storm', kind: 'reminder' });

    await checkIn.resolveCheckIn();

    expect(await services.notifications.getDisplayedIds()).toEqual(['storm']);
  });

  it('cancels alarms that are still being scheduled', async () => {
    const { services, stores } = await launchStores();
    void stores.checkIn.startCheckIn({
      backByMs: getTimeAtMinute(5),
      graceMin: 0,
      note: '',
    });
    while (services.notifications.scheduled.length < 3) {
      await Promise.resolve();
    }

    await stores.checkIn.resolveCheckIn();

    expect(services.notifications.scheduled).toEqual([]);
  });
});

describe('changeBackBy', () => {
  it('replaces the whole schedule', async () => {
    const { services, checkIn } = await launchWithCheckIn();

    await checkIn.changeBackBy(getTimeAtMinute(122));

    const alarmMinutes = listMinutes(services.notifications.scheduled);
    expect(alarmMinutes).toEqual(
      Array.from({ length: 60 }, (_, index) => 152 + 5 * index),
    );
    expect(services.systemAlarms.timesMs[0]).toBe(getTimeAtMinute(152));
  });

  it('arms an acknowledged alarm again', async () => {
    const { services, checkIn } = await launchWithCheckIn();
    await advanceToMinute(services, 90);
    await checkIn.acknowledgeAlarm();

    await checkIn.changeBackBy(getTimeAtMinute(100));
    await advanceToMinute(services, 130);

    expect(services.audio.playingSound).toBe('alarm');
  });
});
