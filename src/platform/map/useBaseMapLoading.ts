import { useEffect, useState } from 'react';
import type { MapViewProps } from '../../services/MapViewProps';
import { MS_PER_SECOND } from '../../utils/timeConstants';
import { systemClock } from '../systemClock';
import { useStableCallback } from './useStableCallback';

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
  const handleLoad = useStableCallback(() =>
    setIsBaseMapLoaded(isBaseMapEnabled),
  );
  const handleError = useStableCallback(() => isLoading && onBaseMapError());

  useEffect(
    () =>
      isLoading
        ? systemClock.setTimeout(handleError, STYLE_TIMEOUT_MS)
        : undefined,
    [handleError, isLoading],
  );

  return {
    onDidFinishLoadingStyle: handleLoad,
    onMapLoadingError: handleError,
  };
}
