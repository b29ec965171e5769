import type { RegionExtent } from '../domain/map/regionRules';

export interface TilePackRequest extends RegionExtent {
  /** The id of the region. */
  id: string;
}

export interface TilePackProgress {
  /** From 0 to 1. */
  progress: number;
  sizeBytes: number;
}

export interface TilePack extends TilePackProgress {
  id: string;
  /** The tiles and the map style are both stored. */
  isComplete: boolean;
}

export interface TileDownloadOptions {
  /** Can be called hundreds of times a second. */
  onProgress(progress: TilePackProgress): void;
  /** Stops the download and rejects its promise. The tiles so far are kept. */
  signal: AbortSignal;
}

export type TileFailureReason = 'network' | 'refused' | 'packLimit' | 'storage';

export class TileDownloadError extends Error {
  constructor(
    readonly reason: TileFailureReason,
    message: string,
  ) {
    super(message);
  }
}

/** The offline tiles, in one pack per region. One download runs at a time. */
export interface TileStore {
  /** False in a build with no Mapbox token. `MapView` must then not be rendered. */
  readonly isConfigured: boolean;
  /** Must not be called during a download, which could then no longer be stopped. */
  listPacks(): Promise<TilePack[]>;
  /** Creates or resumes the pack, and resolves when it is complete. */
  downloadPack(
    request: TilePackRequest,
    options: TileDownloadOptions,
  ): Promise<TilePack>;
  /** Removes the pack, if it exists, and frees its storage. */
  deletePack(id: string): Promise<void>;
  /** Removes the tiles that were cached while the map was viewed online. */
  clearCache(): Promise<void>;
}
