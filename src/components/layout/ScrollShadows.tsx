import type { ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';

/** A shadow is fully visible when this much content is beyond its edge. */
const FADE_DISTANCE = SPACING.sm;
/** The content's bottom padding, which does not count as hidden content. */
const END_PADDING = SPACING.md;

type ScrollHandlers = Pick<
  ScrollViewProps,
  'onLayout' | 'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'
>;

interface ScrollShadowsProps {
  /** Renders a vertical scroll view or list with `scrollHandlers`. */
  children(scrollHandlers: ScrollHandlers): ReactNode;
}

/** Draws a line and a shadow at each edge beyond which content continues. */
export function ScrollShadows({ children }: ScrollShadowsProps) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const viewportHeight = useSharedValue(Infinity);
  const contentHeight = useSharedValue(0);
  const topStyle = useAnimatedStyle(() => ({
    opacity: clamp(offset.get() / FADE_DISTANCE, 0, 1),
  }));
  const bottomStyle = useAnimatedStyle(() => {
    const hiddenHeight =
      contentHeight.get() - END_PADDING - viewportHeight.get() - offset.get();
    return { opacity: clamp(hiddenHeight / FADE_DISTANCE, 0, 1) };
  });

  return (
    <View style={styles.container}>
      {children({
        scrollEventThrottle: 16,
        onScroll: ({ nativeEvent }) => offset.set(nativeEvent.contentOffset.y),
        onLayout: ({ nativeEvent }) =>
          viewportHeight.set(nativeEvent.layout.height),
        onContentSizeChange: (_width, height) => contentHeight.set(height),
      })}
      <Animated.View style={[styles.edge, styles.topEdge, topStyle]} />
      <Animated.View style={[styles.edge, styles.bottomEdge, bottomStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, name }) => ({
  container: { flex: 1, overflow: 'hidden' },
  edge: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
    boxShadow: `0 0 14px 6px ${name === 'night' ? colors.border : colors.shadow}`,
    pointerEvents: 'none',
  },
  topEdge: { top: 0 },
  bottomEdge: { bottom: 0 },
}));
