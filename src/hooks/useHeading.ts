import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { normalizeSignedAngle } from '../domain/geodesy/angles';
import { useSharedResource } from './useSharedResource';
import { useStores } from './useStores';

/** Fills the frames between two sensor samples. */
const SAMPLE_TRANSITION = { duration: 50, easing: Easing.linear };

/**
 * Runs the compass while the screen is active, and returns the heading in
 * degrees without rendering. The value is continuous, so a turn past north goes
 * from 359 to 361, and is null when there is no live heading. It is true once a
 * position is known and magnetic before: label it with `heading.reading.north`.
 */
export function useHeading(): SharedValue<number | null> {
  const { heading } = useStores();
  const headingDeg = useSharedValue<number | null>(null);
  useSharedResource(heading.watch);

  useEffect(() => {
    let targetDeg: number | null = null;
    return heading.subscribeToSamples((sample) => {
      if (sample === null || targetDeg === null) {
        targetDeg = sample?.headingDeg ?? null;
        headingDeg.set(targetDeg);
      } else {
        targetDeg += normalizeSignedAngle(sample.headingDeg - targetDeg);
        headingDeg.set(withTiming(targetDeg, SAMPLE_TRANSITION));
      }
    });
  }, [heading, headingDeg]);

  return headingDeg;
}
