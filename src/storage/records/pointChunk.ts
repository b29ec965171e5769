import { z } from 'zod';
import type { PathPoint } from '../../domain/track/PathPoint';
import { getElement } from '../../utils/arrays';

export const CHUNK_KEY_PREFIX = 'points:';
export const CHUNK_POINT_COUNT = 250;

/** One zod check per column, because one per value makes reading a track several times slower. */
function createColumnSchema<Value>(isValid: (value: unknown) => boolean) {
  return z.custom<Value[]>(
    (column) => Array.isArray(column) && column.every(isValid),
    'A column must be an array of numbers in its range',
  );
}

function createAngleColumnSchema(limitDeg: number) {
  return createColumnSchema<number>(
    (value) =>
      typeof value === 'number' && value >= -limitDeg && value <= limitDeg,
  );
}

const nullableColumnSchema = createColumnSchema<number | null>(
  (value) => value === null || Number.isFinite(value),
);

/** Consecutive points, one column per field. `t` is epoch milliseconds, and the key holds `tripId`. */
export const pointChunkSchema = z
  .object({
    t: nullableColumnSchema,
    lat: createAngleColumnSchema(90),
    lon: createAngleColumnSchema(180),
    altM: nullableColumnSchema,
    accuracyM: nullableColumnSchema,
    segmentIndex: createColumnSchema<number>(Number.isFinite),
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
