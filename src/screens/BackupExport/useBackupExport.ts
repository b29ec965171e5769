import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { showToast } from '../../components/ToastHost';
import { useStores } from '../../hooks/useStores';
import {
  exportBackupFile,
  saveBackupFile,
} from '../../stores/backup/exportBackupFile';
import { logError } from '../../utils/logError';

type ExportMethod = 'save' | 'share';

interface BackupExport {
  phase: 'idle' | 'writing' | 'failed';
  progressPct: number;
  startExport(method: ExportMethod, includesMedicalId: boolean): Promise<void>;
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

  // The system's sheet must not open later over another tool.
  useFocusEffect(useCallback(() => cancelExport, [cancelExport]));

  async function startExport(
    method: ExportMethod,
    includesMedicalId: boolean,
  ): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const options = {
      includesMedicalId,
      signal,
      onProgress: (progress: number) =>
        setProgressPct(Math.round(100 * progress)),
    };
    const releaseKeepAwake = stores.device.keepAwake.acquire();
    setProgressPct(0);
    setPhase('writing');
    try {
      if (method === 'share') {
        await exportBackupFile(stores, options);
      } else if (await saveBackupFile(stores, options)) {
        showToast('Your backup was saved');
      }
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
