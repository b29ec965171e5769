import { getElement } from '../../utils/arrays';
import { computeDrawOrder, SAMPLES_PER_WIDTH } from './drawOrder';
import type { KnotDiagram, Pole, Rope, RopePoint } from './KnotDiagram';
import { createPoleStrokes } from './poleStrokes';
import { findNearestAxisPoint } from './ropePoints';
import { createRopeStrokes } from './ropeStrokes';
import { sampleSpline, type SampledSpline } from './spline';
import {
  createLocalFormatter,
  formatPolyline,
  formatVertex,
  PATH_SCALE,
  type Stroke,
} from './Stroke';
import { tracePath, type PathSource } from './tracePath';

/** As a fraction of the viewport. */
const ARROW_WIDTH_RATIO = 0.014;
const LABEL_SIZE_RATIO = 0.044;
const SAMPLES_PER_DASH = 3;

/** Lengths and positions are in the units of `viewBox`. */
export interface KnotDrawing {
  viewBox: string;
  centerX: number;
  /** In paint order. */
  strokes: Stroke[];
  labels: KnotDiagram['labels'];
  labelSize: number;
  /** How far the working end or bight travels, as a multiple of the viewport size. */
  travelRatio: number;
}

type SplinedRope = Rope & SampledSpline;

/** The shaft and the head. Both advance with the step's animation. */
function createArrowStrokes(
  points: readonly RopePoint[],
  width: number,
): Stroke[] {
  const { samples } = sampleSpline(points, width / SAMPLES_PER_WIDTH);
  const range = { startIndex: 0, endIndex: samples.length - 1 };
  const extent = {
    ranges: [range],
    revealRange: range,
    overlapCount: 0,
    isBight: false,
  };
  const heads = samples.map((_, index) => {
    const format = createLocalFormatter(samples, index, width);
    return `M${format(-2.2, -2)}L${format(0, 0)}L${format(-2.2, 2)}`;
  });
  const sources: PathSource[] = [
    {
      ...extent,
      shape: 'line',
      fragments: samples.map(({ x, y }) => formatVertex(x, y)),
    },
    { ...extent, shape: 'marks', fragments: heads, tipSampleCount: 0 },
  ];
  return sources.map((source) => ({
    source,
    path: tracePath(source, 1),
    width: width * PATH_SCALE,
    material: 'marker',
    shade: 'base',
    isRounded: true,
  }));
}

function getActiveSamples({
  activeRange,
  samples,
  sampleIndexes,
}: SplinedRope): RopePoint[] {
  return activeRange
    ? samples.slice(
        sampleIndexes[activeRange.startIndex],
        sampleIndexes[activeRange.endIndex],
      )
    : [];
}

/** Dashes on `pole` where the moving part of `rope` passes behind it. */
function createHiddenRopeStrokes(rope: SplinedRope, pole: Pole): Stroke[] {
  const samples = getActiveSamples(rope);
  let path = '';
  for (let index = 0; index < samples.length - 1; index += SAMPLES_PER_DASH) {
    const sample = getElement(samples, index);
    const axisPoint = findNearestAxisPoint(pole, sample);
    if (
      sample.depth < axisPoint.depth &&
      Math.hypot(sample.x - axisPoint.x, sample.y - axisPoint.y) < pole.radius
    ) {
      path += formatPolyline(samples.slice(index, index + 2));
    }
  }
  const width = 0.2 * rope.width * PATH_SCALE;
  return path
    ? [{ path, width, material: 'activeRope', shade: 'light', isRounded: true }]
    : [];
}

export function createKnotDrawing({
  viewport,
  poles,
  arrows,
  labels,
  ...diagram
}: KnotDiagram): KnotDrawing {
  const { centerX, centerY, size } = viewport;
  const ropes = diagram.ropes.map((rope) => ({
    ...rope,
    ...sampleSpline(rope.points, rope.width / SAMPLES_PER_WIDTH),
  }));
  const { ropePlacements, poleLayers } = computeDrawOrder(ropes, poles);
  const poleStrokes = poles.flatMap((pole, index) =>
    [
      ...createPoleStrokes(pole),
      ...ropes.flatMap((rope) => createHiddenRopeStrokes(rope, pole)),
    ].map((stroke) => ({
      ...stroke,
      layer: getElement(poleLayers, index),
    })),
  );
  const ropeStrokes = ropes.flatMap((rope, index) =>
    createRopeStrokes(rope, getElement(ropePlacements, index)),
  );
  const travelLengths = ropes.map(
    (rope) =>
      (getActiveSamples(rope).length * rope.width) /
      SAMPLES_PER_WIDTH /
      (rope.isBight ? 2 : 1),
  );
  return {
    viewBox: `${formatVertex(centerX - size / 2, centerY - size / 2)} ${formatVertex(size, size)}`,
    centerX: centerX * PATH_SCALE,
    strokes: [
      ...[...poleStrokes, ...ropeStrokes].sort(
        (first, second) => first.layer - second.layer,
      ),
      ...arrows.flatMap((points) =>
        createArrowStrokes(points, ARROW_WIDTH_RATIO * size),
      ),
    ],
    labels: labels.map(({ text, x, y }) => ({
      text,
      x: x * PATH_SCALE,
      y: y * PATH_SCALE,
    })),
    labelSize: LABEL_SIZE_RATIO * size * PATH_SCALE,
    travelRatio: Math.max(0, ...travelLengths) / size,
  };
}
