import { observer } from 'mobx-react-lite';
import { useMemo, type ComponentProps } from 'react';
import { TopoMap } from '../../../components/map/TopoMap';
import { useMapPalette } from '../../../components/map/useMapPalette';
import { usePositionOverlay } from '../../../components/map/usePositionOverlay';
import { useSavedOverlays } from '../../../components/map/useSavedOverlays';
import { buildTrackOverlay } from '../../../domain/map/overlays/lineOverlays';
import type { MapOverlay } from '../../../domain/map/overlays/MapOverlay';
import {
  buildLabelOverlay,
  buildMarkerOverlay,
} from '../../../domain/map/overlays/pointOverlays';
import { useObservedWhileActive } from '../../../hooks/useObservedWhileActive';
import { useStores } from '../../../hooks/useStores';
import type { NamedPosition } from '../../../navigation/routes';
import { useRecentTripOverlay } from '../useRecentTripOverlay';

function useBreadcrumbOverlays(): MapOverlay[] {
  const { recording } = useStores();
  const palette = useMapPalette();
  const { finishedParts, tail } = useObservedWhileActive(() => ({
    finishedParts: recording.breadcrumb?.finishedParts,
    tail: recording.breadcrumb?.tail,
  }));
  return [
    useMemo(
      () => buildTrackOverlay('track', finishedParts ?? [], palette),
      [finishedParts, palette],
    ),
    useMemo(
      () => buildTrackOverlay('trackTail', tail ? [tail] : [], palette),
      [tail, palette],
    ),
  ];
}

interface LiveMapProps extends Omit<
  ComponentProps<typeof TopoMap>,
  'overlays'
> {
  marker: NamedPosition | undefined;
}

/** The map with every overlay. It renders for each fix, so it contains no controls. */
export const LiveMap = observer(function LiveMap({
  marker,
  ...mapProps
}: LiveMapProps) {
  const palette = useMapPalette();
  const savedOverlays = useSavedOverlays();
  const recentTripOverlay = useRecentTripOverlay();
  const breadcrumbOverlays = useBreadcrumbOverlays();
  const positionOverlay = usePositionOverlay(mapProps.controller);
  const markerOverlays = useMemo(
    () => [
      buildMarkerOverlay(marker, palette),
      buildLabelOverlay('markerLabel', marker ? [marker] : [], palette),
    ],
    [marker, palette],
  );

  return (
    <TopoMap
      isRotationEnabled
      overlays={[
        savedOverlays.regions,
        savedOverlays.routes,
        recentTripOverlay,
        ...breadcrumbOverlays,
        ...markerOverlays,
        savedOverlays.waypointLabels,
        savedOverlays.waypoints,
        positionOverlay,
      ]}
      {...mapProps}
    />
  );
});
