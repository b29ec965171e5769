import { z } from 'zod';
import type { PathPoint } from '../../domain/track/PathPoint';
import { getElement } from '../../utils/arrays';
import { latitudeSchema, longitudeSchema } from './fields';

export const CHUNK_KEY_PREFIX = 'points:';
export const CHUNK_POINT_COUNT = 250;

/** Consecutive points, one column per field. `t` is epoch milliseconds, and the key holds `tripId`. */
export const pointChunkSchema = z
  .object({
    t: z.array(z.number().nullable()),
    lat: z.array(latitudeSchema),
    lon: z.array(longitudeSchema),
    altM: z.array(z.number().nullable()),
    accuracyM: z.array(z.number().nullable()),
    segmentIndex: z.array(z.number()),
  })
  .refine(
    (chunk) =>
      Object.values(chunk).every((column) => column.length === chunk.t.length),
    'All columns must have the same length',
  );

export type PointChunk = z.infer<typeof pointChunkSchema>;

/** `points:trip:ID:0`, where `trip:ID` is the key of the parent record. */
export function getChunkKey(parentKey: string, chunkIndex: number): string {
  return `${CHUNK_KEY_PREFIX}${parentKey}:${chunkIndex}`;
}

export function getParentKey(chunkKey: string): string {
  return chunkKey.slice(CHUNK_KEY_PREFIX.length, chunkKey.lastIndexOf(':'));
}

function roundToDecimetre(lengthM: number | null): number | null {
  return lengthM === null ? null : Math.round(lengthM * 10) / 10;
}

export function encodeChunk(points: readonly PathPoint[]): PointChunk {
  return {
    t: points.map((point) => point.timeMs),
    lat: points.map((point) => point.lat),
    lon: points.map((point) => point.lon),
    altM: points.map((point) => roundToDecimetre(point.altM)),
    accuracyM: points.map((point) => roundToDecimetre(point.accuracyM)),
    segmentIndex: points.map((point) => point.segmentIndex),
  };
}

export function decodeChunk(
  chunk: PointChunk,
  segmentOffset: number,
): PathPoint[] {
  return chunk.t.map((timeMs, index) => ({
    lat: getElement(chunk.lat, index),
    lon: getElement(chunk.lon, index),
    timeMs,
    altM: getElement(chunk.altM, index),
    accuracyM: getElement(chunk.accuracyM, index),
    segmentIndex: getElement(chunk.segmentIndex, index) + segmentOffset,
  }));
}
