import type { Alert, AlertKind } from '../../domain/alerts/alert';
import type { ParameterlessRouteName } from '../../navigation/routes';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../Icon';

export const ALERT_PRESENTATION: Record<
  AlertKind,
  { icon: IconName; route: ParameterlessRouteName }
> = {
  checkInOverdue: { icon: 'timer-alert-outline', route: 'CheckIn' },
  metronome: { icon: 'heart-pulse', route: 'CprMetronome' },
  sos: { icon: 'alarm-light-outline', route: 'Sos' },
  checkInDue: { icon: 'timer-alert-outline', route: 'CheckIn' },
  storm: { icon: 'weather-lightning-rainy', route: 'Barometer' },
  turnAround: { icon: 'arrow-u-left-top', route: 'Odometer' },
  alarmAudibility: { icon: 'volume-off', route: 'CheckIn' },
  saveFailed: { icon: 'content-save-alert-outline', route: 'Settings' },
  lowBattery: { icon: 'battery-alert-variant-outline', route: 'BatterySaver' },
  treatmentTime: { icon: 'clock-check-outline', route: 'FirstAid' },
  recording: { icon: 'record-circle-outline', route: 'Odometer' },
  download: { icon: 'download-outline', route: 'Regions' },
  checkInActive: { icon: 'timer-check-outline', route: 'CheckIn' },
  proGrace: { icon: 'lock-clock', route: 'Settings' },
  unreadableRecord: { icon: 'database-alert-outline', route: 'Settings' },
  daylight: { icon: 'weather-sunset', route: 'SunMoon' },
};

export const SEVERITY_TONES: Record<Alert['severity'], Tone> = {
  info: 'neutral',
  warning: 'warning',
  danger: 'danger',
};
