import { findMinBy } from '../../utils/arrays';
import type { LatLon } from '../geodesy/LatLon';
import { createPlaneProjection, type PlaneSize } from './planeProjection';
import type { Polyline } from './simplifyTrack';
import {
  decimateLines,
  fitViewport,
  toSvgPath,
  type Viewport,
} from './trackDrawing';

const MAX_VERTEX_COUNT = 1200;
const MAX_SHIFT_PX = 1;

interface FittedPath {
  viewport: Viewport;
  /** SVG path data. */
  path: string;
}

/** The first vertex, which is the projection's origin, and the furthest in each direction. */
function findExtremeVertices(vertices: readonly LatLon[]): LatLon[] {
  const [origin] = vertices;
  if (origin === undefined) {
    return [];
  }
  const project = createPlaneProjection(origin);
  return [
    origin,
    findMinBy(vertices, (vertex) => vertex.lat),
    findMinBy(vertices, (vertex) => -vertex.lat),
    findMinBy(vertices, (vertex) => project(vertex).x),
    findMinBy(vertices, (vertex) => -project(vertex).x),
  ];
}

function computeShiftPx(
  position: LatLon,
  from: Viewport,
  to: Viewport,
): number {
  const fromPixel = from.toPixel(position);
  const toPixel = to.toPixel(position);
  return Math.hypot(toPixel.x - fromPixel.x, toPixel.y - fromPixel.y);
}

/** Keeps the path of `lines` until the view visibly moves, so that a fix does not redraw a long track. */
export class LineDrawing {
  private readonly lines: Polyline[];
  private readonly extremeVertices: LatLon[];
  private fittedPath: FittedPath | null = null;

  constructor(
    lines: readonly Polyline[],
    private readonly size: PlaneSize,
    private readonly paddingPx: number,
  ) {
    this.lines = decimateLines(lines, MAX_VERTEX_COUNT);
    this.extremeVertices = findExtremeVertices(this.lines.flat());
  }

  /** Fits the view to the lines and `otherPositions`. Null when both are empty. */
  fitPath(otherPositions: readonly LatLon[]): FittedPath | null {
    const positions = [...this.extremeVertices, ...otherPositions];
    if (positions.length === 0) {
      return null;
    }
    const viewport = fitViewport(positions, this.size, this.paddingPx);
    const previous = this.fittedPath;
    const isUnchanged =
      previous !== null &&
      positions.every(
        (position) =>
          computeShiftPx(position, previous.viewport, viewport) <= MAX_SHIFT_PX,
      );
    if (!isUnchanged) {
      this.fittedPath = { viewport, path: toSvgPath(this.lines, viewport, 1) };
    }
    return this.fittedPath;
  }
}
