import type { Bounds } from '../bounds';
import { MAX_MAP_LATITUDE } from '../camera';
import { createBoundsFeature, createCollection } from './features';
import type { MapOverlay, MapPalette } from './MapOverlay';

const WORLD_BOUNDS: Bounds = {
  minLat: -MAX_MAP_LATITUDE,
  minLon: -180,
  maxLat: MAX_MAP_LATITUDE,
  maxLon: 180,
};

/** Darkens the base map, so that the dark themes need no second download. */
export function buildDimmerOverlay(palette: MapPalette): MapOverlay {
  return {
    id: 'dimmer',
    data: createCollection([createBoundsFeature(WORLD_BOUNDS)]),
    layers: [
      {
        id: 'dimmerFill',
        type: 'fill',
        style: {
          fillColor: palette.dimmer,
          fillOpacity: palette.dimmerOpacity,
        },
      },
    ],
  };
}

export function buildRegionOverlay(
  regions: readonly { bounds: Bounds }[],
  palette: MapPalette,
): MapOverlay {
  return {
    id: 'regions',
    data: createCollection(
      regions.map(({ bounds }) => createBoundsFeature(bounds)),
    ),
    layers: [
      {
        id: 'regionOutline',
        type: 'line',
        style: {
          lineColor: palette.label,
          lineWidth: 1.5,
          lineDasharray: [4, 3],
        },
      },
    ],
  };
}
