import { compareStructural, computed, makeObservable, reaction } from 'mobx';
import { recoverCheckIn } from '../../domain/checkIn/alarmSchedule';
import {
  createCheckIn,
  getOverdueAtMs,
  isOverdue,
  toCheckInFix,
  toLocationFix,
  type CheckIn,
  type CheckInPlan,
  type CheckInState,
} from '../../domain/checkIn/checkIn';
import type { LocationFix } from '../../domain/geodesy/LocationFix';
import { shouldReplaceFix } from '../../domain/geodesy/shouldReplaceFix';
import { RecordRepository } from '../../storage/RecordRepository';
import { CHECK_IN_RECORD } from '../../storage/records/checkIn';
import { createRecordId } from '../../utils/createRecordId';
import type { Unsubscribe } from '../../utils/EventEmitter';
import { logError } from '../../utils/logError';
import { SerialQueue } from '../../utils/SerialQueue';
import { MS_PER_MINUTE } from '../../utils/timeConstants';
import { toIsoString } from '../../utils/timeFormat';
import type { AppStores } from '../AppStores';
import { AlarmScheduler } from './AlarmScheduler';
import {
  startCheckInEffects,
  type EffectDependencies,
} from './startCheckInEffects';

/** The longest delay in noticing a clock change or retrying a failed schedule. */
export const REFRESH_INTERVAL_MS = 30_000;

const MIN_FIX_SAVE_INTERVAL_MS = MS_PER_MINUTE;

type Dependencies = EffectDependencies &
  Pick<AppStores, 'database' | 'device' | 'permissions'>;

export class CheckInStore {
  private readonly repository: RecordRepository<CheckIn>;
  private readonly scheduler: AlarmScheduler;
  private readonly alarmQueue = new SerialQueue();
  private nextRefreshMs = 0;
  private cancelRefresh: Unsubscribe | null = null;

  constructor(private readonly stores: Dependencies) {
    this.repository = new RecordRepository(stores.database, CHECK_IN_RECORD);
    this.scheduler = new AlarmScheduler(stores);
    makeObservable(this, { state: computed, isAlarmSounding: computed });
  }

  /** The most recent check-in, in any state. */
  get record(): CheckIn | null {
    return this.repository.value;
  }

  get state(): CheckInState {
    return this.record?.state ?? 'idle';
  }

  /** The check-in while it is active or overdue. */
  get running(): CheckIn | null {
    return this.state === 'active' || this.state === 'overdue'
      ? this.record
      : null;
  }

  get isAlarmSounding(): boolean {
    return this.state === 'overdue' && this.record?.acknowledgedAt === null;
  }

  /** True while the alarms that the OS holds may differ from the check-in. */
  get hasSchedulingFailed(): boolean {
    return this.scheduler.hasFailed;
  }

  /** The newer of the check-in's stored fix and the app's last fix. */
  get lastKnownFix(): LocationFix | null {
    const storedFix = this.getStoredFix();
    const { lastFix } = this.stores.location;
    return (storedFix?.timeMs ?? 0) > (lastFix?.timeMs ?? 0)
      ? storedFix
      : lastFix;
  }

  /** Queued, so that a read that outlasts the launch cannot cancel the alarms. */
  load(): Promise<void> {
    return this.alarmQueue.enqueue(() => this.repository.load());
  }

  start(): void {
    const { device, location, permissions } = this.stores;
    startCheckInEffects(this, this.stores);
    location.subscribeToFixes((fix) => this.handleFix(fix));

    this.alarmQueue
      .enqueue(() => this.recoverLostRecord())
      .catch((error: unknown) => logError('Recovering the check-in', error));
    reaction(
      () => [this.record, this.repository.isUnreadable, device.isForeground],
      () => void this.refreshAlarms(),
      { fireImmediately: true },
    );
    reaction(
      () => [
        permissions.getStatus('notifications'),
        permissions.getStatus('alarm'),
      ],
      () => void this.rescheduleAlarms(),
      { equals: compareStructural },
    );
  }

  /** Has no effect while a check-in is running. */
  async startCheckIn(plan: CheckInPlan): Promise<void> {
    if (this.running !== null) {
      return;
    }
    const nowMs = this.getNowMs();
    assertFutureBackBy(plan.backByMs, nowMs);
    const { lastFix } = this.stores.location;
    await this.saveCheckIn({
      ...createCheckIn(createRecordId(nowMs), plan, nowMs),
      revision: this.getNextRevision(),
      lastFix: lastFix && toCheckInFix(lastFix),
    });
  }

  /** Also returns an overdue check-in to the active state. */
  async changeBackBy(backByMs: number): Promise<void> {
    assertFutureBackBy(backByMs, this.getNowMs());
    await this.updateRunning({
      revision: this.getNextRevision(),
      backBy: toIsoString(backByMs),
      state: 'active',
      acknowledgedAt: null,
    });
  }

  /** Stops the alarm and its repeats. The check-in stays overdue. */
  async acknowledgeAlarm(): Promise<void> {
    if (this.isAlarmSounding) {
      await this.updateRunning({
        acknowledgedAt: toIsoString(this.getNowMs()),
      });
    }
  }

  async resolveCheckIn(): Promise<void> {
    const { database } = this.stores;
    await this.updateRunning({
      state: 'resolved',
      resolvedAt: toIsoString(this.getNowMs()),
    });
    // The stored record would restart the alarm at launch, and a full disk may still accept a removal.
    if (database.hasFailedWrites && this.state === 'resolved') {
      await database.removeRecords([CHECK_IN_RECORD.key]);
    }
  }

  /** Applies the current time to the state, and replenishes the repeats. */
  refreshAlarms(): Promise<void> {
    if (
      this.record?.state === 'active' &&
      isOverdue(this.record, this.getNowMs())
    ) {
      void this.repository.save({ ...this.record, state: 'overdue' });
    }
    // The in-app alarm must not depend on a native call that may never return.
    this.scheduleRefresh();
    return this.alarmQueue.enqueue(async () => {
      // An unreadable check-in may be running, so its alarms stay.
      if (this.record === null && this.repository.isUnreadable) {
        return;
      }
      const isArmed = this.running?.acknowledgedAt === null;
      await this.scheduler.synchronize(isArmed ? this.running : null);
      if (this.hasSchedulingFailed) {
        this.scheduleRefresh();
      }
    });
  }

  private getNowMs(): number {
    return this.stores.services.clock.getNowMs();
  }

  private getNextRevision(): number {
    return (this.record?.revision ?? 0) + 1;
  }

  private getStoredFix(): LocationFix | null {
    return this.record?.lastFix ? toLocationFix(this.record.lastFix) : null;
  }

  /** The alarms do not wait for the write, which may fail. */
  private async saveCheckIn(checkIn: CheckIn): Promise<void> {
    await Promise.all([this.repository.save(checkIn), this.refreshAlarms()]);
  }

  private async updateRunning(changes: Partial<CheckIn>): Promise<void> {
    if (this.running !== null) {
      await this.saveCheckIn({ ...this.running, ...changes });
    }
  }

  /** A permission applies only to what is scheduled after it is granted. */
  private rescheduleAlarms(): Promise<void> {
    void this.alarmQueue.enqueue(async () =>
      this.scheduler.invalidateSchedule(),
    );
    return this.refreshAlarms();
  }

  private scheduleRefresh(): void {
    this.cancelRefresh?.();
    if (this.running === null && !this.hasSchedulingFailed) {
      return;
    }
    const nowMs = this.getNowMs();
    this.nextRefreshMs = Math.min(
      nowMs + REFRESH_INTERVAL_MS,
      this.record?.state === 'active' ? getOverdueAtMs(this.record) : Infinity,
    );
    this.cancelRefresh = this.stores.services.clock.setTimeout(
      () => void this.refreshAlarms(),
      this.nextRefreshMs - nowMs,
    );
  }

  /** Pending alarms outlive a change that was never written, and an unreadable record. */
  private async recoverLostRecord(): Promise<void> {
    const ids = await this.stores.services.notifications.getScheduledIds();
    const checkIn = recoverCheckIn(ids, this.getNowMs());
    if (checkIn !== null && checkIn.revision > (this.record?.revision ?? -1)) {
      const { startedAt, note } =
        this.record?.id === checkIn.id ? this.record : checkIn;
      void this.repository.save({ ...checkIn, startedAt, note });
    }
  }

  private handleFix(fix: LocationFix): void {
    if (this.running === null) {
      return;
    }
    if (shouldReplaceFix(this.getStoredFix(), fix, MIN_FIX_SAVE_INTERVAL_MS)) {
      void this.updateRunning({ lastFix: toCheckInFix(fix) });
    } else if (this.getNowMs() >= this.nextRefreshMs) {
      // The fix event substitutes for a suspended timer.
      void this.refreshAlarms();
    }
  }
}

function assertFutureBackBy(backByMs: number, nowMs: number): void {
  if (backByMs <= nowMs) {
    throw new RangeError(
      `backByMs must be after ${nowMs}, received ${backByMs}`,
    );
  }
}
