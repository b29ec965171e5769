import { Linking } from 'react-native';
import {
  canScheduleExactAlarms,
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type {
  PermissionKind,
  Permissions,
  PermissionStatus,
} from '../../services/Permissions';
import { logError } from '../../utils/logError';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, CAMERA } =
  PERMISSIONS.ANDROID;

type PromptedKind = Exclude<PermissionKind, 'motion' | 'alarm'>;

/**
 * An Android check cannot tell a permission that was never requested from one
 * that is blocked. Only a request can, so its result is stored.
 */
export class AndroidPermissions implements Permissions {
  constructor(private readonly blockedKinds: KeyValueStorage) {}

  async check(kind: PermissionKind): Promise<PermissionStatus> {
    if (kind === 'motion') {
      // Android's motion and pressure sensors need no permission.
      return 'granted';
    }
    if (kind === 'alarm') {
      return (await canScheduleExactAlarms()) ? 'granted' : 'denied';
    }
    const status = await checkLibraryStatus(kind);
    if (status === 'denied') {
      const entries = await this.blockedKinds.getMany([kind]);
      return entries[kind] ? 'denied' : 'notAsked';
    }
    if (status !== 'granted') {
      return status === 'unavailable' ? 'unavailable' : 'denied';
    }
    // The prompt is available again when a grant expires or is revoked.
    this.blockedKinds.removeMany([kind]).catch(logStorageError);
    const isApproximate =
      kind === 'location' && (await check(ACCESS_FINE_LOCATION)) !== 'granted';
    return isApproximate ? 'approximate' : 'granted';
  }

  async request(kind: PermissionKind): Promise<PermissionStatus> {
    const hasPrompt = kind !== 'motion' && kind !== 'alarm';
    if (hasPrompt && (await requestLibraryStatus(kind)) === 'blocked') {
      await this.blockedKinds
        .setMany({ [kind]: 'blocked' })
        .catch(logStorageError);
      return 'denied';
    }
    return this.check(kind);
  }

  openSettings(page: PermissionKind | 'locationServices'): Promise<void> {
    switch (page) {
      case 'locationServices':
        return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      case 'alarm':
        return openSettings('alarms');
      case 'notifications':
        return openSettings('notifications');
      default:
        return openSettings('application');
    }
  }
}

async function checkLibraryStatus(kind: PromptedKind): Promise<LibraryStatus> {
  if (kind === 'notifications') {
    return (await checkNotifications()).status;
  }
  return check(kind === 'camera' ? CAMERA : ACCESS_COARSE_LOCATION);
}

async function requestLibraryStatus(
  kind: PromptedKind,
): Promise<LibraryStatus> {
  if (kind === 'notifications') {
    return (await requestNotifications()).status;
  }
  if (kind === 'camera') {
    return request(CAMERA);
  }
  // Android 12 ignores a request for precise location alone.
  const statuses = await requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return statuses[ACCESS_COARSE_LOCATION];
}

function logStorageError(error: unknown): void {
  logError('Saving the blocked permissions', error);
}
