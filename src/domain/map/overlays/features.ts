import type {
  Feature,
  FeatureCollection,
  GeoJsonProperties,
  Position,
} from 'geojson';
import type { LatLon } from '../../geodesy/LatLon';
import type { Polyline } from '../../track/simplifyTrack';
import { unwrapLongitude, type Bounds } from '../bounds';
import type { KindFilter } from './MapOverlay';

export function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function createKindFilter(kind: string): KindFilter {
  return ['==', ['get', 'kind'], kind];
}

export function createPointFeature(
  { lat, lon }: LatLon,
  properties: GeoJsonProperties,
): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties,
  };
}

/** `ring` need not repeat its first position. */
export function createPolygonFeature(
  ring: Position[],
  properties: GeoJsonProperties,
): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [ring.concat(ring.slice(0, 1))] },
    properties,
  };
}

export function createBoundsFeature(bounds: Bounds): Feature {
  const { minLat, minLon, maxLat, maxLon } = bounds;
  return createPolygonFeature(
    [
      [minLon, minLat],
      [maxLon, minLat],
      [maxLon, maxLat],
      [minLon, maxLat],
    ],
    {},
  );
}

/**
 * Joins each part that starts where the previous one ends, because the renderer
 * omits short lines at low zooms. Longitudes continue past ±180, so that a line
 * across that meridian is not drawn around the world.
 */
export function createLineFeatures(parts: readonly Polyline[]): Feature[] {
  const lines: Position[][] = [];
  let line: Position[] = [];
  let previousEnd: LatLon | undefined;
  let previousLon = 0;
  for (const part of parts) {
    const isContinuation =
      part[0]?.lat === previousEnd?.lat && part[0]?.lon === previousEnd?.lon;
    if (!isContinuation) {
      line = [];
      lines.push(line);
    }
    for (const { lat, lon } of isContinuation ? part.slice(1) : part) {
      previousLon = unwrapLongitude(lon, line.length === 0 ? lon : previousLon);
      line.push([previousLon, lat]);
    }
    previousEnd = part[part.length - 1];
  }
  return lines
    .filter((coordinates) => coordinates.length > 1)
    .map((coordinates) => ({
      type: 'Feature',
      geometry: { type: 'LineString', coordinates },
      properties: {},
    }));
}
