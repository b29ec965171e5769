import type { AudibilityProblem } from '../../domain/checkIn/alarmAudibility';
import { MAX_ACCURACY_M } from '../../domain/geodesy/LocationFix';
import type {
  PermissionKind,
  PermissionStatus,
} from '../../services/Permissions';
import { formatPercentage } from '../../utils/numbers';
import type { AppStores } from '../AppStores';
import { createRouteRemedy, type CheckResult } from './ReadinessCheck';

const MIN_DEPARTURE_BATTERY_LEVEL = 0.5;

const AUDIBILITY_TEXTS: Record<
  AudibilityProblem,
  { detail: string; label: string }
> = {
  silentChannel: {
    detail: 'The check-in alarm has its sound switched off.',
    label: 'Settings',
  },
  doNotDisturb: {
    detail: 'Do Not Disturb blocks the check-in alarm.',
    label: 'Settings',
  },
  lowVolume: {
    detail: 'The alarm volume is low, so you might not hear it.',
    label: 'Turn up',
  },
};

function createPermissionFailure(
  permission: PermissionKind,
  status: PermissionStatus,
  detail: string,
): CheckResult {
  const label = status === 'notAsked' ? 'Allow' : 'Settings';
  return {
    status: 'failed',
    detail,
    remedy: { type: 'requestPermission', label, permission },
  };
}

export function checkLocation({
  location,
  preferences,
}: AppStores): CheckResult {
  const { lastFix, status } = location;
  if (status === 'notAsked' || status === 'denied') {
    return createPermissionFailure(
      'location',
      status,
      'Needed to show where you are and to lead you back.',
    );
  }
  if (status === 'approximate') {
    return createPermissionFailure(
      'location',
      status,
      'Only approximate, so your position could be far off.',
    );
  }
  if (status === 'servicesOff') {
    return {
      status: 'failed',
      detail: 'Location is turned off for this phone.',
      remedy: { type: 'enableLocationServices', label: 'Settings' },
    };
  }
  if (status !== 'live' || lastFix === null) {
    return {
      status: 'pending',
      detail: 'Waiting for GPS. Find a clear view of the sky.',
    };
  }
  const accuracy = preferences.formatter.formatAccuracy(lastFix.accuracyM);
  return lastFix.accuracyM <= MAX_ACCURACY_M
    ? { status: 'passed', detail: `Accurate to ${accuracy}.` }
    : {
        status: 'pending',
        detail: `Only ${accuracy} so far. Find a clear view of the sky.`,
      };
}

export function checkNotifications({ permissions }: AppStores): CheckResult {
  const status = permissions.getStatus('notifications');
  return status === 'granted'
    ? { status: 'passed', detail: 'Allowed.' }
    : createPermissionFailure(
        'notifications',
        status,
        'Without them, the check-in alarm only sounds with the app open.',
      );
}

export function checkAlarm({
  alarmAudibility,
  permissions,
  services,
}: AppStores): CheckResult {
  const status = permissions.getStatus('alarm');
  if (status === 'unavailable') {
    return {
      status: 'skipped',
      detail:
        'Keep Silent mode off. Before iOS 26, it mutes the check-in alarm.',
    };
  }
  if (status !== 'granted') {
    return createPermissionFailure(
      'alarm',
      status,
      services.device.platform === 'ios'
        ? 'Without them, Silent mode mutes the check-in alarm.'
        : 'Without them, the check-in alarm can be late.',
    );
  }
  if (alarmAudibility.problem !== null) {
    const { detail, label } = AUDIBILITY_TEXTS[alarmAudibility.problem];
    return {
      status: 'failed',
      detail,
      remedy: { type: 'fixAlarmAudibility', label },
    };
  }
  return { status: 'passed', detail: 'Allowed.' };
}

export function checkBattery({ device, preferences }: AppStores): CheckResult {
  const { battery } = device;
  if (battery === null) {
    return {
      status: 'skipped',
      detail: 'This phone does not report its level.',
    };
  }
  const level = formatPercentage(battery.level);
  const { batterySaverOn } = preferences.settings;
  const summary = batterySaverOn
    ? `${level}, with Battery saver on.`
    : `${level} left.`;
  const remedy = createRouteRemedy(
    batterySaverOn ? 'Tips' : 'Save power',
    'BatterySaver',
  );
  if (battery.level >= MIN_DEPARTURE_BATTERY_LEVEL) {
    return { status: 'passed', detail: summary, remedy };
  }
  const advice = battery.isCharging
    ? 'Keep charging.'
    : 'Charge before you go.';
  return { status: 'failed', detail: `${summary} ${advice}`, remedy };
}
