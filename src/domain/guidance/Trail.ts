import { findMinBy, getElement } from '../../utils/arrays';
import { clamp } from '../../utils/numbers';
import { computeDistanceM } from '../geodesy/greatCircle';
import { interpolatePosition } from '../geodesy/interpolatePosition';
import type { LatLon } from '../geodesy/LatLon';
import { createPlaneProjection } from '../track/planeProjection';

export interface TrailPoint extends LatLon {
  /** Distance along the trail from its first point. */
  alongM: number;
  /** Total ascent from the trail's first point. */
  climbM: number;
  /** True on the straight line that joins two segments, where nothing was recorded. */
  isInGap: boolean;
}

/** The point of a stretch of trail that is nearest to a position. */
export interface TrailMatch {
  point: TrailPoint;
  /** From the position to `point`. */
  distanceM: number;
}

interface EdgeMatch extends TrailMatch {
  /** 0 at the edge's first vertex and 1 at its second. */
  fraction: number;
}

/** False for a match at a vertex beyond which the trail comes nearer. */
function isLocalMinimum(
  match: EdgeMatch,
  index: number,
  matches: EdgeMatch[],
): boolean {
  if (match.fraction > 0 && match.fraction < 1) {
    return true;
  }
  const neighbour = matches[match.fraction === 0 ? index - 1 : index + 1];
  return neighbour === undefined || match.distanceM <= neighbour.distanceM;
}

export function selectNearestMatch(matches: readonly TrailMatch[]): TrailMatch {
  return findMinBy(matches, (match) => match.distanceM);
}

/** A polyline in the direction of travel. Edge `i` joins vertices `i` and `i + 1`. */
export class Trail {
  readonly start: TrailPoint;
  readonly end: TrailPoint;

  /** `vertices` needs at least two elements, which may be equal. */
  constructor(
    private readonly vertices: readonly TrailPoint[],
    readonly hasElevation: boolean,
  ) {
    this.start = getElement(vertices, 0);
    this.end = getElement(vertices, vertices.length - 1);
  }

  getPointAt(alongM: number): TrailPoint {
    return this.interpolateEdge(this.findEdgeIndex(alongM), alongM);
  }

  /** Matches `position` to the stretch from `minAlongM` to `maxAlongM`. */
  matchStretch(
    position: LatLon,
    minAlongM: number,
    maxAlongM: number,
  ): TrailMatch {
    const matches: TrailMatch[] = [];
    const lastIndex = this.findEdgeIndex(maxAlongM);
    for (
      let index = this.findEdgeIndex(minAlongM);
      index <= lastIndex;
      index++
    ) {
      matches.push(this.matchEdge(position, index, minAlongM, maxAlongM));
    }
    return selectNearestMatch(matches);
  }

  /**
   * Returns a match, in trail order, for each time that the trail passes
   * `position`. It includes every pass within `toleranceM` of the nearest one.
   *
   * The search bisects the trail. No point is further from a stretch's middle
   * vertex than its distance along the trail, which excludes distant stretches.
   */
  findPasses(
    position: LatLon,
    toleranceM: number,
    maxAlongM = Infinity,
  ): TrailMatch[] {
    const matches: EdgeMatch[] = [];
    let maxDistanceM = Infinity;

    const searchStretch = (firstIndex: number, lastIndex: number): void => {
      const middleIndex = Math.floor((firstIndex + lastIndex) / 2);
      const middle = getElement(this.vertices, middleIndex);
      const radiusM = Math.max(
        middle.alongM - getElement(this.vertices, firstIndex).alongM,
        getElement(this.vertices, lastIndex).alongM - middle.alongM,
      );
      const middleDistanceM = computeDistanceM(position, middle);
      maxDistanceM = Math.min(maxDistanceM, middleDistanceM + toleranceM);
      if (middleDistanceM - radiusM > maxDistanceM) {
        return;
      }
      if (lastIndex - firstIndex > 1) {
        searchStretch(firstIndex, middleIndex);
        searchStretch(middleIndex, lastIndex);
      } else {
        matches.push(this.matchEdge(position, firstIndex));
      }
    };

    searchStretch(0, this.findEdgeIndex(maxAlongM) + 1);
    return matches.filter(isLocalMinimum);
  }

  private findEdgeIndex(alongM: number): number {
    let lowIndex = 0;
    let highIndex = this.vertices.length - 2;
    while (lowIndex < highIndex) {
      const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
      if (getElement(this.vertices, middleIndex).alongM <= alongM) {
        lowIndex = middleIndex;
      } else {
        highIndex = middleIndex - 1;
      }
    }
    return lowIndex;
  }

  private interpolateEdge(edgeIndex: number, alongM: number): TrailPoint {
    const from = getElement(this.vertices, edgeIndex);
    const to = getElement(this.vertices, edgeIndex + 1);
    if (alongM >= to.alongM) {
      return to;
    }
    const fraction = (alongM - from.alongM) / (to.alongM - from.alongM);
    const { lat, lon } = interpolatePosition(from, to, fraction);
    return {
      lat,
      lon,
      alongM,
      climbM: from.climbM + fraction * (to.climbM - from.climbM),
      isInGap: to.isInGap,
    };
  }

  private matchEdge(
    position: LatLon,
    edgeIndex: number,
    minAlongM = 0,
    maxAlongM = Infinity,
  ): EdgeMatch {
    const from = getElement(this.vertices, edgeIndex);
    const to = getElement(this.vertices, edgeIndex + 1);
    const project = createPlaneProjection(from);
    const edge = project(to);
    const offset = project(position);
    const squaredLength = edge.x * edge.x + edge.y * edge.y;
    const fraction =
      squaredLength === 0
        ? 0
        : clamp((offset.x * edge.x + offset.y * edge.y) / squaredLength, 0, 1);
    const alongM = from.alongM + fraction * (to.alongM - from.alongM);
    const point = this.interpolateEdge(
      edgeIndex,
      clamp(alongM, minAlongM, maxAlongM),
    );
    return { point, distanceM: computeDistanceM(position, point), fraction };
  }
}
