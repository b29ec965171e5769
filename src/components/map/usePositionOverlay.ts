import { useMemo } from 'react';
import type { MapOverlay } from '../../domain/map/overlays/MapOverlay';
import { buildPositionOverlay } from '../../domain/map/overlays/positionOverlay';
import { useObservedWhileActive } from '../../hooks/useObservedWhileActive';
import { useStores } from '../../hooks/useStores';
import type { MapController } from './MapController';
import { getReliableHeadingDeg, getVisibleFix } from './mapPosition';
import { useMapPalette } from './useMapPalette';

/** Call it from an observer. */
export function usePositionOverlay(controller: MapController): MapOverlay {
  const stores = useStores();
  const palette = useMapPalette();
  const { fix, isLive, headingDeg } = useObservedWhileActive(() => ({
    fix: getVisibleFix(stores),
    isLive: stores.location.status === 'live',
    headingDeg: getReliableHeadingDeg(stores),
  }));
  const zoom = controller.coarseZoom;

  return useMemo(
    () =>
      buildPositionOverlay(
        fix && { fix, isLive, headingDeg: isLive ? headingDeg : null, zoom },
        palette,
      ),
    [fix, isLive, headingDeg, zoom, palette],
  );
}
