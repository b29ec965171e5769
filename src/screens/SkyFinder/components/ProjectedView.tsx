import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import type { Vector3 } from '../../../domain/compass/vector';
import {
  projectVector,
  type SkyCamera,
} from '../../../domain/sky/skyProjection';

const WIDTH_PX = 180;

export interface ProjectionProps {
  camera: DerivedValue<SkyCamera | null>;
  vector: Vector3;
}

interface ProjectedViewProps extends ProjectionProps {
  /** From the projected point down to the top of `children`. */
  offsetYPx?: number;
  testID?: string;
  children: ReactNode;
}

/** Keeps `children` horizontally centred on a direction in the sky. */
export function ProjectedView({
  camera,
  vector,
  offsetYPx = 0,
  testID,
  children,
}: ProjectedViewProps) {
  const style = useAnimatedStyle(() => {
    const currentCamera = camera.get();
    const point = currentCamera && projectVector(currentCamera, vector);
    return {
      opacity: point === null ? 0 : 1,
      transform: [{ translateX: point?.x ?? 0 }, { translateY: point?.y ?? 0 }],
    };
  });
  return (
    <Animated.View
      testID={testID}
      style={[styles.view, { top: offsetYPx }, style]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  view: {
    position: 'absolute',
    left: -WIDTH_PX / 2,
    width: WIDTH_PX,
    alignItems: 'center',
  },
});
