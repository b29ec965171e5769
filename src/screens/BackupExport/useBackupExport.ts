import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useStores } from '../../hooks/useStores';
import { exportBackupFile } from '../../stores/backup/exportBackupFile';
import { logError } from '../../utils/logError';

interface BackupExport {
  phase: 'idle' | 'writing' | 'failed';
  progressPct: number;
  startExport(includesMedicalId: boolean): Promise<void>;
  cancelExport(): void;
}

export function useBackupExport(): BackupExport {
  const stores = useStores();
  const [phase, setPhase] = useState<BackupExport['phase']>('idle');
  const [progressPct, setProgressPct] = useState(0);
  const abortController = useRef<AbortController | null>(null);

  const cancelExport = useCallback(() => {
    abortController.current?.abort();
    setPhase('idle');
  }, []);

  // The share sheet must not open later over another tool.
  useFocusEffect(useCallback(() => cancelExport, [cancelExport]));

  async function startExport(includesMedicalId: boolean): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const releaseKeepAwake = stores.device.keepAwake.acquire();
    setProgressPct(0);
    setPhase('writing');
    try {
      await exportBackupFile(stores, {
        includesMedicalId,
        signal,
        onProgress: (progress) => setProgressPct(Math.round(100 * progress)),
      });
      setPhase('idle');
    } catch (error) {
      if (!signal.aborted) {
        logError('Exporting a backup', error);
        setPhase('failed');
      }
    } finally {
      releaseKeepAwake();
    }
  }

  return { phase, progressPct, startExport, cancelExport };
}
