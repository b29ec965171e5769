import { useEffect, useRef } from 'react';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { TouchableProps } from '../components/Touchable';
import type { Unsubscribe } from '../utils/EventEmitter';
import { useStores } from './useStores';

export const HOLD_DURATION_MS = 1500;

interface HoldGestureOptions {
  /** Names the screen-reader action that replaces the hold. */
  actionLabel: string;
  onComplete(): void;
  /** Called when the press ends before the hold completes. */
  onTap?(): void;
}

/** Returns props for a `Touchable`, and the animated width of its progress fill. */
export function useHoldGesture({
  actionLabel,
  onComplete,
  onTap,
}: HoldGestureOptions) {
  const { clock, device } = useStores().services;
  const progress = useSharedValue(0);
  const cancelTimerRef = useRef<Unsubscribe | null>(null);
  const didCompleteRef = useRef(false);
  const fillStyle = useAnimatedStyle(() => ({
    width: `${progress.get() * 100}%`,
  }));

  useEffect(() => () => cancelTimerRef.current?.(), []);

  const touchableProps: TouchableProps = {
    accessibilityActions: [{ name: 'hold', label: actionLabel }],
    onAccessibilityAction: () => onComplete(),
    onPressIn: () => {
      didCompleteRef.current = false;
      progress.set(
        withTiming(1, {
          duration: HOLD_DURATION_MS,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
      cancelTimerRef.current?.();
      cancelTimerRef.current = clock.setTimeout(() => {
        didCompleteRef.current = true;
        device.vibrate('confirmation');
        onComplete();
      }, HOLD_DURATION_MS);
    },
    onPressOut: () => {
      cancelTimerRef.current?.();
      progress.set(withTiming(0, { duration: 150 }));
    },
    onPress: () => {
      if (!didCompleteRef.current) {
        onTap?.();
      }
      didCompleteRef.current = false;
    },
  };

  return { touchableProps, fillStyle };
}
