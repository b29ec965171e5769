import { useCallback, useEffect } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { clamp } from '../../../utils/numbers';

/** The time that the rope takes to cross the picture once. */
const CROSSING_DURATION_MS = 1500;
const MIN_DURATION_MS = 1000;
const MAX_DURATION_MS = 5000;

/** Plays a step when it becomes current. Returns null with Reduce Motion. */
export function useStepAnimation(travelRatio: number, isCurrent: boolean) {
  const isMotionReduced = useReducedMotion();

  const progress = useSharedValue(0);

  const playStep = useCallback(() => {
    const duration = clamp(
      travelRatio * CROSSING_DURATION_MS,
      MIN_DURATION_MS,
      MAX_DURATION_MS,
    );
    progress.set(
      withSequence(
        withTiming(0, { duration: 0 }),
        withTiming(1, { duration, easing: Easing.inOut(Easing.sin) }),
      ),
    );
  }, [progress, travelRatio]);

  useEffect(() => {
    if (isCurrent && !isMotionReduced) {
      playStep();
    } else {
      progress.set(0);
    }
  }, [isCurrent, isMotionReduced, playStep, progress]);

  return isMotionReduced ? null : { progress, playStep };
}
