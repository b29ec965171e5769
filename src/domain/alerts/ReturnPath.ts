import { computeDistanceM } from '../geodesy/greatCircle';
import type { LatLon } from '../geodesy/LatLon';
import { createPlaneProjection } from '../track/planeProjection';
import type { WalkingLeg } from '../track/walkingTime';

/** Also the distance within which a point rejoins an earlier part of the trail. */
const NODE_SPACING_M = 20;

/** A smaller saving is the corner of a switchback, which the user cannot cut. */
const MIN_REJOIN_SAVING_M = 300;

/** The user is returning if the path got shorter within this many nodes. */
const RETURNING_NODE_COUNT = 8;

const CELL_OFFSETS = [-1, 0, 1];

type ElevatedPosition = LatLon & { altM: number | null };
type PathNode = ElevatedPosition & WalkingLeg;

export interface ReturnLeg extends WalkingLeg {
  isReturning: boolean;
}

/** The path from `point` to the start through `node`, which is `stepM` away. */
function createNode(
  { lat, lon, altM }: ElevatedPosition,
  node: PathNode,
  stepM: number,
): PathNode {
  const riseM = altM === null || node.altM === null ? 0 : node.altM - altM;
  return {
    lat,
    lon,
    altM: altM ?? node.altM,
    distanceM: node.distanceM + stepM,
    climbM: node.climbM + Math.max(0, riseM),
  };
}

/**
 * The walk from the newest point of a trail to its start, without the loops and
 * the parts already walked back. A grid index keeps the cost per point constant.
 */
export class ReturnPath {
  private lastNode: PathNode;
  private lastPoint: LatLon;
  private distanceSinceNodeM = 0;
  private nodeCountSinceDecrease = Infinity;
  private readonly nodesByCell = new Map<string, PathNode[]>();
  private readonly project: ReturnType<typeof createPlaneProjection>;

  constructor({ lat, lon, altM }: ElevatedPosition) {
    this.lastNode = { lat, lon, altM, distanceM: 0, climbM: 0 };
    this.lastPoint = this.lastNode;
    this.project = createPlaneProjection(this.lastNode);
    this.indexNode(this.lastNode);
  }

  get leg(): ReturnLeg {
    const { distanceM, climbM } = this.lastNode;
    const isReturning = this.nodeCountSinceDecrease < RETURNING_NODE_COUNT;
    return { distanceM, climbM, isReturning };
  }

  addPoint(point: ElevatedPosition): void {
    this.distanceSinceNodeM += computeDistanceM(this.lastPoint, point);
    this.lastPoint = point;
    if (computeDistanceM(point, this.lastNode) < NODE_SPACING_M) {
      return;
    }
    const extendedNode = createNode(
      point,
      this.lastNode,
      this.distanceSinceNodeM,
    );
    const minSavingM = this.leg.isReturning ? 0 : MIN_REJOIN_SAVING_M;
    const [node = extendedNode] = this.findNearbyNodes(point)
      .map((nearbyNode) =>
        createNode(point, nearbyNode, computeDistanceM(point, nearbyNode)),
      )
      .filter(
        ({ distanceM }) => extendedNode.distanceM - distanceM > minSavingM,
      )
      .sort((first, second) => first.distanceM - second.distanceM);

    this.nodeCountSinceDecrease =
      node.distanceM < this.lastNode.distanceM
        ? 0
        : this.nodeCountSinceDecrease + 1;
    this.lastNode = node;
    this.distanceSinceNodeM = 0;
    this.indexNode(node);
  }

  private getCell(position: LatLon): { column: number; row: number } {
    const { x, y } = this.project(position);
    return {
      column: Math.floor(x / NODE_SPACING_M),
      row: Math.floor(y / NODE_SPACING_M),
    };
  }

  private indexNode(node: PathNode): void {
    const { column, row } = this.getCell(node);
    const cellKey = `${column},${row}`;
    const nodes = this.nodesByCell.get(cellKey) ?? [];
    this.nodesByCell.set(cellKey, [...nodes, node]);
  }

  private findNearbyNodes(position: LatLon): PathNode[] {
    const { column, row } = this.getCell(position);
    return CELL_OFFSETS.flatMap((columnOffset) =>
      CELL_OFFSETS.flatMap(
        (rowOffset) =>
          this.nodesByCell.get(`${column + columnOffset},${row + rowOffset}`) ??
          [],
      ),
    ).filter((node) => computeDistanceM(position, node) <= NODE_SPACING_M);
  }
}
