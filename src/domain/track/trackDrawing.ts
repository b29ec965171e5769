import { getElement } from '../../utils/arrays';
import type { LatLon } from '../geodesy/LatLon';
import {
  createPlaneProjection,
  type PlanePoint,
  type PlaneSize,
} from './planeProjection';
import type { Polyline } from './simplifyTrack';

/** Keeps the first steps of a trip from filling the whole drawing. */
const MIN_EXTENT_M = 120;

export const THUMBNAIL_SIZE = 100;
const THUMBNAIL_PADDING = 14;
const THUMBNAIL_VERTEX_COUNT = 80;

export interface Viewport {
  metresPerPixel: number;
  /** North is up. */
  toPixel(position: LatLon): PlanePoint;
}

/** Centres `positions`, which must not be empty, in a drawing of the given size. */
export function fitViewport(
  positions: readonly LatLon[],
  { width, height }: PlaneSize,
  paddingPx: number,
): Viewport {
  const project = createPlaneProjection(getElement(positions, 0));
  let [minX, maxX, minY, maxY] = [0, 0, 0, 0];
  for (const position of positions) {
    const { x, y } = project(position);
    minX = Math.min(minX, x);
    maxX = Math.max(maxX, x);
    minY = Math.min(minY, y);
    maxY = Math.max(maxY, y);
  }
  const metresPerPixel = Math.max(
    Math.max(maxX - minX, MIN_EXTENT_M) / Math.max(1, width - 2 * paddingPx),
    Math.max(maxY - minY, MIN_EXTENT_M) / Math.max(1, height - 2 * paddingPx),
  );
  return {
    metresPerPixel,
    toPixel(position) {
      const { x, y } = project(position);
      return {
        x: width / 2 + (x - (minX + maxX) / 2) / metresPerPixel,
        y: height / 2 - (y - (minY + maxY) / 2) / metresPerPixel,
      };
    },
  };
}

/** Keeps about `vertexCount` evenly spaced vertices, plus both ends of each line. */
export function decimateLines(
  lines: readonly Polyline[],
  vertexCount: number,
): Polyline[] {
  const totalCount = lines.reduce((count, line) => count + line.length, 0);
  const stride = Math.ceil(totalCount / vertexCount);
  return lines.map((line) => {
    const vertices: LatLon[] = [];
    for (let index = 0; index < line.length - 1; index += stride) {
      vertices.push(getElement(line, index));
    }
    return vertices.concat(line.slice(-1));
  });
}

export function toSvgPath(
  lines: readonly Polyline[],
  viewport: Viewport,
  fractionDigits: number,
): string {
  const toCommand = (position: LatLon, index: number) => {
    const { x, y } = viewport.toPixel(position);
    return `${index === 0 ? 'M' : 'L'}${x.toFixed(fractionDigits)} ${y.toFixed(fractionDigits)}`;
  };
  return lines.map((line) => line.map(toCommand).join('')).join('');
}

/** SVG path data in a square of `THUMBNAIL_SIZE`. Segments are joined, which bounds its length. */
export function createThumbnailPath(lines: readonly Polyline[]): string {
  const joinedLine = decimateLines(lines, 10 * THUMBNAIL_VERTEX_COUNT).flat();
  if (joinedLine.length === 0) {
    return '';
  }
  const viewport = fitViewport(
    joinedLine,
    { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
    THUMBNAIL_PADDING,
  );
  return toSvgPath(
    decimateLines([joinedLine], THUMBNAIL_VERTEX_COUNT),
    viewport,
    0,
  );
}
