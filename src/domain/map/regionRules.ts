import type { LatLon } from '../geodesy/LatLon';
import { computeAreaKm2, containsPosition, type Bounds } from './bounds';
import { MAX_MAP_LATITUDE } from './camera';

export const MIN_REGION_ZOOM = 10;
export const MAX_REGION_ZOOM = 16;
/** The highest zoom that avoids Mapbox's band of many small tile packs. */
export const REDUCED_MAX_ZOOM = 14;
export const MAX_REGION_AREA_KM2 = 10_000;
export const STORAGE_RESERVE_BYTES = 500e6;

/** Mapbox downloads whole bands of zooms. These are the first zoom of each. */
const PACK_BAND_MIN_ZOOMS = [0, 6, 11, 15];

// Deliberately high, because @rnmapbox/maps exposes no size estimate.
const STYLE_SIZE_BYTES = 50e6;
const FULL_DETAIL_BYTES_PER_KM2 = 150e3;
const REDUCED_DETAIL_BYTES_PER_KM2 = 40e3;

export interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

export interface RegionExtent extends ZoomRange {
  bounds: Bounds;
}

export type RegionLimit = 'area' | 'latitude' | 'longitude' | 'storage';
export type Coverage = 'covered' | 'belowMinZoom' | 'none';

export function estimateSizeBytes({ bounds, maxZoom }: RegionExtent): number {
  const bytesPerKm2 =
    maxZoom > REDUCED_MAX_ZOOM
      ? FULL_DETAIL_BYTES_PER_KM2
      : REDUCED_DETAIL_BYTES_PER_KM2;
  return Math.round(STYLE_SIZE_BYTES + bytesPerKm2 * computeAreaKm2(bounds));
}

export function estimateRemainingBytes(
  region: RegionExtent & { progress: number },
): number {
  return estimateSizeBytes(region) * (1 - region.progress);
}

/** An unknown `freeSpaceBytes` passes: a full disk still fails the download. */
export function fitsInStorage(
  sizeBytes: number,
  freeSpaceBytes: number | null,
): boolean {
  return (
    freeSpaceBytes === null ||
    sizeBytes <= freeSpaceBytes - STORAGE_RESERVE_BYTES
  );
}

/** Null when `extent` may be downloaded. */
export function findExceededLimit(
  extent: RegionExtent,
  freeSpaceBytes: number | null,
): RegionLimit | null {
  const { minLat, minLon, maxLat, maxLon } = extent.bounds;
  if (computeAreaKm2(extent.bounds) > MAX_REGION_AREA_KM2) {
    return 'area';
  }
  if (Math.max(-minLat, maxLat) > MAX_MAP_LATITUDE) {
    return 'latitude';
  }
  if (Math.max(-minLon, maxLon) > 180) {
    return 'longitude';
  }
  return fitsInStorage(estimateSizeBytes(extent), freeSpaceBytes)
    ? null
    : 'storage';
}

export function getLowestStoredZoom({ minZoom }: ZoomRange): number {
  return Math.max(...PACK_BAND_MIN_ZOOMS.filter((zoom) => zoom <= minZoom));
}

export function getCoverage(
  readyRegions: readonly RegionExtent[],
  position: LatLon,
  zoom: number,
): Coverage {
  const regions = readyRegions.filter(({ bounds }) =>
    containsPosition(bounds, position),
  );
  if (regions.length === 0) {
    return 'none';
  }
  return regions.some((region) => zoom >= getLowestStoredZoom(region))
    ? 'covered'
    : 'belowMinZoom';
}

/** Rounded down, so that an unfinished download never reads 100. */
export function getPercentComplete({ progress }: { progress: number }): number {
  return Math.floor(progress * 100);
}
