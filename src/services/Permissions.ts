/** `alarm` is exact alarms on Android and AlarmKit on iOS. */
export const PERMISSION_KINDS = [
  'location',
  'camera',
  'motion',
  'notifications',
  'alarm',
] as const;

export type PermissionKind = (typeof PERMISSION_KINDS)[number];

export type PermissionStatus =
  /** A request will show the system prompt. */
  | 'notAsked'
  | 'granted'
  /** Location only: granted without Precise Location. */
  | 'approximate'
  /** Only the system settings can change it. */
  | 'denied'
  /** This phone or OS version lacks the feature. */
  | 'unavailable';

export interface Permissions {
  check(kind: PermissionKind): Promise<PermissionStatus>;
  request(kind: PermissionKind): Promise<PermissionStatus>;
  /** `locationServices` is the phone-wide location switch. */
  openSettings(page: PermissionKind | 'locationServices'): Promise<void>;
}
