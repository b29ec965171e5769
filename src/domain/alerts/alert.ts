/** Everything that the footer reports, most urgent first. */
const ALERT_KINDS = [
  'checkInOverdue',
  'metronome',
  'sos',
  'checkInDue',
  'storm',
  'turnAround',
  'alarmAudibility',
  'saveFailed',
  'lowBattery',
  'treatmentTime',
  'recording',
  'download',
  'checkInActive',
  'proGrace',
  'unreadableRecord',
  'daylight',
] as const;

export type AlertKind = (typeof ALERT_KINDS)[number];

/** A warning, or a status line for something that is running. */
export interface Alert {
  kind: AlertKind;
  severity: 'info' | 'warning' | 'danger';
  /** One short line: "Sunset in 2 h 14 min". */
  title: string;
  /** "Dark at 19:22". */
  detail: string;
}

export function sortAlertsByUrgency(alerts: readonly Alert[]): Alert[] {
  return [...alerts].sort(
    (first, second) =>
      ALERT_KINDS.indexOf(first.kind) - ALERT_KINDS.indexOf(second.kind),
  );
}
