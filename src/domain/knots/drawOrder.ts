import type { Pole, RopePoint } from './KnotDiagram';

export const SAMPLES_PER_WIDTH = 4;
/** The next three are in rope widths. */
const SAME_STRAND_DISTANCE = 1.2;
const SHADOW_DISTANCE = 0.72;
/** Strands that differ less in depth lie side by side. */
const MIN_DEPTH_GAP = 0.35;
const GRID_ROW_STRIDE = 1024;
const NEIGHBOR_KEY_OFFSETS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * GRID_ROW_STRIDE + column),
);

export interface SampledRope {
  samples: readonly RopePoint[];
  width: number;
}

export interface SamplePlacement {
  layer: number;
  /** Another strand lies over it or close above it. */
  isShadowed: boolean;
}

/** Layers are painted in ascending order. */
export interface DrawOrder {
  /** One entry for each sample of each rope. */
  ropePlacements: SamplePlacement[][];
  poleLayers: number[];
}

interface SampleNode extends RopePoint, SamplePlacement {
  rope: SampledRope;
  index: number;
}

interface PoleNode {
  pole: Pole;
  depth: number;
  layer: number;
}

/** True for neighbouring samples, and along a strand that runs straight towards the viewer. */
function isSameStrand(upper: SampleNode, lower: SampleNode): boolean {
  const { width } = upper.rope;
  const length =
    (Math.abs(upper.index - lower.index) * width) / SAMPLES_PER_WIDTH;
  return (
    upper.rope === lower.rope &&
    length < upper.depth - lower.depth + SAME_STRAND_DISTANCE * width
  );
}

/** Raises `upper` above each of `neighbors` that it hides, and shadows those. */
function stackAbove(upper: SampleNode, neighbors: readonly SampleNode[]): void {
  const { x, y, depth, rope } = upper;
  // From the top, so that the lower layers need no distance test.
  for (const lower of neighbors.toReversed()) {
    if (lower.isShadowed && lower.layer < upper.layer) {
      continue;
    }
    const width = (rope.width + lower.rope.width) / 2;
    const distance = Math.hypot(x - lower.x, y - lower.y);
    if (
      distance < width &&
      depth - lower.depth > MIN_DEPTH_GAP * width &&
      !isSameStrand(upper, lower)
    ) {
      upper.layer = Math.max(upper.layer, lower.layer + 1);
      lower.isShadowed ||= distance < SHADOW_DISTANCE * width;
    }
  }
}

/** A spatial hash, so that a sample is compared only with those near it. */
class SampleGrid {
  private readonly cells = new Map<number, SampleNode[]>();

  constructor(private readonly cellSize: number) {}

  /** Samples must arrive in ascending order of depth. */
  stackSample(sample: SampleNode): void {
    const key =
      Math.floor(sample.y / this.cellSize) * GRID_ROW_STRIDE +
      Math.floor(sample.x / this.cellSize);
    for (const keyOffset of NEIGHBOR_KEY_OFFSETS) {
      const neighbors = this.cells.get(key + keyOffset);
      if (neighbors) {
        stackAbove(sample, neighbors);
      }
    }
    const cell = this.cells.get(key) ?? [];
    cell.push(sample);
    this.cells.set(key, cell);
  }
}

/** Puts each sample on the lowest layer above all that it covers. A pole has a layer of its own. */
export function computeDrawOrder(
  ropes: readonly SampledRope[],
  poles: readonly Pole[],
): DrawOrder {
  const nodesByRope = ropes.map((rope) =>
    rope.samples.map(({ x, y, depth }, index): SampleNode => ({
      x,
      y,
      depth,
      rope,
      index,
      layer: 0,
      isShadowed: false,
    })),
  );
  const poleNodes = poles.map((pole): PoleNode => ({
    pole,
    depth: (pole.start.depth + pole.end.depth) / 2,
    layer: 0,
  }));
  const nodes = [...poleNodes, ...nodesByRope.flat()].sort(
    (first, second) => first.depth - second.depth,
  );
  const grid = new SampleGrid(Math.max(...ropes.map((rope) => rope.width)));
  let topLayer = -1;
  let poleLayer = -1;

  for (const node of nodes) {
    if ('pole' in node) {
      poleLayer = topLayer + 1;
      node.layer = poleLayer;
    } else {
      node.layer = poleLayer + 1;
      grid.stackSample(node);
    }
    topLayer = Math.max(topLayer, node.layer);
  }
  return {
    ropePlacements: nodesByRope,
    poleLayers: poleNodes.map((node) => node.layer),
  };
}
