import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStores } from '../../hooks/useStores';
import type { GuidanceSession } from '../../stores/guidance/GuidanceSession';
import type { TrailSource } from '../../stores/guidance/loadTrail';

/**
 * Guides along a trail until the screen closes, also under another screen and
 * in the background. Returns null until the session starts. Call it from an observer.
 */
export function useGuidanceSession({
  kind,
  id,
}: TrailSource): GuidanceSession | null {
  const { guidance } = useStores();
  const isFocused = useIsFocused();

  useEffect(
    () => () => guidance.stopSession({ kind, id }),
    [guidance, kind, id],
  );
  useEffect(() => {
    if (isFocused) {
      guidance.startSession({ kind, id });
    }
  }, [guidance, kind, id, isFocused]);

  return guidance.findSession({ kind, id });
}
