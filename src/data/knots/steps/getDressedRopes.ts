import type { KnotDiagram } from '../../../domain/knots/KnotDiagram';
import { parsePoints } from '../../../domain/knots/ropePoints';
import { DRESSED_KNOTS } from './dressedKnots.generated';

/** The ropes of a knot's last loose picture, pulled tight by `scripts/generateDressedKnots.ts`. */
export function getDressedRopes(
  knotId: keyof typeof DRESSED_KNOTS,
): KnotDiagram['ropes'] {
  return DRESSED_KNOTS[knotId].map((rope) => ({
    ...rope,
    points: parsePoints(rope.points),
  }));
}
