import Animated, {
  useAnimatedProps,
  type SharedValue,
} from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';
import type { Stroke } from '../../domain/knots/Stroke';
import { tracePath, type PathSource } from '../../domain/knots/tracePath';
import { KNOT_COLORS } from '../../theme/knotColors';
import { useTheme } from '../../theme/theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface RevealedPathProps extends PathProps {
  source: PathSource;
  progress: SharedValue<number>;
}

function RevealedPath({ source, progress, ...pathProps }: RevealedPathProps) {
  const animatedProps = useAnimatedProps(() => ({
    d: tracePath(source, progress.get()),
  }));
  return <AnimatedPath animatedProps={animatedProps} {...pathProps} />;
}

interface KnotStrokeProps {
  stroke: Stroke;
  progress?: SharedValue<number>;
}

export function KnotStroke({ stroke, progress }: KnotStrokeProps) {
  const theme = useTheme();
  const paintProps: PathProps = {
    fill: 'none',
    stroke: KNOT_COLORS[theme.name][stroke.material][stroke.shade],
    strokeWidth: stroke.width,
    strokeOpacity: stroke.opacity,
    strokeLinecap: stroke.isRounded ? 'round' : 'butt',
    strokeLinejoin: 'round',
  };
  return stroke.source && progress ? (
    <RevealedPath source={stroke.source} progress={progress} {...paintProps} />
  ) : (
    <Path d={stroke.path} {...paintProps} />
  );
}
