import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/theme';

/** In drawing order, so that the cardinal points cover the others. */
const POINT_ANGLES_DEG = [45, 135, 225, 315, 90, 180, 270, 0];
const INTERCARDINAL_SCALE = 0.62;

/** Fills a dial that has no needle. It is symmetric, so that nobody follows it. */
export function CompassRose() {
  const { colors } = useTheme();
  return (
    <>
      {POINT_ANGLES_DEG.map((angleDeg) => (
        <G
          key={angleDeg}
          transform={`rotate(${angleDeg}) scale(${angleDeg % 90 === 0 ? 1 : INTERCARDINAL_SCALE})`}
        >
          <Path d="M0 -88L-14 -14L0 0Z" fill={colors.tileTop} />
          <Path
            d="M0 -88L14 -14L0 0Z"
            fill={colors.textMuted}
            fillOpacity={0.7}
          />
        </G>
      ))}
      <Circle r={4} fill={colors.surface} />
    </>
  );
}
