import { useStores } from '../../hooks/useStores';
import type { Notice } from '../Banner';
import { usePermissionNotice } from './usePermissionNotice';

/**
 * Explains why there is no live fix, or returns null when there is one. Show it
 * in an `EmptyState` when there is no last fix, and otherwise in a `Banner`.
 */
export function useLocationNotice(reason: string): Notice | null {
  const { location, permissions, preferences, time } = useStores();
  const permissionNotice = usePermissionNotice('location', reason);

  if (permissionNotice !== null || location.status === 'live') {
    return permissionNotice;
  }
  if (location.status === 'servicesOff') {
    return {
      icon: 'crosshairs-off',
      title: 'Location is turned off',
      message:
        'Turn on location for this phone. GPS works with no signal and in airplane mode.',
      action: {
        label: 'Open settings',
        onPress: () => permissions.openSettings('locationServices'),
      },
    };
  }
  if (location.lastFix === null) {
    return {
      icon: 'satellite-variant',
      title: 'Waiting for GPS',
      message:
        'Find a clear view of the sky. With no signal, the first fix can take a few minutes.',
    };
  }
  const fixTime = preferences.formatter.formatDateTime(
    location.lastFix.timeMs,
    time.coarseNowMs,
  );
  return {
    icon: 'clock-alert-outline',
    title: 'Stale position',
    message: `This is where you were ${fixTime}. Find a clear view of the sky.`,
  };
}
