import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {
  PermissionKind,
  Permissions,
  PermissionStatus,
} from '../../services/Permissions';
import NativeAlarm from '../specs/NativeAlarm';

const LIBRARY_PERMISSIONS = {
  location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  camera: PERMISSIONS.IOS.CAMERA,
  motion: PERMISSIONS.IOS.MOTION,
};

/** The library's `denied` means that the prompt can still be shown. */
const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  denied: 'notAsked',
  blocked: 'denied',
  granted: 'granted',
  limited: 'granted',
  unavailable: 'unavailable',
};

async function checkPermission(
  kind: PermissionKind,
): Promise<PermissionStatus> {
  if (kind === 'alarm') {
    return (await NativeAlarm.getAuthorizationStatus()) as PermissionStatus;
  }
  if (kind === 'notifications') {
    return STATUSES[(await checkNotifications()).status];
  }
  const status = STATUSES[await check(LIBRARY_PERMISSIONS[kind])];
  if (kind === 'location' && status === 'granted') {
    return (await checkLocationAccuracy()) === 'reduced'
      ? 'approximate'
      : 'granted';
  }
  return status;
}

export const iosPermissions: Permissions = {
  check: checkPermission,

  async request(kind) {
    if (kind === 'notifications') {
      await requestNotifications(['alert', 'sound']);
    } else if (kind === 'alarm') {
      await NativeAlarm.requestAuthorization();
    } else {
      await request(LIBRARY_PERMISSIONS[kind]);
    }
    return checkPermission(kind);
  },

  // iOS has no public link to the phone-wide location switch.
  openSettings: (page) =>
    openSettings(page === 'notifications' ? 'notifications' : 'application'),
};
