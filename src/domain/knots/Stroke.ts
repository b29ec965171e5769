import { getElement } from '../../utils/arrays';
import type { RopePoint } from './KnotDiagram';
import { computeDirection } from './ropePoints';
import type { PathSource } from './tracePath';

/** Path data is in integers, which Hermes formats faster than fractions. */
export const PATH_SCALE = 20;

export type Material =
  | 'rope'
  | 'activeRope'
  | 'secondaryRope'
  | 'activeSecondaryRope'
  | 'wood'
  | 'marker';
export type Shade = 'outline' | 'dark' | 'base' | 'light';

/** One stroked SVG path. Its coordinates and width are multiplied by `PATH_SCALE`. */
export interface Stroke {
  path: string;
  width: number;
  material: Material;
  shade: Shade;
  isRounded?: boolean;
  opacity?: number;
  /** Present when the step's animation reveals the stroke. */
  source?: PathSource;
}

export function formatVertex(x: number, y: number): string {
  return `${Math.round(x * PATH_SCALE)} ${Math.round(y * PATH_SCALE)}`;
}

export function formatPolyline(
  points: readonly { x: number; y: number }[],
): string {
  return `M${points.map(({ x, y }) => formatVertex(x, y)).join('L')}`;
}

/** Returns a formatter of vertices that are relative to `points[index]` and its direction. */
export function createLocalFormatter(
  points: readonly RopePoint[],
  index: number,
  unit: number,
): (along: number, across: number) => string {
  const { x, y } = getElement(points, index);
  const direction = computeDirection(points, index);
  return (along, across) =>
    formatVertex(
      x + (along * direction.x - across * direction.y) * unit,
      y + (along * direction.y + across * direction.x) * unit,
    );
}
