import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { locateHorizon } from '../../../domain/sky/skyPaths';
import type { Size } from '../../../hooks/useLayoutSize';
import { useSkyColors } from '../../../theme/skyColors';
import type { ProjectionProps } from './ProjectedView';

const HEIGHT_PX = 260;

interface HorizonGlowProps extends Pick<ProjectionProps, 'camera'> {
  size: Size;
}

/** Lightens the sky towards the horizon, which shows where down is. */
export function HorizonGlow({ camera, size }: HorizonGlowProps) {
  const { horizonGlow } = useSkyColors();
  const gradientId = useId();
  const width = size.width + size.height;
  const style = useAnimatedStyle(() => {
    const currentCamera = camera.get();
    const horizon = currentCamera && locateHorizon(currentCamera);
    return {
      opacity: horizon === null ? 0 : 1,
      transform: [
        { rotate: `${(horizon?.rollRad ?? 0).toFixed(3)}rad` },
        { translateY: (horizon?.dropPx ?? 0) - HEIGHT_PX / 2 },
      ],
    };
  });
  const position = {
    left: (size.width - width) / 2,
    top: (size.height - HEIGHT_PX) / 2,
  };

  return (
    <Animated.View style={[styles.glow, position, style]}>
      <Svg width={width} height={HEIGHT_PX}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={horizonGlow} stopOpacity={0} />
            <Stop offset="0.6" stopColor={horizonGlow} stopOpacity={0.1} />
            <Stop offset="1" stopColor={horizonGlow} stopOpacity={0.3} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={HEIGHT_PX} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ glow: { position: 'absolute' } });
