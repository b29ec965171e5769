import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const PRESS_ANIMATION = { duration: 90 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. It shrinks and dims while pressed. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  onPressIn,
  onPressOut,
  ...pressableProps
}: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? 0.45 : 1 - 0.15 * pressProgress.get(),
    transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      style={[style, pressStyle]}
      onPressIn={(event) => {
        pressProgress.set(withTiming(1, PRESS_ANIMATION));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withTiming(0, PRESS_ANIMATION));
        onPressOut?.(event);
      }}
      {...pressableProps}
    />
  );
}
