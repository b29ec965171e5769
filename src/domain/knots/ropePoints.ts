import { getElement } from '../../utils/arrays';
import { clamp } from '../../utils/numbers';
import type { Pole, RopePoint } from './KnotDiagram';

/** Parses `x,y,depth` triples separated by white space. `depth` defaults to 0. */
export function parsePoints(text: string): RopePoint[] {
  return text
    .trim()
    .split(/\s+/)
    .map((triple) => {
      const [x = NaN, y = NaN, depth = 0] = triple.split(',').map(Number);
      if (Number.isNaN(x + y + depth)) {
        throw new SyntaxError(`point must be x,y[,depth], received ${triple}`);
      }
      return { x, y, depth };
    });
}

export function computeDistance(first: RopePoint, second: RopePoint): number {
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  const deltaDepth = second.depth - first.depth;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY + deltaDepth * deltaDepth);
}

/** Returns `point + (to - from) * factor`. */
export function translatePoint(
  point: RopePoint,
  from: RopePoint,
  to: RopePoint,
  factor: number,
): RopePoint {
  return {
    x: point.x + (to.x - from.x) * factor,
    y: point.y + (to.y - from.y) * factor,
    depth: point.depth + (to.depth - from.depth) * factor,
  };
}

export function interpolatePoint(
  start: RopePoint,
  end: RopePoint,
  fraction: number,
): RopePoint {
  return translatePoint(start, start, end, fraction);
}

/** The unit direction of `points` at `index`, in the picture plane. */
export function computeDirection(
  points: readonly RopePoint[],
  index: number,
): { x: number; y: number } {
  const previous = getElement(points, Math.max(index - 1, 0));
  const next = getElement(points, Math.min(index + 1, points.length - 1));
  const angleRad = Math.atan2(next.y - previous.y, next.x - previous.x);
  return { x: Math.cos(angleRad), y: Math.sin(angleRad) };
}

/** Shifts each point sideways; a positive `offset` is right of the direction of travel. */
export function offsetPoints(
  points: readonly RopePoint[],
  offset: number,
): RopePoint[] {
  return points.map(({ x, y, depth }, index) => {
    const direction = computeDirection(points, index);
    return { x: x - direction.y * offset, y: y + direction.x * offset, depth };
  });
}

export function findNearestAxisPoint(
  { start, end }: Pole,
  point: RopePoint,
): RopePoint {
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) +
    (point.y - start.y) * (end.y - start.y) +
    (point.depth - start.depth) * (end.depth - start.depth);
  const fraction = dotProduct / computeDistance(start, end) ** 2;
  return interpolatePoint(start, end, clamp(fraction, 0, 1));
}
