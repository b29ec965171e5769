import { useEffect, useState } from 'react';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useStores } from '../../hooks/useStores';
import {
  measureStorageUse,
  type StorageUse,
} from '../../stores/userData/measureStorageUse';
import { logError } from '../../utils/logError';

/** Measures again when the screen returns or a region changes size. Call it from an observer. */
export function useStorageUse(): StorageUse | 'loading' | 'failed' {
  const stores = useStores();
  const { totalSizeBytes } = stores.regions;
  const isActive = useIsScreenActive();
  const [storageUse, setStorageUse] = useState<
    StorageUse | 'loading' | 'failed'
  >('loading');

  useEffect(() => {
    if (isActive) {
      measureStorageUse(stores).then(setStorageUse, (error: unknown) => {
        logError('measureStorageUse', error);
        setStorageUse('failed');
      });
    }
  }, [isActive, stores, totalSizeBytes]);

  return storageUse;
}
