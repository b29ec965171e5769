import type { Guidance } from '../../domain/guidance/TrailFollower';
import { logError } from '../../utils/logError';
import type { AppStores } from '../AppStores';

export const OFF_TRAIL_NOTIFICATION_ID = 'offTrail';

/** Names no screen, so a press returns to the guidance that is already open. */
export const APP_URL = 'backbearing://';

/** After arrival, warnings resume once the user is this far back along the trail. */
const RESUME_DISTANCE_M = 100;

/** Warns on leaving the trail, and again each time the distance from it doubles. */
export class OffTrailWarning {
  /** Null while on the trail. */
  private warnedDistanceM: number | null = null;
  private hasArrived = false;

  constructor(
    private readonly stores: Pick<
      AppStores,
      'services' | 'device' | 'preferences'
    >,
  ) {}

  handleGuidance({
    status,
    distanceToTrailM,
    remainingDistanceM,
  }: Guidance): void {
    if (status === 'offTrail') {
      if (
        !this.hasArrived &&
        distanceToTrailM >= 2 * (this.warnedDistanceM ?? 0)
      ) {
        this.raiseWarning(distanceToTrailM);
      }
      return;
    }
    this.clearWarning();
    if (status === 'arrived' && !this.hasArrived) {
      this.hasArrived = true;
      this.stores.services.device.vibrate('confirmation');
    } else if (remainingDistanceM > RESUME_DISTANCE_M) {
      this.hasArrived = false;
    }
  }

  clearWarning(): void {
    if (this.warnedDistanceM !== null) {
      this.warnedDistanceM = null;
      this.stores.services.notifications
        .cancel([OFF_TRAIL_NOTIFICATION_ID])
        .catch((error: unknown) =>
          logError('Cancelling the off-trail notification', error),
        );
    }
  }

  private raiseWarning(distanceM: number): void {
    const { device, preferences, services } = this.stores;
    this.warnedDistanceM = distanceM;
    services.device.vibrate('warning');
    // The OS can ignore a background app's vibration, but not its notification.
    if (!device.isForeground) {
      services.notifications
        .display({
          id: OFF_TRAIL_NOTIFICATION_ID,
          kind: 'reminder',
          title: 'You have left the trail',
          body: `It is ${preferences.formatter.formatDistance(distanceM).text} away. Open Backbearing and follow the arrow.`,
          url: APP_URL,
        })
        .catch((error: unknown) =>
          logError('Displaying the off-trail notification', error),
        );
    }
  }
}
