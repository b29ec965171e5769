import { untracked } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo } from 'react';
import { WAYPOINT_ICONS } from '../../data/waypointIcons';
import { buildDimmerOverlay } from '../../domain/map/overlays/areaOverlays';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import type { MapViewProps } from '../../services/MapViewProps';
import { SPACING } from '../../theme/metrics';
import type { MapController } from './MapController';
import { useMapPalette } from './useMapPalette';

/** The space to keep clear for the Mapbox logo, which must stay visible. */
export const ATTRIBUTION_HEIGHT_PX = 24;

const ICON_NAMES = WAYPOINT_ICONS.map(({ glyph }) => glyph);

interface TopoMapProps extends Pick<
  MapViewProps,
  'overlays' | 'onLongPress' | 'onFeaturePress'
> {
  controller: MapController;
  isRotationEnabled?: boolean;
  attributionBottomPx?: number;
}

/** The themed map. It fills its parent, and requires `services.tiles.isConfigured`. */
export const TopoMap = observer(function TopoMap({
  controller,
  overlays,
  isRotationEnabled = false,
  attributionBottomPx = SPACING.xs,
  ...handlers
}: TopoMapProps) {
  const { device, regions, services } = useStores();
  const { isOnline } = device;
  const navigation = useAppNavigation();
  const palette = useMapPalette();
  const dimmerOverlay = useMemo(() => buildDimmerOverlay(palette), [palette]);
  // A ready region includes the style. The network or a partial download may have it.
  const canAttemptBaseMap = isOnline || regions.totalSizeBytes > 0;
  const isBaseMapEnabled =
    regions.readyRegions.length > 0 ||
    (canAttemptBaseMap && !controller.hasBaseMapFailed);

  useEffect(() => controller.setBaseMapFailed(false), [controller, isOnline]);
  // From iOS 26, a swipe to the right anywhere on a screen closes it by default.
  useEffect(
    () => navigation.setOptions({ fullScreenGestureEnabled: false }),
    [navigation],
  );

  return (
    <services.MapView
      ref={controller.setHandle}
      initialCamera={untracked(() => controller.camera)}
      isBaseMapEnabled={isBaseMapEnabled}
      isRotationEnabled={isRotationEnabled}
      overlays={[dimmerOverlay, ...overlays]}
      iconNames={ICON_NAMES}
      palette={palette}
      attributionBottomPx={attributionBottomPx}
      onCameraChange={(camera, isGesture) =>
        controller.handleCameraChange(camera, isGesture)
      }
      onBaseMapError={() => controller.setBaseMapFailed(true)}
      {...handlers}
    />
  );
});
