import { KNOT_STEPS } from '../../../src/data/knots/knotSteps';
import { SAMPLES_PER_WIDTH } from '../../../src/domain/knots/drawOrder';
import { sampleSpline } from '../../../src/domain/knots/spline';
import { findCrossings } from './crossings';

export function sampleRope({ points, width }) {
  return sampleSpline(points, width / SAMPLES_PER_WIDTH).samples;
}

/** The passes of line 0 through `crossings`, from its first vertex to its last. */
function listPasses(crossings) {
  return crossings
    .flatMap(({ over, under }) => [
      { ...over, side: 'over', otherPass: under },
      { ...under, side: 'under', otherPass: over },
    ])
    .filter((pass) => pass.lineIndex === 0)
    .sort((first, second) => first.fractionalIndex - second.fractionalIndex);
}

/** What the end of line 0 does at each strand that is already there, as a tying instruction says it. */
export function listTyingMoves(crossings) {
  return listPasses(crossings)
    .filter(
      ({ fractionalIndex, otherPass }) =>
        otherPass.lineIndex !== 0 ||
        otherPass.fractionalIndex < fractionalIndex,
    )
    .map((pass) => pass.side)
    .join(' ');
}

export function repeatMoves(count, moves) {
  return Array(count).fill(moves).join(' ');
}

/** Each pass across a pole's axis, such as `over:A`. The poles are A, B and C. */
export function listPoleMoves(knotId, stepIndex) {
  const { ropes, poles } = KNOT_STEPS[knotId].at(stepIndex).diagram;
  const axes = poles.map(({ start, end }) => [start, end]);
  return listPasses(findCrossings([sampleRope(ropes[0]), ...axes]))
    .filter(({ otherPass }) => otherPass.lineIndex > 0)
    .map(({ side, otherPass }) => `${side}:${'ABC'[otherPass.lineIndex - 1]}`)
    .join(' ');
}

/** The passes of `lines[0]` across `lines[1]`. */
export function listMutualMoves(lines) {
  return listPasses(findCrossings(lines))
    .filter(({ otherPass }) => otherPass.lineIndex === 1)
    .map(({ side }) => side)
    .join(' ');
}
