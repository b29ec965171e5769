import type { RopePoint } from '../../../src/domain/knots/KnotDiagram';
import { getElement } from '../../../src/utils/arrays';

/** One of the two passes of a line through a crossing. */
export interface CrossingPass {
  lineIndex: number;
  /** Indexes the line's vertices. */
  fractionalIndex: number;
  depth: number;
}

export interface Crossing {
  over: CrossingPass;
  under: CrossingPass;
}

interface Segment {
  lineIndex: number;
  index: number;
  start: RopePoint;
  end: RopePoint;
}

function createPass(
  { lineIndex, index, start, end }: Segment,
  fraction: number,
): CrossingPass {
  return {
    lineIndex,
    fractionalIndex: index + fraction,
    depth: start.depth + fraction * (end.depth - start.depth),
  };
}

/** The fraction of `segment` at which it meets the line through `start` and `end`, or null. */
function findIntersectionFraction(
  segment: Segment,
  { start, end }: Segment,
): number | null {
  const computeSide = ({ x, y }: RopePoint) =>
    (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
  const startSide = computeSide(segment.start);
  const endSide = computeSide(segment.end);
  return startSide > 0 === endSide > 0
    ? null
    : startSide / (startSide - endSide);
}

function findCrossing(first: Segment, second: Segment): Crossing | null {
  const firstFraction = findIntersectionFraction(first, second);
  const secondFraction = findIntersectionFraction(second, first);
  if (firstFraction === null || secondFraction === null) {
    return null;
  }
  const firstPass = createPass(first, firstFraction);
  const secondPass = createPass(second, secondFraction);
  return firstPass.depth > secondPass.depth
    ? { over: firstPass, under: secondPass }
    : { over: secondPass, under: firstPass };
}

/** Also rejects collinear segments, whose sides are only rounding error. */
function areSeparated(
  first: Segment,
  second: Segment,
  axis: 'x' | 'y',
): boolean {
  return (
    Math.max(first.start[axis], first.end[axis]) <
      Math.min(second.start[axis], second.end[axis]) ||
    Math.max(second.start[axis], second.end[axis]) <
      Math.min(first.start[axis], first.end[axis])
  );
}

/** Finds where polylines cross themselves and each other in the picture plane. */
export function findCrossings(
  lines: readonly (readonly RopePoint[])[],
): Crossing[] {
  const segments = lines.flatMap((line, lineIndex) =>
    line.slice(1).map((end, index) => ({
      lineIndex,
      index,
      start: getElement(line, index),
      end,
    })),
  );
  return segments.flatMap((first, firstIndex) =>
    segments
      .slice(firstIndex + 1)
      .filter(
        (second) =>
          first.end !== second.start &&
          !areSeparated(first, second, 'x') &&
          !areSeparated(first, second, 'y'),
      )
      .flatMap((second) => findCrossing(first, second) ?? []),
  );
}
