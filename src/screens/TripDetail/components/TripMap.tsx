import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CoverageNotice } from '../../../components/map/CoverageNotice';
import { MapFrame } from '../../../components/map/MapFrame';
import { ScaleBar } from '../../../components/map/ScaleBar';
import { TopoMap } from '../../../components/map/TopoMap';
import { useAreRegionsLoaded } from '../../../components/map/useAreRegionsLoaded';
import { useMapController } from '../../../components/map/useMapController';
import { useMapPalette } from '../../../components/map/useMapPalette';
import { SavedBreadcrumb } from '../../../components/trips/SavedBreadcrumb';
import type { LatLon } from '../../../domain/geodesy/LatLon';
import { computeLineBounds } from '../../../domain/map/bounds';
import { fitCamera, WORLD_CAMERA } from '../../../domain/map/camera';
import {
  buildEndpointOverlay,
  buildTrackOverlay,
} from '../../../domain/map/overlays/lineOverlays';
import { buildMarkerOverlay } from '../../../domain/map/overlays/pointOverlays';
import type { Polyline } from '../../../domain/track/simplifyTrack';
import type { TrackOverview } from '../../../domain/track/trackOverview';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/metrics';

const MIN_HEIGHT_PX = 200;
const TRACK_PADDING_PX = 30;

interface TrackMapProps {
  lines: readonly Polyline[];
  highlightedPosition: LatLon | undefined;
}

function TrackMap({ lines, highlightedPosition }: TrackMapProps) {
  const palette = useMapPalette();
  const { width } = useWindowDimensions();
  const controller = useMapController(() => {
    const bounds = computeLineBounds(lines);
    return bounds === null
      ? WORLD_CAMERA
      : fitCamera(bounds, {
          width: width - 2 * (SPACING.lg + TRACK_PADDING_PX),
          height: MIN_HEIGHT_PX - 2 * TRACK_PADDING_PX,
        });
  });
  const trackOverlays = useMemo(
    () => [
      buildTrackOverlay('track', lines, palette),
      buildEndpointOverlay(lines, palette),
    ],
    [lines, palette],
  );
  const markerOverlay = useMemo(
    () => buildMarkerOverlay(highlightedPosition, palette),
    [highlightedPosition, palette],
  );

  return (
    <>
      <MapFrame style={styles.frame}>
        <TopoMap
          controller={controller}
          overlays={[...trackOverlays, markerOverlay]}
        />
        <View style={styles.scaleBar}>
          <ScaleBar controller={controller} />
        </View>
      </MapFrame>
      <CoverageNotice controller={controller} />
    </>
  );
}

interface TripMapProps extends Pick<TrackMapProps, 'highlightedPosition'> {
  /** Null while loading. */
  overview: TrackOverview | null;
}

/** The track on the map, or on a plain grid in a build with no map. */
export const TripMap = observer(function TripMap({
  overview,
  highlightedPosition,
}: TripMapProps) {
  const { isConfigured } = useStores().services.tiles;
  const areRegionsLoaded = useAreRegionsLoaded();
  return isConfigured && areRegionsLoaded && overview?.pointCount ? (
    <TrackMap
      lines={overview.lines}
      highlightedPosition={highlightedPosition}
    />
  ) : (
    <SavedBreadcrumb
      overview={overview}
      highlightedPosition={highlightedPosition}
    />
  );
});

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: MIN_HEIGHT_PX },
  scaleBar: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    pointerEvents: 'none',
  },
});
