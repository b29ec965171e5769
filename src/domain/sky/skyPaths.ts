import { clamp } from '../../utils/numbers';
import type { PlanePoint } from '../track/planeProjection';
import {
  projectVector,
  projectVisibleVector,
  type SkyCamera,
} from './skyProjection';
import type { SceneLine, SceneStar } from './skyScene';

const ZERO_MAGNITUDE_RADIUS_PX = 3;
const RADIUS_PX_PER_MAGNITUDE = 0.55;

function formatPoint({ x, y }: PlanePoint): string {
  'worklet';
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** SVG path data with one disc for each visible star, sized by its brightness. */
export function buildStarPath(
  camera: SkyCamera,
  stars: readonly SceneStar[],
  scale: number,
): string {
  'worklet';
  let path = '';
  for (const star of stars) {
    const center = projectVisibleVector(camera, star);
    if (center !== null) {
      const radiusPx =
        scale *
        (ZERO_MAGNITUDE_RADIUS_PX - RADIUS_PX_PER_MAGNITUDE * star.magnitude);
      const left = formatPoint({ x: center.x - radiusPx, y: center.y });
      const right = formatPoint({ x: center.x + radiusPx, y: center.y });
      // SVG enlarges an arc's radius until it spans its end points.
      path += `M${left}A1 1 0 0 0 ${right}A1 1 0 0 0 ${left}`;
    }
  }
  return path;
}

export function buildLinePath(
  camera: SkyCamera,
  lines: readonly SceneLine[],
): string {
  'worklet';
  let path = '';
  for (const line of lines) {
    const from = projectVector(camera, line.from);
    const to = projectVector(camera, line.to);
    if (from !== null && to !== null) {
      path += `M${formatPoint(from)}L${formatPoint(to)}`;
    }
  }
  return path;
}

/** The horizon's clockwise rotation, and its distance below the centre of the view. */
export function locateHorizon(camera: SkyCamera): {
  rollRad: number;
  dropPx: number;
} {
  'worklet';
  const { width, height, right, up, backward, focalLengthPx } = camera;
  const extentPx = width + height;
  const altitudeRad = Math.atan2(-backward.z, Math.hypot(right.z, up.z));
  return {
    rollRad: Math.atan2(right.z, up.z),
    dropPx: clamp(focalLengthPx * Math.tan(altitudeRad), -extentPx, extentPx),
  };
}

/** A rectangle that covers the ground. Its first side is the horizon, and the others are outside the view. */
export function buildGroundPath(camera: SkyCamera): string {
  'worklet';
  const { width, height } = camera;
  const extentPx = width + height;
  const { rollRad, dropPx } = locateHorizon(camera);
  const formatCorner = (acrossPx: number, downPx: number) =>
    formatPoint({
      x: width / 2 + acrossPx * Math.cos(rollRad) - downPx * Math.sin(rollRad),
      y: height / 2 + acrossPx * Math.sin(rollRad) + downPx * Math.cos(rollRad),
    });
  const corners = [
    formatCorner(-extentPx, dropPx),
    formatCorner(extentPx, dropPx),
    formatCorner(extentPx, extentPx),
    formatCorner(-extentPx, extentPx),
  ];
  return `M${corners.join('L')}Z`;
}
