import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/theme';

/** A closed contour line around the origin, about 190 × 130. */
export const CONTOUR_PATH =
  'M-4-62C28-70 52-52 74-38S104 6 84 32 40 54 14 64-46 66-70 44-104-2-84-28-36-54-4-62Z';

const CONTOUR_COUNT = 13;

/** Decorative contour lines of a hill at the right of a card. */
export function ContourBackground() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 240 100"
        preserveAspectRatio="xMaxYMid slice"
      >
        {Array.from({ length: CONTOUR_COUNT }, (_, index) => {
          const scale = 0.1 + index * 0.09;
          const isIndexContour = index % 4 === 2;
          return (
            <Path
              key={index}
              d={CONTOUR_PATH}
              transform={`translate(${188 - index * 1.5} ${58 - index}) rotate(${index * 5 - 30}) scale(${scale})`}
              fill="none"
              stroke={colors.accentText}
              strokeWidth={(isIndexContour ? 1.4 : 0.7) / scale}
              strokeOpacity={0.6 * (1 - index / CONTOUR_COUNT)}
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
});
