import type { LocationFix } from '../../domain/geodesy/LocationFix';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useStores } from '../../hooks/useStores';
import type { Notice } from '../Banner';
import { useLocationNotice } from '../permissions/useLocationNotice';

/** Runs the GPS, and returns the last fix and why it is not live. Call it from an observer. */
export function useCurrentFix(): {
  fix: LocationFix | null;
  notice: Notice | null;
} {
  useLocationWatch('instrument');
  const notice = useLocationNotice(
    'Backbearing uses GPS to show coordinates that you can give to rescuers.',
  );
  return { fix: useStores().location.lastFix, notice };
}
