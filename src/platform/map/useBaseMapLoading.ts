import { useEffect, useEffectEvent, useState } from 'react';
import type { MapViewProps } from '../../services/MapViewProps';
import { MS_PER_SECOND } from '../../utils/timeConstants';
import { systemClock } from '../systemClock';

export const STYLE_TIMEOUT_MS = 10 * MS_PER_SECOND;

/**
 * Returns `MapView` handlers that report a style that fails or does not answer,
 * as on a weak signal. No overlay is drawn until some style has loaded.
 */
export function useBaseMapLoading({
  isBaseMapEnabled,
  onBaseMapError,
}: Pick<MapViewProps, 'isBaseMapEnabled' | 'onBaseMapError'>) {
  const [isBaseMapLoaded, setIsBaseMapLoaded] = useState(false);
  const isLoading = isBaseMapEnabled && !isBaseMapLoaded;
  const handleTimeout = useEffectEvent(onBaseMapError);

  useEffect(
    () =>
      isLoading
        ? systemClock.setTimeout(() => handleTimeout(), STYLE_TIMEOUT_MS)
        : undefined,
    [isLoading],
  );

  return {
    onDidFinishLoadingStyle: () => setIsBaseMapLoaded(isBaseMapEnabled),
    onMapLoadingError: () => isLoading && onBaseMapError(),
  };
}
