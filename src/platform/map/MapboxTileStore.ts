import { clearData, offlineManager } from '@rnmapbox/maps';
import type { Clock } from '../../services/Clock';
import {
  TileDownloadError,
  type TileDownloadOptions,
  type TilePack,
  type TilePackRequest,
  type TileStore,
} from '../../services/TileStore';
import { logError } from '../../utils/logError';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../utils/timeConstants';
import NativeTileCache from '../specs/NativeTileCache';
import { getAccessToken, initializeMapbox } from './mapboxSetup';
import { parsePackStatus, type NativePackStatus } from './packEvents';
import { runDownloadAttempt } from './runDownloadAttempt';

/**
 * One per attempt. A download that sends no events has either stalled or
 * completed with its last event discarded, and only its status tells which.
 */
export const IDLE_TIMEOUTS_MS = [
  15 * MS_PER_SECOND,
  MS_PER_MINUTE,
  4 * MS_PER_MINUTE,
];
const STYLE_POLL_INTERVAL_MS = MS_PER_SECOND;

/** A pack whose status cannot be read counts as empty. */
async function readPackStatus(pack: {
  name: string;
  status(): Promise<NativePackStatus>;
}): Promise<TilePack> {
  try {
    return parsePackStatus(await pack.status());
  } catch (error) {
    logError(`Reading the status of tile pack ${pack.name}`, error);
    return parsePackStatus({ name: pack.name });
  }
}

export class MapboxTileStore implements TileStore {
  readonly isConfigured = getAccessToken() !== null;
  private isDownloading = false;
  /** Never reset, because the SDK does not report when eviction has finished. */
  private hasDeletedPack = false;

  constructor(private readonly clock: Clock) {}

  async listPacks(): Promise<TilePack[]> {
    await initializeMapbox();
    const nativePacks = await offlineManager.getPacks();
    const packs = await Promise.all(nativePacks.map(readPackStatus));
    const hasStyle = await NativeTileCache.hasCompleteStylePack();
    return packs.map((pack) => ({
      ...pack,
      isComplete: pack.isComplete && hasStyle,
    }));
  }

  async downloadPack(
    request: TilePackRequest,
    options: TileDownloadOptions,
  ): Promise<TilePack> {
    await initializeMapbox();
    this.isDownloading = true;
    try {
      await NativeTileCache.removeDiskQuota();
      return await this.runAttempts(request, options);
    } finally {
      this.isDownloading = false;
      await this.evictDeletedTiles();
    }
  }

  async deletePack(id: string): Promise<void> {
    // Without a token the SDK cannot be called, but the region's record must still be deletable.
    if (!this.isConfigured) {
      return;
    }
    await initializeMapbox();
    await offlineManager.deletePack(id);
    this.hasDeletedPack = true;
    await this.evictDeletedTiles();
  }

  /** Touches only the disk, so it skips `initializeMapbox`, which creates a map view on Android. */
  async clearCache(): Promise<void> {
    if (this.isConfigured) {
      await clearData();
    }
  }

  private async runAttempts(
    request: TilePackRequest,
    options: TileDownloadOptions,
  ): Promise<TilePack> {
    const { clock } = this;
    for (const idleTimeoutMs of IDLE_TIMEOUTS_MS) {
      await runDownloadAttempt(request, { ...options, clock, idleTimeoutMs });
      const nativePack = await offlineManager.getPack(request.id);
      const pack = nativePack && (await readPackStatus(nativePack));
      if (
        pack?.isComplete &&
        (await this.waitForStylePack(idleTimeoutMs, options.signal))
      ) {
        return pack;
      }
    }
    throw new TileDownloadError(
      'network',
      `Tile pack ${request.id} is incomplete after ${IDLE_TIMEOUTS_MS.length} attempts`,
    );
  }

  /** The style can finish or fail after the tiles, when the library reports no more events. */
  private async waitForStylePack(
    timeoutMs: number,
    signal: AbortSignal,
  ): Promise<boolean> {
    const deadlineMs = this.clock.getMonotonicMs() + timeoutMs;
    while (!(await NativeTileCache.hasCompleteStylePack())) {
      if (signal.aborted || this.clock.getMonotonicMs() >= deadlineMs) {
        return false;
      }
      await new Promise<void>((resolve) =>
        this.clock.setTimeout(resolve, STYLE_POLL_INTERVAL_MS),
      );
    }
    return true;
  }

  /** Deleting a pack frees nothing until the quota is exceeded. A zero quota would fail a download. */
  private async evictDeletedTiles(): Promise<void> {
    if (this.hasDeletedPack && !this.isDownloading) {
      await NativeTileCache.setZeroDiskQuota();
    }
  }
}
