import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { computeEdgeArrow } from '../../../domain/sky/skyProjection';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { ICON_SIZE, RADIUS } from '../../../theme/metrics';
import type { ProjectionProps } from './ProjectedView';

const SIZE_PX = 44;

/** Keeps the arrow clear of the camera button in the corner. */
const INSET_PX = 66;

/** Points towards `vector` while it is outside the view. */
export function EdgeArrow({ camera, vector }: ProjectionProps) {
  const styles = useStyles();
  const style = useAnimatedStyle(() => {
    const currentCamera = camera.get();
    const arrow =
      currentCamera && computeEdgeArrow(currentCamera, vector, INSET_PX);
    return {
      opacity: arrow === null ? 0 : 1,
      transform: [
        { translateX: arrow?.x ?? 0 },
        { translateY: arrow?.y ?? 0 },
        { rotate: `${(arrow?.angleDeg ?? 0).toFixed(1)}deg` },
      ],
    };
  });
  return (
    <Animated.View testID="edgeArrow" style={[styles.arrow, style]}>
      <Icon name="arrow-up-thick" size={ICON_SIZE.large} color="onAccent" />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  arrow: {
    position: 'absolute',
    left: -SIZE_PX / 2,
    top: -SIZE_PX / 2,
    width: SIZE_PX,
    height: SIZE_PX,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
