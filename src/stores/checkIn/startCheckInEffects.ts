import { reaction } from 'mobx';
import { createCheckInAlert } from '../../domain/alerts/checkInAlert';
import { getBackByMs, type CheckIn } from '../../domain/checkIn/checkIn';
import { DEEP_LINKS } from '../../navigation/deepLinks';
import type { ForegroundNotification } from '../../services/ForegroundService';
import type { Formatter } from '../../utils/Formatter';
import { formatDate } from '../../utils/timeFormat';
import type { AppStores } from '../AppStores';
import { subscribeWhile } from '../subscribeWhile';

export type EffectDependencies = Pick<
  AppStores,
  | 'services'
  | 'time'
  | 'alerts'
  | 'preferences'
  | 'foregroundService'
  | 'audio'
  | 'location'
>;

/** Makes the footer alert, the foreground service, the GPS and the speaker follow `checkIn`. */
export function startCheckInEffects(
  checkIn: AppStores['checkIn'],
  stores: EffectDependencies,
): void {
  const { audio, location, preferences, services, time } = stores;

  stores.alerts.addSource(
    () =>
      checkIn.running &&
      createCheckInAlert(
        checkIn.running,
        time.coarseNowMs,
        preferences.formatter,
      ),
  );
  stores.foregroundService.addTask(
    'checkIn',
    () =>
      checkIn.running &&
      createTaskNotification(
        checkIn.running,
        services.clock.getNowMs(),
        preferences.formatter,
      ),
  );
  subscribeWhile(
    () => checkIn.running !== null,
    () => location.acquire('periodic'),
  );
  reaction(
    () => checkIn.isAlarmSounding,
    (isSounding) => {
      if (isSounding) {
        audio.startSound('alarm');
        services.device.vibrate('warning');
      } else {
        audio.stopSound('alarm');
      }
    },
    { fireImmediately: true },
  );
}

function createTaskNotification(
  checkIn: CheckIn,
  nowMs: number,
  formatter: Formatter,
): ForegroundNotification {
  const backByMs = getBackByMs(checkIn);
  return {
    title:
      checkIn.state === 'overdue'
        ? 'Check-in is overdue'
        : 'Check-in is running',
    body: `Back by ${formatter.formatTime(backByMs)} on ${formatDate(backByMs, nowMs)}`,
    url: DEEP_LINKS.CheckIn,
  };
}
