import { useEffect, useState } from 'react';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useStores } from '../../hooks/useStores';
import { logError } from '../../utils/logError';

/** Null while unknown. It is read again when the screen returns or a region changes size. Call it from an observer. */
export function useFreeSpaceBytes(): number | null {
  const { regions, services } = useStores();
  const { totalSizeBytes } = regions;
  const isActive = useIsScreenActive();
  const [freeSpaceBytes, setFreeSpaceBytes] = useState<number | null>(null);

  useEffect(() => {
    if (isActive) {
      services.device
        .getFreeSpaceBytes()
        .then(setFreeSpaceBytes, (error: unknown) =>
          logError('getFreeSpaceBytes', error),
        );
    }
  }, [isActive, services, totalSizeBytes]);

  return freeSpaceBytes;
}
