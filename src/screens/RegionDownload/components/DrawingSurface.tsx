import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Chip } from '../../../components/Chip';
import { drawBox, type PixelBox } from '../../../domain/map/selectionBox';
import type { PlanePoint } from '../../../domain/track/planeProjection';
import type { Size } from '../../../hooks/useLayoutSize';
import { FontScaleLimit } from '../../../theme/FontScaleLimit';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';

interface DrawingSurfaceProps {
  size: Size;
  limits: PixelBox;
  onChange(box: PixelBox): void;
  onFinish(): void;
}

/** Covers the map, so that one drag draws a box instead of panning. */
export function DrawingSurface({
  size,
  limits,
  onChange,
  onFinish,
}: DrawingSurfaceProps) {
  const startRef = useRef<PlanePoint>({ x: 0, y: 0 });
  const toCenterOffset = ({ x, y }: PlanePoint) => ({
    x: x - size.width / 2,
    y: y - size.height / 2,
  });
  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 1,
    onBegin: (event) => {
      startRef.current = toCenterOffset(event);
    },
    onUpdate: (event) =>
      onChange(drawBox(startRef.current, toCenterOffset(event), limits)),
    onDeactivate: () => onFinish(),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View style={[StyleSheet.absoluteFill, styles.surface]}>
        <FontScaleLimit maxFontScale={1.3}>
          <Chip icon="gesture-swipe" label="Drag across your area" />
        </FontScaleLimit>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: {
    alignItems: 'flex-start',
    padding: SPACING.sm,
    paddingRight: MIN_TOUCH_SIZE + SPACING.lg,
  },
});
