import { offlineManager } from '@rnmapbox/maps';
import type { Clock } from '../../services/Clock';
import type {
  TileDownloadOptions,
  TilePackRequest,
} from '../../services/TileStore';
import type { Unsubscribe } from '../../utils/EventEmitter';
import { logError } from '../../utils/logError';
import { OUTDOORS_STYLE_URL } from './mapboxSetup';
import {
  isCancellationMessage,
  parsePackError,
  parsePackStatus,
  type NativePackStatus,
} from './packEvents';

interface AttemptOptions extends TileDownloadOptions {
  clock: Clock;
  idleTimeoutMs: number;
}

type PackListeners = [
  onProgress: (pack: unknown, status: NativePackStatus) => void,
  onError: (pack: unknown, error: { message: string }) => void,
];

type Outcome = 'complete' | 'idle' | Error;

async function startPack(
  { id, bounds, minZoom, maxZoom }: TilePackRequest,
  listeners: PackListeners,
): Promise<void> {
  const pack = await offlineManager.getPack(id);
  if (pack) {
    await offlineManager.subscribe(id, ...listeners);
    await pack.resume();
    return;
  }
  await offlineManager.createPack(
    {
      name: id,
      styleURL: OUTDOORS_STYLE_URL,
      bounds: [
        [bounds.maxLon, bounds.maxLat],
        [bounds.minLon, bounds.minLat],
      ],
      minZoom,
      maxZoom,
    },
    ...listeners,
  );
}

async function pausePack(id: string): Promise<void> {
  try {
    await (await offlineManager.getPack(id))?.pause();
  } catch (error) {
    // Android rejects when the pack has no running task.
    logError(`Pausing tile pack ${id}`, error);
  }
}

/**
 * Downloads until the tiles are complete or no event arrives for
 * `idleTimeoutMs`. Rejects on an error or an abort. The tile download is not
 * running afterwards, so the caller may read the pack's status.
 */
export async function runDownloadAttempt(
  request: TilePackRequest,
  { clock, idleTimeoutMs, onProgress, signal }: AttemptOptions,
): Promise<void> {
  const { id } = request;
  let cancelIdleTimer: Unsubscribe | undefined;
  let resolveOutcome: (outcome: Outcome) => void;
  const pendingOutcome = new Promise<Outcome>((resolve) => {
    resolveOutcome = resolve;
  });

  function restartIdleTimer(): void {
    cancelIdleTimer?.();
    cancelIdleTimer = clock.setTimeout(
      () => resolveOutcome('idle'),
      idleTimeoutMs,
    );
  }

  function handleProgress(_pack: unknown, status: NativePackStatus): void {
    const pack = parsePackStatus(status);
    restartIdleTimer();
    if (pack.isComplete) {
      resolveOutcome('complete');
    } else if (status.requiredResourceCount) {
      onProgress(pack);
    } else {
      // 0 of 0 reads as complete, so the library drops both listeners when this one returns.
      void Promise.resolve().then(() =>
        offlineManager.subscribe(id, handleProgress, handleError),
      );
    }
  }

  function handleError(_pack: unknown, { message }: { message: string }): void {
    if (!isCancellationMessage(message)) {
      resolveOutcome(parsePackError(message));
    }
  }

  function handleAbort(): void {
    resolveOutcome(new Error(`The download of tile pack ${id} was aborted`));
  }

  let outcome: Outcome;
  try {
    await startPack(request, [handleProgress, handleError]);
    restartIdleTimer();
    signal.addEventListener('abort', handleAbort);
    if (signal.aborted) {
      handleAbort();
    }
    outcome = await pendingOutcome;
  } finally {
    cancelIdleTimer?.();
    signal.removeEventListener('abort', handleAbort);
    offlineManager.unsubscribe(id);
  }

  // Pausing complete tiles would cancel the style, which iOS loads as a separate task.
  if (outcome !== 'complete') {
    await pausePack(id);
  }
  if (outcome instanceof Error) {
    throw outcome;
  }
}
