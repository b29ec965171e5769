import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { toDegrees } from '../../domain/geodesy/angles';
import { useTheme } from '../../theme/theme';

const WIDTH = 280;
const HEIGHT = 176;
const LOOP_RADIUS_X = 104;
const LOOP_RADIUS_Y = 44;
const PHONE_WIDTH = 44;
const PHONE_HEIGHT = 76;
const CYCLE_DURATION_MS = 3600;
const PATH_POINT_COUNT = 96;

/** Fractions of one cycle. With Reduce Motion the phone stays at the start. */
const START_PHASE = 0.1;
const ARROW_PHASES = [0.18, 0.42, 0.68, 0.92];

function computePathPoint(phase: number) {
  'worklet';
  const angleRad = 2 * Math.PI * phase;
  return {
    x: LOOP_RADIUS_X * Math.sin(angleRad),
    y: -LOOP_RADIUS_Y * Math.sin(2 * angleRad),
  };
}

function computeArrowTransform(phase: number): string {
  const { x, y } = computePathPoint(phase);
  const next = computePathPoint(phase + 0.001);
  return `translate(${x} ${y}) rotate(${toDegrees(Math.atan2(next.y - y, next.x - x))})`;
}

function buildFigureEightPath(): string {
  const points = Array.from({ length: PATH_POINT_COUNT }, (_, index) => {
    const { x, y } = computePathPoint(index / PATH_POINT_COUNT);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const FIGURE_EIGHT_PATH = buildFigureEightPath();

function PhoneDrawing() {
  const { colors } = useTheme();
  return (
    <Svg width={PHONE_WIDTH} height={PHONE_HEIGHT} viewBox="-22 -38 44 76">
      <Rect
        x={-20}
        y={-36}
        width={40}
        height={72}
        rx={9}
        fill={colors.surface}
        stroke={colors.text}
        strokeWidth={3}
      />
      <Path
        d="M-4 -29H4M-7 30H7"
        stroke={colors.text}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Circle r={14} fill={colors.successSurface} stroke={colors.successText} />
      <Path d="M0 -11L4.5 0H-4.5Z" fill={colors.dangerText} />
      <Path
        d="M0 10L4 0H-4Z"
        fill={colors.surface}
        stroke={colors.successText}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function FigureEightIllustration() {
  const { colors } = useTheme();
  const phase = useSharedValue(START_PHASE);

  useEffect(() => {
    const cycle = withTiming(phase.get() + 1, {
      duration: CYCLE_DURATION_MS,
      easing: Easing.linear,
    });
    phase.set(withRepeat(cycle, -1));
    return () => cancelAnimation(phase);
  }, [phase]);

  const phoneStyle = useAnimatedStyle(() => {
    const { x, y } = computePathPoint(phase.get());
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { rotate: `${(35 * x) / LOOP_RADIUS_X}deg` },
        // Foreshortening shows the wrist turning.
        { scaleX: 1 - 0.25 * (x / LOOP_RADIUS_X) ** 2 },
      ],
    };
  });

  return (
    <View
      accessible
      role="img"
      aria-label="A phone moving in a figure of eight"
      style={styles.container}
    >
      <Svg
        style={StyleSheet.absoluteFill}
        width={WIDTH}
        height={HEIGHT}
        viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
      >
        <Path
          d={FIGURE_EIGHT_PATH}
          fill="none"
          stroke={colors.tileTop}
          strokeWidth={22}
          strokeLinejoin="round"
        />
        <Path
          d={FIGURE_EIGHT_PATH}
          fill="none"
          stroke={colors.accentText}
          strokeWidth={2.5}
          strokeDasharray="0.5 7"
          strokeLinecap="round"
        />
        {ARROW_PHASES.map((arrowPhase) => (
          <Path
            key={arrowPhase}
            d="M9 0L-7 -7.5L-4 0L-7 7.5Z"
            transform={computeArrowTransform(arrowPhase)}
            fill={colors.accentText}
          />
        ))}
      </Svg>
      <Animated.View style={phoneStyle}>
        <PhoneDrawing />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: WIDTH,
    height: HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
