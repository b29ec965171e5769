import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { MoonPhase } from '../../../domain/astronomy/moonPhase';
import { useTheme } from '../../../theme/theme';
import {
  createLitAreaPath,
  getLitSide,
  MOON_RADIUS,
} from './createLitAreaPath';

const SIZE = 60;

/** The largest maria, as seen from the northern hemisphere. */
const MARIA = [
  { cx: -13, cy: -25, r: 12 },
  { cx: -29, cy: 0, r: 13 },
  { cx: 13, cy: -21, r: 8 },
  { cx: 22, cy: -3, r: 9 },
  { cx: 38, cy: -14, r: 5 },
  { cx: -12, cy: 22, r: 7 },
];

export function MoonDisc({ phase, lat }: { phase: MoonPhase; lat: number }) {
  const { colors, isDark } = useTheme();
  const litColor = isDark ? colors.text : colors.backgroundBottom;
  const shadowColor = isDark ? colors.backgroundTop : colors.text;
  const litSide = getLitSide(phase, lat);
  return (
    <View accessible role="img" aria-label={`Moon, lit from the ${litSide}`}>
      <Svg width={SIZE} height={SIZE} viewBox="-52 -52 104 104">
        <Circle r={MOON_RADIUS} fill={shadowColor} />
        <Path
          d={createLitAreaPath(phase.illuminatedFraction, litSide)}
          fill={litColor}
        />
        <G
          transform={`rotate(${lat < 0 ? 180 : 0})`}
          fill={shadowColor}
          fillOpacity={0.14}
        >
          {MARIA.map((mare, index) => (
            <Circle key={index} {...mare} />
          ))}
        </G>
        <Circle
          r={MOON_RADIUS + 0.5}
          fill="none"
          stroke={colors.border}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
