import {
  addProtocol,
  type ExpressionSpecification,
  type StyleSpecification,
} from 'maplibre-gl';
import { TILE_SIZE_PX } from '../../../src/domain/map/camera';
import { FONT_FAMILIES } from '../../../src/theme/typography';
import {
  CONTOUR_ZOOMS,
  getTileName,
  INDEX_CONTOUR_INTERVAL_M,
  RELIEF_ZOOMS,
  type TileId,
} from './terrainTileSet';

export const TERRAIN_SOURCE_IDS = ['relief', 'contours'];
/** Like Mapbox's style, this one shows its land colour where it has no tile. */
export const LAND_COLOR = '#EFE5D2';

const TILE_URLS = import.meta.glob<string>('./tiles/*', {
  eager: true,
  import: 'default',
  query: '?url&no-inline',
});
const CONTOUR_COLOR = '#8F6B3D';
const IS_INDEX_CONTOUR: ExpressionSpecification = [
  '==',
  ['%', ['get', 'elevationM'], INDEX_CONTOUR_INTERVAL_M],
  0,
];

/** Serves `terrain://ZOOM/X/Y/EXTENSION` from the bundled files. Any other tile is empty. */
export function registerTerrainProtocol(
  isAvailable: (tile: TileId) => boolean,
): void {
  addProtocol('terrain', async ({ url }) => {
    const [zoom, x, y, extension] = url.split('/').slice(2);
    const tile = { zoom: Number(zoom), x: Number(x), y: Number(y) };
    const fileUrl = TILE_URLS[`./tiles/${getTileName(tile)}.${extension}`];
    if (fileUrl === undefined || !isAvailable(tile)) {
      return { data: new ArrayBuffer(0) };
    }
    const response = await fetch(fileUrl);
    return { data: await response.arrayBuffer() };
  });
}

export function createTerrainStyle(): StyleSpecification {
  const contourSource = { source: 'contours', 'source-layer': 'contours' };
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      relief: {
        type: 'raster',
        tiles: ['terrain://{z}/{x}/{y}/webp'],
        // A raster source rounds the zoom. This size makes it round down, as the contours do.
        tileSize: Math.round(TILE_SIZE_PX * Math.SQRT2),
        minzoom: RELIEF_ZOOMS.minZoom,
        maxzoom: RELIEF_ZOOMS.maxZoom,
      },
      contours: {
        type: 'vector',
        tiles: ['terrain://{z}/{x}/{y}/pbf'],
        minzoom: CONTOUR_ZOOMS.minZoom,
        maxzoom: CONTOUR_ZOOMS.maxZoom,
      },
    },
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: { 'background-color': LAND_COLOR },
      },
      {
        id: 'relief',
        type: 'raster',
        source: 'relief',
        paint: { 'raster-fade-duration': 0 },
      },
      {
        ...contourSource,
        id: 'contourLines',
        type: 'line',
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': CONTOUR_COLOR,
          'line-opacity': ['case', IS_INDEX_CONTOUR, 0.8, 0.45],
          'line-width': ['case', IS_INDEX_CONTOUR, 1.1, 0.6],
        },
      },
      {
        ...contourSource,
        id: 'contourLabels',
        type: 'symbol',
        filter: IS_INDEX_CONTOUR,
        layout: {
          'symbol-placement': 'line',
          'text-field': ['to-string', ['get', 'elevationM']],
          'text-font': [FONT_FAMILIES.body],
          'text-size': 10,
          'text-padding': 16,
        },
        paint: {
          'text-color': '#75542A',
          'text-halo-color': '#EFEBD3',
          'text-halo-width': 1.2,
        },
      },
    ],
  };
}
