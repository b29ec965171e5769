import { computeDistanceM } from '../../geodesy/greatCircle';
import type { TrackPoint } from '../TrackPoint';

const MIN_SPACING_M = 3;
const SPACING_PER_ACCURACY = 2.4;
const MIN_DETOUR_PER_ACCURACY = 0.5;
/** Fixes this far apart already cut corners, so they keep the minimum spacing. */
const SPARSE_INTERVAL_MS = 8000;
const MAX_SKIPPED_POINT_COUNT = 60;

/**
 * Keeps points far enough apart that noise adds little length, and the corner
 * between two of them, so that a switchback is not cut short.
 */
export class PathSimplifier {
  private skippedPoints: TrackPoint[] = [];

  constructor(private lastVertex: TrackPoint) {}

  /** Returns the vertices that `point` completes: none, one or two. */
  addPoint(point: TrackPoint): TrackPoint[] {
    if (computeDistanceM(this.lastVertex, point) >= this.getSpacingM(point)) {
      const vertices = this.getVerticesTo(point);
      this.lastVertex = point;
      this.skippedPoints = [];
      return vertices;
    }
    this.skippedPoints.push(point);
    if (this.skippedPoints.length > MAX_SKIPPED_POINT_COUNT) {
      this.skippedPoints.shift();
    }
    return [];
  }

  /** Returns the vertices of a path that ends at `vertex`, whatever its spacing. */
  getVerticesTo(vertex: TrackPoint): TrackPoint[] {
    if (vertex.timeMs === this.lastVertex.timeMs) {
      return [];
    }
    const corner = this.findCorner(vertex);
    return corner ? [corner, vertex] : [vertex];
  }

  private getSpacingM(point: TrackPoint): number {
    const previousPoint =
      this.skippedPoints[this.skippedPoints.length - 1] ?? this.lastVertex;
    return point.timeMs - previousPoint.timeMs >= SPARSE_INTERVAL_MS
      ? MIN_SPACING_M
      : Math.max(MIN_SPACING_M, SPACING_PER_ACCURACY * point.accuracyM);
  }

  /** Finds the skipped point that lengthens the path to `vertex` the most. */
  private findCorner(vertex: TrackPoint): TrackPoint | null {
    let corner: TrackPoint | null = null;
    let maxLengthM =
      computeDistanceM(this.lastVertex, vertex) +
      MIN_DETOUR_PER_ACCURACY * vertex.accuracyM;
    for (const point of this.skippedPoints) {
      const lengthM =
        computeDistanceM(this.lastVertex, point) +
        computeDistanceM(point, vertex);
      if (lengthM > maxLengthM && point.timeMs < vertex.timeMs) {
        corner = point;
        maxLengthM = lengthM;
      }
    }
    return corner;
  }
}
