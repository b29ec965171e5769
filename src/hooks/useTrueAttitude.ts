import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Quaternion } from '../domain/compass/quaternion';
import { useSharedResource } from './useSharedResource';
import { useStores } from './useStores';

/**
 * Runs the compass while the screen is active, and returns the rotation from
 * device axes to east, true north, up without rendering. The value is null
 * without a live compass or a known position.
 */
export function useTrueAttitude(): SharedValue<Quaternion | null> {
  const { heading } = useStores();
  const attitude = useSharedValue<Quaternion | null>(null);
  useSharedResource(heading.watch);

  useEffect(
    () =>
      heading.subscribeToSamples((sample) =>
        attitude.set(sample?.trueAttitude ?? null),
      ),
    [heading, attitude],
  );

  return attitude;
}
