import { useMemo } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { LatLon } from '../../domain/geodesy/LatLon';
import { LineDrawing } from '../../domain/track/LineDrawing';
import type { Polyline } from '../../domain/track/simplifyTrack';
import { toSvgPath } from '../../domain/track/trackDrawing';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { MapFrame } from '../map/MapFrame';
import { BreadcrumbGrid } from './BreadcrumbGrid';
import { BreadcrumbMarker, type MarkerKind } from './BreadcrumbMarker';

const PADDING_PX = 32;
/** Added to the bottom padding. */
const SCALE_BAR_CLEARANCE_PX = 10;

interface BreadcrumbProps {
  lines: readonly Polyline[];
  /** The newest points of a live track. Without it, the end of `lines` is marked as the finish. */
  tail?: Polyline;
  /** The user's position, which is kept in view. */
  position?: LatLon | null;
  /** A position on the track, such as the scrubbed one. */
  highlightedPosition?: LatLon | null;
  waypoints?: readonly LatLon[];
  /** Shown while there is nothing to draw. */
  emptyText: string;
  style?: StyleProp<ViewStyle>;
}

/** A track drawn north-up on a scaled grid. It needs no map. */
export function Breadcrumb({
  lines,
  tail,
  position,
  highlightedPosition,
  waypoints,
  emptyText,
  style,
}: BreadcrumbProps) {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();

  const lineDrawing = useMemo(
    () =>
      new LineDrawing(
        lines,
        { ...size, height: size.height - SCALE_BAR_CLEARANCE_PX },
        PADDING_PX,
      ),
    [lines, size],
  );
  const drawing = useMemo(() => {
    const fittedPath = lineDrawing.fitPath([
      ...(tail ?? []),
      ...(waypoints ?? []),
      ...(position ? [position] : []),
    ]);
    if (fittedPath === null) {
      return null;
    }
    const { viewport, path } = fittedPath;
    return {
      viewport,
      path: path + toSvgPath([tail ?? []], viewport, 1),
      start: lines[0]?.[0] ?? tail?.[0],
      end: lines.at(-1)?.at(-1),
    };
  }, [lineDrawing, lines, tail, position, waypoints]);

  function renderMarker(kind: MarkerKind, markerPosition?: LatLon | null) {
    return (
      drawing &&
      markerPosition && (
        <BreadcrumbMarker
          kind={kind}
          {...drawing.viewport.toPixel(markerPosition)}
        />
      )
    );
  }

  return (
    <MapFrame
      accessible
      role="img"
      aria-label={drawing ? 'Breadcrumb trail, north at the top' : emptyText}
      style={[styles.frame, style]}
      onLayout={handleLayout}
    >
      {drawing === null && (
        <AppText color="textMuted" align="center" style={styles.emptyText}>
          {emptyText}
        </AppText>
      )}
      {drawing !== null && size.width > 0 && (
        <Svg style={StyleSheet.absoluteFill} {...size}>
          <BreadcrumbGrid
            {...size}
            metresPerPixel={drawing.viewport.metresPerPixel}
          />
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={drawing.path} stroke={colors.surface} strokeWidth={8} />
            <Path
              d={drawing.path}
              stroke={colors.accentText}
              strokeWidth={4.5}
            />
            <Path d={drawing.path} stroke={colors.accent} strokeWidth={3} />
          </G>
          {waypoints?.map((waypoint, index) => (
            <BreadcrumbMarker
              key={index}
              kind="waypoint"
              {...drawing.viewport.toPixel(waypoint)}
            />
          ))}
          {renderMarker('finish', tail ? null : drawing.end)}
          {renderMarker('start', drawing.start)}
          {renderMarker('highlight', highlightedPosition)}
          {renderMarker('position', position)}
        </Svg>
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 180, justifyContent: 'center' },
  emptyText: { padding: SPACING.xl },
});
