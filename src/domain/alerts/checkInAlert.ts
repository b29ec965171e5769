import type { Formatter } from '../../utils/Formatter';
import { ALARM_TITLE } from '../checkIn/alarmSchedule';
import {
  getBackByMs,
  getOverdueAtMs,
  isOverdue,
  type CheckIn,
} from '../checkIn/checkIn';
import { formatDeadline, formatMinutesLeft } from '../checkIn/checkInText';
import type { Alert } from './alert';

/** `checkIn` must be active or overdue. */
export function createCheckInAlert(
  checkIn: CheckIn,
  nowMs: number,
  formatter: Formatter,
): Alert {
  const backByMs = getBackByMs(checkIn);
  const backBy = formatDeadline(backByMs, nowMs, formatter);
  if (isOverdue(checkIn, nowMs)) {
    return {
      kind: 'checkInOverdue',
      severity: 'danger',
      title: ALARM_TITLE,
      detail: `Due back ${backBy}`,
    };
  }
  if (nowMs >= backByMs) {
    return {
      kind: 'checkInDue',
      severity: 'warning',
      title: 'Time to check in',
      detail: `Alarm in ${formatMinutesLeft(getOverdueAtMs(checkIn) - nowMs)}`,
    };
  }
  return {
    kind: 'checkInActive',
    severity: 'info',
    title: `Back in ${formatMinutesLeft(backByMs - nowMs)}`,
    detail: `Check in by ${backBy}`,
  };
}
