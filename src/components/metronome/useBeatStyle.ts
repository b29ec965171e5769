import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { MetronomeCue } from '../../domain/metronome/metronome';

const ANIMATIONS = {
  compression: { scale: 0.86, attackMs: 70, releaseMs: 300 },
  breath: { scale: 1.1, attackMs: 1000, releaseMs: 800 },
};

/** Shrinks with each compression and swells with each breath. */
export function useBeatStyle(cue: MetronomeCue | null) {
  const scale = useSharedValue(1);

  useEffect(() => {
    if (cue !== null) {
      const animation = ANIMATIONS[cue.action];
      scale.set(
        withSequence(
          withTiming(animation.scale, { duration: animation.attackMs }),
          withTiming(1, { duration: animation.releaseMs }),
        ),
      );
    }
  }, [cue, scale]);

  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}
