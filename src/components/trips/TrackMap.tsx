import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LatLon } from '../../domain/geodesy/LatLon';
import { computeLineBounds } from '../../domain/map/bounds';
import { fitCamera, WORLD_CAMERA } from '../../domain/map/camera';
import {
  buildEndpointOverlay,
  buildRouteOverlay,
  buildTrackOverlay,
} from '../../domain/map/overlays/lineOverlays';
import { buildHighlightOverlay } from '../../domain/map/overlays/pointOverlays';
import type { Polyline } from '../../domain/track/simplifyTrack';
import type { TrackOverview } from '../../domain/track/trackOverview';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/metrics';
import { CoverageNotice } from '../map/CoverageNotice';
import { MapFrame } from '../map/MapFrame';
import { ScaleBar } from '../map/ScaleBar';
import { TopoMap } from '../map/TopoMap';
import { useAreRegionsLoaded } from '../map/useAreRegionsLoaded';
import { useMapController } from '../map/useMapController';
import { useMapPalette } from '../map/useMapPalette';
import { SavedBreadcrumb } from './SavedBreadcrumb';

const MIN_HEIGHT_PX = 176;
const TRACK_PADDING_PX = 24;

export type TrackKind = 'trip' | 'route';

interface FramedMapProps {
  kind: TrackKind;
  lines: readonly Polyline[];
  highlightedPosition: LatLon | undefined;
}

function FramedMap({ kind, lines, highlightedPosition }: FramedMapProps) {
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
      kind === 'route'
        ? buildRouteOverlay(lines, palette)
        : buildTrackOverlay('track', lines, palette),
      buildEndpointOverlay(lines, palette),
    ],
    [kind, lines, palette],
  );
  const highlightOverlay = useMemo(
    () => buildHighlightOverlay(highlightedPosition, palette),
    [highlightedPosition, palette],
  );

  return (
    <>
      <MapFrame style={styles.frame}>
        <TopoMap
          controller={controller}
          overlays={[...trackOverlays, highlightOverlay]}
        />
        <View style={styles.scaleBar}>
          <ScaleBar controller={controller} />
        </View>
      </MapFrame>
      {/* A route's screen reports the coverage of its whole line. */}
      {kind === 'trip' && <CoverageNotice controller={controller} />}
    </>
  );
}

interface TrackMapProps extends Omit<FramedMapProps, 'lines'> {
  /** Null while loading. */
  overview: TrackOverview | null;
}

/** The track on the map, or on a plain grid in a build with no map. */
export const TrackMap = observer(function TrackMap({
  kind,
  overview,
  highlightedPosition,
}: TrackMapProps) {
  const { isConfigured } = useStores().services.tiles;
  const areRegionsLoaded = useAreRegionsLoaded();
  return isConfigured && areRegionsLoaded && overview?.pointCount ? (
    <FramedMap
      kind={kind}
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
