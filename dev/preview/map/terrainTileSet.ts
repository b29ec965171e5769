import type { Bounds } from '../../../src/domain/map/bounds';
import { TILE_SIZE_PX, unprojectBounds } from '../../../src/domain/map/camera';

/** The zooms that have files. The renderer enlarges the last one. */
export const RELIEF_ZOOMS = { minZoom: 7, maxZoom: 12 };
export const CONTOUR_ZOOMS = { minZoom: 10, maxZoom: 12 };
export const CONTOUR_INTERVAL_M = 20;
export const INDEX_CONTOUR_INTERVAL_M = 100;

export interface TileId {
  zoom: number;
  x: number;
  y: number;
}

export function getTileName({ zoom, x, y }: TileId): string {
  return `${zoom}-${x}-${y}`;
}

export function getTileBounds({ zoom, x, y }: TileId): Bounds {
  return unprojectBounds(
    { x: x * TILE_SIZE_PX, y: y * TILE_SIZE_PX },
    { x: (x + 1) * TILE_SIZE_PX, y: (y + 1) * TILE_SIZE_PX },
    zoom,
  );
}
