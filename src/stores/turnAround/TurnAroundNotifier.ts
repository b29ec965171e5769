import {
  ADVANCE_WARNING_MS,
  formatTurnAroundTitle,
  type TurnAroundPlan,
} from '../../domain/alerts/turnAround';
import { DEEP_LINKS } from '../../navigation/deepLinks';
import type { LocalNotification } from '../../services/Notifications';
import { RecordRepository } from '../../storage/RecordRepository';
import { TURN_AROUND_NOTIFY_AT_RECORD } from '../../storage/records/turnAround';
import { logError } from '../../utils/logError';
import { SerialQueue } from '../../utils/SerialQueue';
import { MS_PER_HOUR } from '../../utils/timeConstants';
import { formatDuration, toIsoString } from '../../utils/timeFormat';
import type { AppStores } from '../AppStores';

const NOTIFICATION_ID = 'turnAround';

/** A time this close could pass before the OS accepts the request. */
const MIN_SCHEDULE_DELAY_MS = 5000;

/** A delivery longer than this before dark belongs to an earlier day. */
const MAX_SAME_DAY_INTERVAL_MS = 18 * MS_PER_HOUR;

type Dependencies = Pick<AppStores, 'services' | 'database' | 'preferences'>;

/**
 * Keeps one notification scheduled with the OS, so that it is delivered to a
 * locked phone even if the process is suspended or killed.
 */
export class TurnAroundNotifier {
  private readonly repository: RecordRepository<string>;
  private readonly queue = new SerialQueue();

  constructor(private readonly stores: Dependencies) {
    this.repository = new RecordRepository(
      stores.database,
      TURN_AROUND_NOTIFY_AT_RECORD,
    );
  }

  load(): Promise<void> {
    return this.repository.load();
  }

  /** Null cancels a notification that has not been delivered. */
  applyPlan(plan: TurnAroundPlan | null): void {
    this.enqueueTask(() =>
      plan === null ? this.cancelPending() : this.postNotification(plan),
    );
  }

  /** Also removes a delivered notification, so that the next trip notifies again. */
  clearNotification(): void {
    this.enqueueTask(() => this.cancelNotification());
  }

  private get notifyAtMs(): number | null {
    return this.repository.value ? Date.parse(this.repository.value) : null;
  }

  private enqueueTask(task: () => Promise<void>): void {
    this.queue
      .enqueue(task)
      .catch((error: unknown) =>
        logError('Updating the turn-around notification', error),
      );
  }

  /** False again once the user has walked far enough back to have time left. */
  private async hasDelivered(plan: TurnAroundPlan): Promise<boolean> {
    const { clock, notifications } = this.stores.services;
    const { notifyAtMs } = this;
    const nowMs = clock.getNowMs();
    const wasDue =
      notifyAtMs !== null &&
      notifyAtMs <= nowMs &&
      plan.darkMs - notifyAtMs <= MAX_SAME_DAY_INTERVAL_MS &&
      plan.turnAroundMs - nowMs <= ADVANCE_WARNING_MS;
    // Android can postpone a notification without the exact-alarm permission.
    return (
      wasDue &&
      !(await notifications.getScheduledIds()).includes(NOTIFICATION_ID)
    );
  }

  private async postNotification(plan: TurnAroundPlan): Promise<void> {
    const { clock, notifications } = this.stores.services;
    const { formatter } = this.stores.preferences;
    if (await this.hasDelivered(plan)) {
      return;
    }
    const nowMs = clock.getNowMs();
    const notification: LocalNotification = {
      id: NOTIFICATION_ID,
      kind: 'reminder',
      title: formatTurnAroundTitle(plan, plan.turnAroundMs, formatter),
      body: `Retracing your trail takes about ${formatDuration(plan.returnDurationMs)}, and it gets dark at ${formatter.formatTime(plan.darkMs)}.`,
      url: DEEP_LINKS.Odometer,
    };
    if (plan.turnAroundMs - nowMs >= MIN_SCHEDULE_DELAY_MS) {
      await notifications.schedule(notification, plan.turnAroundMs);
      void this.repository.save(toIsoString(plan.turnAroundMs));
    } else {
      await this.cancelNotification();
      await notifications.display(notification);
      void this.repository.save(toIsoString(nowMs));
    }
  }

  private async cancelPending(): Promise<void> {
    const nowMs = this.stores.services.clock.getNowMs();
    if (this.notifyAtMs !== null && this.notifyAtMs > nowMs) {
      await this.cancelNotification();
    }
  }

  private async cancelNotification(): Promise<void> {
    await this.stores.services.notifications.cancel([NOTIFICATION_ID]);
    if (this.notifyAtMs !== null) {
      void this.repository.remove();
    }
  }
}
