import sharp from 'sharp';
import type { TileId } from '../../dev/preview/map/terrainTileSet';
import { containsPosition } from '../../src/domain/map/bounds';
import {
  computeMetresPerPixel,
  TILE_SIZE_PX,
  unprojectPixel,
} from '../../src/domain/map/camera';
import { getElement } from '../../src/utils/arrays';
import { clamp } from '../../src/utils/numbers';
import type { ElevationModel } from './elevationModel';

const IMAGE_SIZE_PX = 256;
const VALLEY = { elevationM: 480, color: [205, 226, 184] };
const SUMMIT = { elevationM: 920, color: [244, 234, 210] };
/** The change in brightness per unit of slope that faces the light. */
const SHADE_STRENGTH = 0.36;
const MAX_BRIGHTNESS = 1.045;

/** A WebP image of the elevation tint, shaded as if lit from the north-west. */
export function renderReliefTile(
  model: ElevationModel,
  tile: TileId,
): Promise<Buffer> {
  const stepPx = TILE_SIZE_PX / IMAGE_SIZE_PX;
  const getPosition = (column: number, row: number) =>
    unprojectPixel(
      {
        x: tile.x * TILE_SIZE_PX + (column + 0.5) * stepPx,
        y: tile.y * TILE_SIZE_PX + (row + 0.5) * stepPx,
      },
      tile.zoom,
    );

  const pixels = new Uint8ClampedArray(4 * IMAGE_SIZE_PX ** 2);
  for (let row = 0; row < IMAGE_SIZE_PX; row++) {
    for (let column = 0; column < IMAGE_SIZE_PX; column++) {
      const position = getPosition(column, row);
      if (!containsPosition(model.bounds, position)) {
        continue;
      }
      const riseM =
        model.getElevationM(getPosition(column + 0.5, row + 0.5)) -
        model.getElevationM(getPosition(column - 0.5, row - 0.5));
      const runM =
        Math.SQRT2 * stepPx * computeMetresPerPixel(position.lat, tile.zoom);
      const brightness = Math.min(
        MAX_BRIGHTNESS,
        0.96 + (SHADE_STRENGTH * riseM) / runM,
      );
      const summitWeight = clamp(
        (model.getElevationM(position) - VALLEY.elevationM) /
          (SUMMIT.elevationM - VALLEY.elevationM),
        0,
        1,
      );
      const color = VALLEY.color.map(
        (valleyValue, channel) =>
          brightness *
          ((1 - summitWeight) * valleyValue +
            summitWeight * getElement(SUMMIT.color, channel)),
      );
      pixels.set([...color, 255], 4 * (row * IMAGE_SIZE_PX + column));
    }
  }
  return sharp(pixels, {
    raw: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX, channels: 4 },
  })
    .webp({ quality: 88 })
    .toBuffer();
}
