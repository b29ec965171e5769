import { createAttitude } from '../compass/attitude';
import { toWorldVector } from './skyDirection';
import { buildGroundPath } from './skyPaths';
import {
  computeEdgeArrow,
  createSkyCamera,
  projectVector,
} from './skyProjection';

/** 300 × 400 px and 90° from top to bottom, so the focal length is 200 px. */
function createCamera(azimuthDeg, altitudeDeg, rollDeg = 0) {
  const attitude = createAttitude({
    headingDeg: azimuthDeg,
    pitchDeg: 90 + altitudeDeg,
    rollDeg,
  });
  return createSkyCamera(attitude, { width: 300, height: 400 }, 90);
}

function createVector(azimuthDeg, altitudeDeg) {
  return toWorldVector({ azimuthDeg, altitudeDeg });
}

/** The signed distance from the line through the first two vertices of an SVG path. */
function measureDistanceToFirstEdgePx(path, { x, y }) {
  const [x1, y1, x2, y2] = path.match(/-?[\d.]+/g).map(Number);
  return (
    ((x2 - x1) * (y - y1) - (y2 - y1) * (x - x1)) / Math.hypot(x2 - x1, y2 - y1)
  );
}

describe('projectVector', () => {
  it.each([
    ['on the axis', 350, 0, 150, 200],
    ['45° to the right, across north', 35, 0, 350, 200],
    ['45° up', 350, 45, 150, 0],
  ])('projects a direction %s', (_name, azimuthDeg, altitudeDeg, x, y) => {
    const point = projectVector(
      createCamera(350, 0),
      createVector(azimuthDeg, altitudeDeg),
    );

    expect(point).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });

  it('moves the zenith to the left when the right edge is lowered', () => {
    const point = projectVector(createCamera(0, 0, 90), createVector(0, 45));

    expect(point).toEqual({ x: expect.closeTo(-50), y: expect.closeTo(200) });
  });

  it('does not mirror a direction behind the camera into the view', () => {
    expect(projectVector(createCamera(0, 0), createVector(180, 0))).toBeNull();
  });
});

describe('computeEdgeArrow', () => {
  const POLE = createVector(0, 40);

  it('is null while the target is in view', () => {
    expect(computeEdgeArrow(createCamera(10, 30), POLE, 20)).toBeNull();
  });

  it.each([
    ['up from the ground', 0, -30, -1, 1],
    ['up from a flat phone', 170, -90, -50, 50],
    ['right from the west', 270, 40, 60, 90],
    ['left from the east', 90, 40, -90, -60],
    ['sideways, not overhead, from the south', 185, 40, 60, 90],
  ])(
    'points %s',
    (_name, azimuthDeg, altitudeDeg, minAngleDeg, maxAngleDeg) => {
      const { angleDeg } = computeEdgeArrow(
        createCamera(azimuthDeg, altitudeDeg),
        POLE,
        20,
      );

      expect(angleDeg).toBeGreaterThan(minAngleDeg);
      expect(angleDeg).toBeLessThan(maxAngleDeg);
    },
  );

  it('keeps an inset of 20 px from the edge of a 300 px view', () => {
    expect(computeEdgeArrow(createCamera(270, 40), POLE, 20).x).toBeCloseTo(
      280,
    );
  });
});

describe('buildGroundPath', () => {
  it.each([
    [20, 0],
    [-15, 30],
    [25, -140],
  ])(
    'starts along the horizon at altitude %d° and roll %d°',
    (altitudeDeg, rollDeg) => {
      const camera = createCamera(70, altitudeDeg, rollDeg);
      const horizonPoint = projectVector(camera, createVector(95, 0));

      const path = buildGroundPath(camera);

      expect(measureDistanceToFirstEdgePx(path, horizonPoint)).toBeCloseTo(
        0,
        0,
      );
    },
  );
});
