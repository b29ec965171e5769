import { useStores } from '../../hooks/useStores';
import type { PermissionKind } from '../../services/Permissions';
import type { Notice } from '../Banner';
import type { IconName } from '../Icon';

const PERMISSION_TEXTS: Record<
  PermissionKind,
  { name: string; icon: IconName; deniedTitle: string }
> = {
  location: {
    name: 'location',
    icon: 'map-marker-radius-outline',
    deniedTitle: 'Location access is off',
  },
  camera: {
    name: 'camera',
    icon: 'camera-outline',
    deniedTitle: 'Camera access is off',
  },
  motion: {
    name: 'motion sensors',
    icon: 'motion-sensor',
    deniedTitle: 'Motion access is off',
  },
  notifications: {
    name: 'notifications',
    icon: 'bell-outline',
    deniedTitle: 'Notifications are off',
  },
  alarm: { name: 'alarms', icon: 'alarm', deniedTitle: 'Alarms are off' },
};

/**
 * What to show in a `Banner` or `EmptyState` while a permission is missing, or
 * null when there is nothing to ask. `reason` is the sentence that says why the
 * tool needs it. Call it from an observer.
 */
export function usePermissionNotice(
  kind: PermissionKind,
  reason: string,
): Notice | null {
  const { permissions } = useStores();
  const { name, icon, deniedTitle } = PERMISSION_TEXTS[kind];
  const onPress = () => permissions.requestPermission(kind);

  switch (permissions.getStatus(kind)) {
    case 'notAsked':
      return {
        icon,
        title: `Allow ${name}?`,
        message: reason,
        action: { label: `Allow ${name}`, onPress },
      };
    case 'denied':
      return {
        icon,
        title: deniedTitle,
        message: `${reason} Allow ${name} for Backbearing in your phone's settings.`,
        action: { label: 'Open settings', onPress },
      };
    case 'approximate':
      return {
        icon,
        title: 'Precise location is off',
        message:
          "Your position could be far from where you are. Turn on Precise location in your phone's settings.",
        action: { label: 'Open settings', onPress },
      };
    case 'granted':
    case 'unavailable':
      return null;
  }
}
