import { toRadians } from '../../../domain/geodesy/angles';
import type { RopePoint } from '../../../domain/knots/KnotDiagram';

/**
 * Each row is a position along the pole in rope widths, an angle around it in
 * degrees from the front, and a height above its surface in rope widths.
 */
const CLOVE_HITCH_PROFILE = [
  [-0.55, -40, 0],
  [-0.6, 0, 0],
  [-0.75, 45, 0],
  [-0.9, 90, 0],
  [-1.3, 180, 0],
  [-1.7, 270, 0],
  [-1.3, 318, 0.45],
  [0, 360, 1],
  [1.3, 402, 0.45],
  [1.7, 450, 0],
  [1.3, 540, 0],
  [0.9, 630, 0],
  [0.75, 675, 0],
  [0.6, 720, 0],
  [0.55, 750, 0.1],
] as const;

interface CloveHitchPlacement {
  /** On the pole's axis. */
  center: RopePoint;
  poleRadius: number;
  ropeWidth: number;
  /** The direction along the pole in which the hitch advances, clockwise from +x. */
  axisDeg: number;
  /** The direction in which the rope crosses the front of the pole. */
  wrapDeg: number;
  /** Above 1, spreads the turns apart. */
  pitchRatio?: number;
}

export function traceCloveHitch({
  center,
  poleRadius,
  ropeWidth,
  axisDeg,
  wrapDeg,
  pitchRatio = 1,
}: CloveHitchPlacement): RopePoint[] {
  const axisRad = toRadians(axisDeg);
  const wrapRad = toRadians(wrapDeg);
  return CLOVE_HITCH_PROFILE.map(([position, angleDeg, height]) => {
    const radius = poleRadius + (0.5 + height) * ropeWidth;
    const along = position * ropeWidth * pitchRatio;
    const across = radius * Math.sin(toRadians(angleDeg));
    return {
      x: center.x + along * Math.cos(axisRad) + across * Math.cos(wrapRad),
      y: center.y + along * Math.sin(axisRad) + across * Math.sin(wrapRad),
      depth: center.depth + radius * Math.cos(toRadians(angleDeg)),
    };
  });
}
