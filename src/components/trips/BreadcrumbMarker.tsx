import { Circle, G, Rect } from 'react-native-svg';
import type { PlanePoint } from '../../domain/track/planeProjection';
import { useTheme } from '../../theme/theme';

export type MarkerKind =
  'start' | 'finish' | 'highlight' | 'position' | 'waypoint';

/** Each kind has its own shape, because the night theme has only one hue. */
export function BreadcrumbMarker({
  kind,
  x,
  y,
}: PlanePoint & { kind: MarkerKind }) {
  const { colors } = useTheme();
  const outline = { stroke: colors.surface, strokeWidth: 2 };
  return (
    <G transform={`translate(${x.toFixed(1)} ${y.toFixed(1)})`}>
      {kind === 'start' && (
        <>
          <Circle r={8} fill={colors.successText} {...outline} />
          <Circle r={2.5} fill={colors.surface} />
        </>
      )}
      {kind === 'finish' && (
        <Rect
          x={-6.5}
          y={-6.5}
          width={13}
          height={13}
          rx={3}
          fill={colors.text}
          {...outline}
        />
      )}
      {kind === 'highlight' && (
        <Circle r={7} fill={colors.accent} {...outline} />
      )}
      {kind === 'waypoint' && (
        <Circle r={6} fill={colors.successText} {...outline} />
      )}
      {kind === 'position' && (
        <>
          <Circle r={17} fill={colors.text} fillOpacity={0.16} />
          <Circle r={7} fill={colors.text} {...outline} />
        </>
      )}
    </G>
  );
}
