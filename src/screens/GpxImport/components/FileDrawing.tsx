import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { BreadcrumbGrid } from '../../../components/trips/BreadcrumbGrid';
import { fitViewport, toSvgPath } from '../../../domain/track/trackDrawing';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import type { FileOverview } from '../../../stores/gpxImport/createImportPlan';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';

const HEIGHT_PX = 190;
const PADDING_PX = 28;
const MARKER_RADIUS_PX = 6;

/** The lines and waypoints of a file, north-up on a scaled grid. */
export function FileDrawing({ lines, markers }: FileOverview) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const viewport = fitViewport([...lines.flat(), ...markers], size, PADDING_PX);
  const path = toSvgPath(lines, viewport, 1);

  return (
    <View
      accessible
      role="img"
      aria-label="Outline of the file’s routes and waypoints, north at the top"
      style={styles.frame}
      onLayout={handleLayout}
    >
      {size.width > 0 && (
        <Svg style={StyleSheet.absoluteFill} {...size}>
          <BreadcrumbGrid {...size} metresPerPixel={viewport.metresPerPixel} />
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={path} stroke={colors.accentText} strokeWidth={4} />
            <Path d={path} stroke={colors.accent} strokeWidth={2.5} />
          </G>
          <G fill={colors.successText} stroke={colors.surface} strokeWidth={2}>
            {markers.map((marker, index) => {
              const { x, y } = viewport.toPixel(marker);
              return <Circle key={index} cx={x} cy={y} r={MARKER_RADIUS_PX} />;
            })}
          </G>
        </Svg>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: HEIGHT_PX,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
