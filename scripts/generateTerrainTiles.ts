import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Feature } from 'geojson';
import {
  CONTOUR_INTERVAL_M,
  CONTOUR_ZOOMS,
  getTileName,
  INDEX_CONTOUR_INTERVAL_M,
  RELIEF_ZOOMS,
  type TileId,
} from '../dev/preview/map/terrainTileSet';
import type { Bounds } from '../src/domain/map/bounds';
import { projectToPixel, TILE_SIZE_PX } from '../src/domain/map/camera';
import { createCollection } from '../src/domain/map/overlays/features';
import type { ZoomRange } from '../src/domain/map/regionRules';
import {
  readElevationModel,
  type ElevationModel,
} from './terrain/elevationModel';
import { renderReliefTile } from './terrain/renderReliefTile';
import { traceContours } from './terrain/traceContours';

/** Where Debian's python-matplotlib-data installs the elevation grid. */
const DEFAULT_ARCHIVE_PATH =
  '/usr/share/matplotlib/mpl-data/sample_data/jacksboro_fault_dem.npz';
const OUTPUT_DIRECTORY = 'dev/preview/map/tiles';
const TILE_EXTENT = 4096;

function* listTiles(
  { minLat, minLon, maxLat, maxLon }: Bounds,
  { minZoom, maxZoom }: ZoomRange,
): Generator<TileId> {
  const toIndex = (pixel: number) => Math.floor(pixel / TILE_SIZE_PX);
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    const topLeft = projectToPixel({ lat: maxLat, lon: minLon }, zoom);
    const bottomRight = projectToPixel({ lat: minLat, lon: maxLon }, zoom);
    for (let x = toIndex(topLeft.x); x <= toIndex(bottomRight.x); x++) {
      for (let y = toIndex(topLeft.y); y <= toIndex(bottomRight.y); y++) {
        yield { zoom, x, y };
      }
    }
  }
}

function writeTile(tile: TileId, extension: string, data: Uint8Array): void {
  writeFileSync(
    join(OUTPUT_DIRECTORY, `${getTileName(tile)}.${extension}`),
    data,
  );
}

async function writeContourTiles(model: ElevationModel): Promise<void> {
  // Both packages are ES modules, which a CommonJS script cannot import statically.
  const { GeoJSONVT } = await import('@maplibre/geojson-vt');
  const { fromGeojsonVt } = await import('@maplibre/vt-pbf');
  const createTileIndex = (features: Feature[], tolerance: number) =>
    new GeoJSONVT(createCollection(features), {
      tolerance,
      extent: TILE_EXTENT,
      buffer: 16,
    });

  const contours = traceContours(model, CONTOUR_INTERVAL_M);
  const detailTiles = createTileIndex(contours, 0);
  const overviewTiles = createTileIndex(
    contours.filter(
      ({ properties }) =>
        properties?.elevationM % INDEX_CONTOUR_INTERVAL_M === 0,
    ),
    2,
  );
  for (const tile of listTiles(model.bounds, CONTOUR_ZOOMS)) {
    const tileIndex =
      tile.zoom === CONTOUR_ZOOMS.maxZoom ? detailTiles : overviewTiles;
    const layer = tileIndex.getTile(tile.zoom, tile.x, tile.y);
    if (layer) {
      writeTile(
        tile,
        'pbf',
        fromGeojsonVt({ contours: layer }, { version: 2, extent: TILE_EXTENT }),
      );
    }
  }
}

/** Usage: `npx tsx scripts/generateTerrainTiles.ts [ARCHIVE_PATH]`. It needs `unzip`. */
async function generateTiles(archivePath: string): Promise<void> {
  const model = readElevationModel(archivePath);
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const tile of listTiles(model.bounds, RELIEF_ZOOMS)) {
    writeTile(tile, 'webp', await renderReliefTile(model, tile));
  }
  await writeContourTiles(model);
}

void generateTiles(process.argv[2] ?? DEFAULT_ARCHIVE_PATH);
