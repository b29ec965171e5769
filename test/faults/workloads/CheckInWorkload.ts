import { ALARM_INTERVAL_MS } from '../../../src/domain/checkIn/alarmSchedule';
import { getOverdueAtMs } from '../../../src/domain/checkIn/checkIn';
import { REFRESH_INTERVAL_MS } from '../../../src/stores/checkIn/CheckInStore';
import { MS_PER_MINUTE } from '../../../src/utils/timeConstants';

const GRACE_MIN = 10;
const ACTIONS = ['changeBackBy', 'resolve', 'acknowledge', 'emitFix'];

/** Starts, moves, silences and resolves check-ins. A deadline of null means that no alarm is required. */
export class CheckInWorkload {
  killProbability = 0.005;
  /** The deadlines that a relaunch may find. A confirmed write leaves one. */
  acceptedDeadlinesMs = [null];
  /** A deadline that the OS has accepted. It must survive even if its write failed. */
  scheduledDeadlineMs = null;

  async runStep(app, tap) {
    await this.performAction(app, tap);
    await app.skipTime(REFRESH_INTERVAL_MS);
    this.confirmDeadline(app);
    await app.skipTime(app.random.getInteger(1, 40) * MS_PER_MINUTE);
    this.confirmDeadline(app);
  }

  /** The user may never reopen the app, so the OS must already hold an alarm. */
  handleExit({ phone }, faultName) {
    if (
      faultName !== 'failedAlarmCalls' &&
      !this.acceptedDeadlinesMs.includes(null)
    ) {
      expect(listAlarmTimesMs(phone)).not.toEqual([]);
    }
  }

  verifyRelaunch(app) {
    const deadlineMs = getDeadlineMs(app.stores.checkIn);
    expect(
      this.scheduledDeadlineMs === null
        ? this.acceptedDeadlinesMs
        : [this.scheduledDeadlineMs],
    ).toContain(deadlineMs);
    expectAlarms(app, deadlineMs);
    this.acceptedDeadlinesMs = [deadlineMs];
  }

  private async performAction({ phone, random, stores: { checkIn } }, tap) {
    const backByMs =
      phone.clock.getNowMs() + random.getInteger(1, 60) * MS_PER_MINUTE;
    const deadlineMs = backByMs + GRACE_MIN * MS_PER_MINUTE;
    const action = random.pickElement(ACTIONS);
    if (checkIn.running === null) {
      this.requestDeadline(deadlineMs);
      await tap(() =>
        checkIn.startCheckIn({ backByMs, graceMin: GRACE_MIN, note: '' }),
      );
    } else if (action === 'changeBackBy') {
      this.requestDeadline(deadlineMs);
      await tap(() => checkIn.changeBackBy(backByMs));
    } else if (action === 'resolve') {
      this.requestDeadline(null);
      await tap(() => checkIn.resolveCheckIn());
    } else if (action === 'acknowledge' && checkIn.isAlarmSounding) {
      this.requestDeadline(null);
      await tap(() => checkIn.acknowledgeAlarm());
    } else {
      phone.location.emitFix();
    }
  }

  private confirmDeadline(app) {
    const { checkIn, database } = app.stores;
    const deadlineMs = this.acceptedDeadlinesMs.at(-1);
    expect(getDeadlineMs(checkIn)).toBe(deadlineMs);
    if (!database.hasFailedWrites) {
      this.acceptedDeadlinesMs = [deadlineMs];
    }
    if (!checkIn.hasSchedulingFailed) {
      this.scheduledDeadlineMs = deadlineMs;
      expectAlarms(app, deadlineMs);
    }
  }

  private requestDeadline(deadlineMs) {
    this.acceptedDeadlinesMs.push(deadlineMs);
    this.scheduledDeadlineMs = null;
  }
}

function getDeadlineMs({ running }) {
  return running?.acknowledgedAt === null ? getOverdueAtMs(running) : null;
}

function listAlarmTimesMs({ notifications }) {
  return notifications.scheduled
    .filter(({ kind }) => kind === 'alarm')
    .map(({ timeMs }) => timeMs);
}

function expectAlarms({ phone, stores }, deadlineMs) {
  const nowMs = phone.clock.getNowMs();
  const [nextAlarmMs, ...laterAlarmTimesMs] = listAlarmTimesMs(phone);
  if (deadlineMs === null) {
    expect(phone.notifications.scheduled).toEqual([]);
    expect(phone.notifications.displayed).toEqual([]);
    expect(phone.systemAlarms.timesMs).toEqual([]);
    expect(stores.audio.activeSound).toBeNull();
  } else if (nowMs >= deadlineMs || stores.checkIn.state === 'overdue') {
    expect(nextAlarmMs - nowMs).toBeLessThanOrEqual(ALARM_INTERVAL_MS);
    expect(stores.audio.activeSound).toBe('alarm');
  } else {
    const obsoleteTimesMs = [
      ...laterAlarmTimesMs,
      ...phone.systemAlarms.timesMs,
    ].filter(
      (timeMs) =>
        timeMs < deadlineMs || (timeMs - deadlineMs) % ALARM_INTERVAL_MS !== 0,
    );
    expect(nextAlarmMs).toBe(deadlineMs);
    expect(obsoleteTimesMs).toEqual([]);
    expect(stores.audio.activeSound).toBeNull();
  }
}
