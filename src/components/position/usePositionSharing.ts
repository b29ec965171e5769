import type { FormattedCoordinate } from '../../domain/coordinates/notations';
import {
  formatCopyText,
  formatShareText,
} from '../../domain/coordinates/positionText';
import type { LocationFix } from '../../domain/geodesy/LocationFix';
import { useStores } from '../../hooks/useStores';
import { showToast } from '../ToastHost';

interface PositionSharing {
  /** Opens the share sheet with every format of `fix`, below `introduction`. */
  sharePosition(fix: LocationFix, introduction?: string): Promise<void>;
  copyCoordinate(coordinate: FormattedCoordinate, fix: LocationFix): void;
}

export function usePositionSharing(): PositionSharing {
  const { preferences, services } = useStores();
  const { clock, sharing } = services;

  return {
    sharePosition(fix, introduction) {
      const { formatter, settings } = preferences;
      const text = formatShareText(
        fix,
        settings.coordOrder,
        formatter,
        clock.getNowMs(),
      );
      return sharing.shareText(
        introduction ? `${introduction}\n\n${text}` : text,
      );
    },
    copyCoordinate(coordinate, fix) {
      sharing.copyText(
        formatCopyText(
          coordinate,
          fix,
          preferences.formatter,
          clock.getNowMs(),
        ),
      );
      showToast(`${coordinate.name} copied`);
    },
  };
}
