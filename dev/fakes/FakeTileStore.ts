import {
  computeAreaKm2,
  intersectsBounds,
  type Bounds,
} from '../../src/domain/map/bounds';
import {
  estimateSizeBytes,
  getLowestStoredZoom,
  REDUCED_MAX_ZOOM,
} from '../../src/domain/map/regionRules';
import type { Clock } from '../../src/services/Clock';
import {
  TileDownloadError,
  type TileDownloadOptions,
  type TileFailureReason,
  type TilePack,
  type TilePackRequest,
  type TileStore,
} from '../../src/services/TileStore';
import { EventEmitter } from '../../src/utils/EventEmitter';

const STEP_COUNT = 20;
const STEP_DURATION_MS = 250;
export const FAKE_DOWNLOAD_DURATION_MS = STEP_COUNT * STEP_DURATION_MS;

/** About the area at which Mapbox's default zoom bands reach 750 packs. */
const PACK_LIMIT_AREA_KM2 = 500;
const SIZE_TO_ESTIMATE_RATIO = 0.7;

export interface FakePack extends TilePackRequest {
  progress: number;
}

export function describePack(pack: FakePack): TilePack {
  const { id, progress } = pack;
  const totalBytes = SIZE_TO_ESTIMATE_RATIO * estimateSizeBytes(pack);
  return {
    id,
    progress,
    sizeBytes: Math.round(progress * totalBytes),
    isComplete: progress === 1,
  };
}

export class FakeTileStore implements TileStore {
  isConfigured = true;
  /** While set, every download fails at its next step. */
  failureReason: TileFailureReason | null = null;
  /** While true, a download makes no progress. */
  isStalled = false;
  hasCachedTiles = false;
  readonly packs = new Map<string, FakePack>();
  /** Emits when a pack is completed or deleted. */
  readonly coverageChanges = new EventEmitter<void>();

  constructor(private readonly clock: Clock) {}

  async listPacks(): Promise<TilePack[]> {
    return [...this.packs.values()].map(describePack);
  }

  async downloadPack(
    { id, bounds, minZoom, maxZoom }: TilePackRequest,
    { onProgress, signal }: TileDownloadOptions,
  ): Promise<TilePack> {
    const pack = this.packs.get(id) ?? {
      id,
      bounds,
      minZoom,
      maxZoom,
      progress: 0,
    };
    this.packs.set(id, pack);
    while (pack.progress < 1) {
      await this.waitForStep(signal);
      const reason = this.getFailureReason(pack);
      if (reason !== null) {
        throw new TileDownloadError(reason, `Scripted failure of pack ${id}`);
      }
      if (!this.isStalled) {
        pack.progress =
          (Math.round(pack.progress * STEP_COUNT) + 1) / STEP_COUNT;
        onProgress(describePack(pack));
      }
    }
    this.coverageChanges.emit();
    return describePack(pack);
  }

  async deletePack(id: string): Promise<void> {
    this.packs.delete(id);
    this.coverageChanges.emit();
  }

  async clearCache(): Promise<void> {
    this.hasCachedTiles = false;
  }

  /** Whether a complete pack contains the tile of `zoom` that covers `tileBounds`. */
  hasTile(tileBounds: Bounds, zoom: number): boolean {
    return [...this.packs.values()].some(
      (pack) =>
        pack.progress === 1 &&
        zoom >= getLowestStoredZoom(pack) &&
        intersectsBounds(pack.bounds, tileBounds),
    );
  }

  private getFailureReason(pack: FakePack): TileFailureReason | null {
    const exceedsPackLimit =
      pack.maxZoom > REDUCED_MAX_ZOOM &&
      computeAreaKm2(pack.bounds) > PACK_LIMIT_AREA_KM2;
    return exceedsPackLimit ? 'packLimit' : this.failureReason;
  }

  private waitForStep(signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      const cancelTimer = this.clock.setTimeout(() => {
        signal.removeEventListener('abort', handleAbort);
        resolve();
      }, STEP_DURATION_MS);
      function handleAbort(): void {
        cancelTimer();
        reject(new Error('The download was aborted'));
      }
      signal.addEventListener('abort', handleAbort);
      if (signal.aborted) {
        handleAbort();
      }
    });
  }
}
