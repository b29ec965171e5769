import type { Pole, Rope, RopePoint } from '../../src/domain/knots/KnotDiagram';
import {
  computeDistance,
  interpolatePoint,
  translatePoint,
} from '../../src/domain/knots/ropePoints';
import { sampleSpline } from '../../src/domain/knots/spline';
import { getElement } from '../../src/utils/arrays';
import {
  findContacts,
  PARTICLES_PER_WIDTH,
  resolveCollisions,
  type Contact,
  type Span,
} from './collisions';

const ITERATION_COUNT = 900;
const STEPS_PER_ITERATION = 10;
/** The anchors reach their targets after this fraction of the iterations. */
const TRAVEL_FRACTION = 0.5;
const CENTERING_RATE = 0.03;
const TENSION = 0.2;
const BENDING_STIFFNESS = 0.2;
/** Presses the knot towards the picture plane, so that it keeps facing the viewer. */
const FLATTENING = 0.0016;
/** In rope widths. */
const CONTROL_POINT_SPACING = 0.9;
const ORIGIN: RopePoint = { x: 0, y: 0, depth: 0 };

/** A control point that is held. The rope between consecutive control points is rigid if both are. */
export interface Anchor {
  pointIndex: number;
  target: RopePoint;
}

export interface AnchoredRope extends Rope {
  /** In ascending order, from the first control point to the last. */
  anchors: Anchor[];
}

interface AnchoredSpan extends Span {
  initialStart: RopePoint;
  initialEnd: RopePoint;
  targetStart: RopePoint;
  targetEnd: RopePoint;
}

function resamplePolyline(
  points: readonly RopePoint[],
  spacing: number,
): RopePoint[] {
  const lengths = points
    .slice(1)
    .map((point, index) => computeDistance(getElement(points, index), point));
  const totalLength = lengths.reduce((sum, length) => sum + length, 0);
  const intervalCount = Math.max(1, Math.round(totalLength / spacing));
  let index = 0;
  let startDistance = 0;
  return Array.from({ length: intervalCount + 1 }, (_, sampleIndex) => {
    const distance = (totalLength * sampleIndex) / intervalCount;
    while (
      index < lengths.length - 1 &&
      startDistance + getElement(lengths, index) < distance
    ) {
      startDistance += getElement(lengths, index++);
    }
    return interpolatePoint(
      getElement(points, index),
      getElement(points, index + 1),
      (distance - startDistance) / getElement(lengths, index),
    );
  });
}

function splitAtAnchors({
  points,
  width,
  anchors,
}: AnchoredRope): AnchoredSpan[] {
  const { samples, sampleIndexes } = sampleSpline(
    points,
    width / PARTICLES_PER_WIDTH,
  );
  return anchors.slice(1).map((endAnchor, index) => {
    const startAnchor = getElement(anchors, index);
    const startIndex = getElement(sampleIndexes, startAnchor.pointIndex);
    const endIndex = getElement(sampleIndexes, endAnchor.pointIndex);
    return {
      width,
      particles: samples.slice(startIndex, endIndex + 1),
      isRigid: endAnchor.pointIndex === startAnchor.pointIndex + 1,
      initialStart: getElement(samples, startIndex),
      initialEnd: getElement(samples, endIndex),
      targetStart: startAnchor.target,
      targetEnd: endAnchor.target,
    };
  });
}

function moveAnchors(span: AnchoredSpan, fraction: number): void {
  span.particles = resamplePolyline(
    [
      interpolatePoint(span.initialStart, span.targetStart, fraction),
      ...(span.isRigid ? [] : span.particles.slice(1, -1)),
      interpolatePoint(span.initialEnd, span.targetEnd, fraction),
    ],
    span.width / PARTICLES_PER_WIDTH,
  );
}

/** The vector from each point to the midpoint of its neighbours. */
function computeLaplacian(points: readonly RopePoint[]): RopePoint[] {
  return points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    return previous && next
      ? translatePoint(ORIGIN, point, interpolatePoint(previous, next, 0.5), 1)
      : ORIGIN;
  });
}

function applyForces({ particles }: Span): void {
  const curvatures = computeLaplacian(particles);
  const curvatureChanges = computeLaplacian(curvatures);
  for (let index = 1; index < particles.length - 1; index++) {
    const particle = getElement(particles, index);
    const curvature = getElement(curvatures, index);
    const change = getElement(curvatureChanges, index);
    particle.x += TENSION * curvature.x - BENDING_STIFFNESS * change.x;
    particle.y += TENSION * curvature.y - BENDING_STIFFNESS * change.y;
    particle.depth +=
      TENSION * curvature.depth -
      BENDING_STIFFNESS * change.depth -
      FLATTENING * particle.depth;
  }
}

/** Without friction a knot slides along its rope, so this holds its contacts at the origin. */
function centerKnot(
  spans: readonly Span[],
  contacts: readonly Contact[],
): void {
  const centroid = contacts.reduce(
    (sum, { first }) =>
      translatePoint(sum, ORIGIN, first.position, 1 / contacts.length),
    ORIGIN,
  );
  for (const particle of spans.flatMap((span) => span.particles.slice(1, -1))) {
    Object.assign(
      particle,
      translatePoint(particle, centroid, ORIGIN, CENTERING_RATE),
    );
  }
}

/** Omits the point beside each anchor, so that the spline rounds the corner there. */
function selectControlPoints(spans: readonly AnchoredSpan[]): RopePoint[] {
  return [
    getElement(spans, 0).targetStart,
    ...spans.flatMap(({ particles, width, isRigid, targetEnd }) => {
      const points = isRigid
        ? []
        : resamplePolyline(particles, CONTROL_POINT_SPACING * width);
      return [...points.slice(2, -2), targetEnd];
    }),
  ];
}

/**
 * Shortens the ropes between their anchors, and lets no strand pass through another
 * or through a pole. With no poles, the knot ends up at the origin.
 */
export function tightenRopes(
  ropes: readonly AnchoredRope[],
  poles: readonly Pole[],
): RopePoint[][] {
  const spansByRope = ropes.map(splitAtAnchors);
  const spans = spansByRope.flat();
  const flexibleSpans = spans.filter((span) => !span.isRigid);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (const span of spans) {
      moveAnchors(
        span,
        Math.min(iteration / (TRAVEL_FRACTION * ITERATION_COUNT), 1),
      );
    }
    const contacts = findContacts(spansByRope);
    if (poles.length === 0) {
      centerKnot(flexibleSpans, contacts);
    }
    for (let step = 0; step < STEPS_PER_ITERATION; step++) {
      flexibleSpans.forEach(applyForces);
      resolveCollisions(flexibleSpans, contacts, poles);
    }
  }
  return spansByRope.map(selectControlPoints);
}
