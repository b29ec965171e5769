import { formatFixAge } from '../../domain/coordinates/positionText';
import { assessFix } from '../../domain/guidance/assessFix';
import { useStores } from '../../hooks/useStores';
import type { Notice } from '../Banner';
import { useLocationNotice } from '../permissions/useLocationNotice';

/** Says why the arrow cannot be trusted, or returns null for a good fix. Call it from an observer. */
export function useFixNotice(): Notice | null {
  const { location, preferences, time } = useStores();
  const locationNotice = useLocationNotice(
    'Backbearing uses GPS to point the way from where you are.',
  );
  const fix = location.lastFix;
  if (
    fix === null ||
    (location.status !== 'live' && location.status !== 'stale')
  ) {
    return locationNotice;
  }
  switch (assessFix(fix, time.nowMs)) {
    case 'stale':
      return {
        icon: 'clock-alert-outline',
        title: `Old position · ${formatFixAge(fix, time.nowMs)}`,
        message:
          'Directions are from where you were then. Find a clear view of the sky.',
      };
    case 'poor':
      return {
        icon: 'crosshairs-question',
        title: `Poor GPS · ${preferences.formatter.formatAccuracy(fix.accuracyM)}`,
        message: 'The arrow may be wrong over short distances.',
      };
    case 'good':
      return null;
  }
}
