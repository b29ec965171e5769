import {
  estimateRemainingBytes,
  fitsInStorage,
  getPercentComplete,
} from '../../domain/map/regionRules';
import {
  TileDownloadError,
  type TilePack,
  type TilePackProgress,
} from '../../services/TileStore';
import type { MapRegion } from '../../storage/records/mapRegion';
import { logError } from '../../utils/logError';
import type { AppStores } from '../AppStores';

/** One run of a region's download. It starts when constructed, and ends as `ready` or `failed`. */
export class RegionDownload {
  /** Resolves when the final state has been reported. Never rejects. */
  readonly completion: Promise<void>;
  private readonly abortController = new AbortController();
  private reportedPercent: number | null = null;

  constructor(
    readonly region: MapRegion,
    private readonly stores: Pick<AppStores, 'services' | 'device'>,
    private readonly updateRegion: (
      changes: Partial<MapRegion>,
    ) => Promise<void>,
  ) {
    this.completion = this.runDownload();
  }

  abort(): Promise<void> {
    this.abortController.abort();
    return this.completion;
  }

  private async runDownload(): Promise<void> {
    // iOS suspends the download once the screen locks.
    const releaseKeepAwake = this.stores.device.keepAwake.acquire();
    try {
      await this.updateRegion({ state: 'downloading' });
      const { progress, sizeBytes } = await this.downloadPack();
      await this.updateRegion({ state: 'ready', progress, sizeBytes });
    } catch (error) {
      logError(`Downloading region ${this.region.id}`, error);
      await this.updateRegion({
        state: 'failed',
        failureReason:
          error instanceof TileDownloadError ? error.reason : 'network',
      });
    } finally {
      releaseKeepAwake();
    }
  }

  private async downloadPack(): Promise<TilePack> {
    const { device, tiles } = this.stores.services;
    const remainingBytes = estimateRemainingBytes(this.region);
    const freeSpaceBytes = await device.getFreeSpaceBytes();
    if (!fitsInStorage(remainingBytes, freeSpaceBytes)) {
      throw new TileDownloadError(
        'storage',
        `remainingBytes ${remainingBytes} exceeds freeSpaceBytes ${freeSpaceBytes} minus the reserve`,
      );
    }
    return tiles.downloadPack(this.region, {
      signal: this.abortController.signal,
      onProgress: (progress) => this.handleProgress(progress),
    });
  }

  /** Reports once per whole percent, because each report is a storage write. */
  private handleProgress({ progress, sizeBytes }: TilePackProgress): void {
    const percent = getPercentComplete({ progress });
    if (percent !== this.reportedPercent) {
      this.reportedPercent = percent;
      void this.updateRegion({ progress, sizeBytes });
    }
  }
}
