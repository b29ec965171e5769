import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../theme/theme';

const SIZE = 84;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 3;

interface ProgressRingProps {
  passedCount: number;
  totalCount: number;
}

/** A decorative ring with one segment per check. */
export function ProgressRing({ passedCount, totalCount }: ProgressRingProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.ring}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          {Array.from({ length: totalCount }, (_, index) => (
            <Circle
              key={index}
              cx={CENTER}
              cy={CENTER}
              r={RADIUS}
              fill="none"
              stroke={index < passedCount ? colors.successText : colors.border}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[
                CIRCUMFERENCE / totalCount - SEGMENT_GAP,
                CIRCUMFERENCE,
              ]}
              transform={`rotate(${(360 * index) / totalCount - 90} ${CENTER} ${CENTER})`}
            />
          ))}
        </Svg>
      </View>
      <Icon
        name={passedCount === totalCount ? 'check-bold' : 'hiking'}
        size={SIZE / 2}
        color="successText"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
