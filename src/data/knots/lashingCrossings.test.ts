import {
  listMutualMoves,
  listPoleMoves,
  repeatMoves,
  sampleRope,
} from '../../../test/support/knots/analyzeCrossings';
import { KNOT_STEPS } from './knotSteps';

const LAST_TYING_STEP_INDEX = -2;

/** A turn across the point where two poles cross may meet either axis first. */
function sortSimultaneousMoves(moves) {
  return moves.replace(/(over|under):B \1:A/g, '$1:A $1:B');
}

describe('lashings', () => {
  function listCloveHitchMoves(pole) {
    return `${repeatMoves(2, `over:${pole} under:${pole}`)} over:${pole}`;
  }

  it.each([
    [
      'squareLashing',
      {
        start: listCloveHitchMoves('A'),
        wraps: repeatMoves(3, 'over:B under:A over:B under:A'),
        fraps: repeatMoves(2, 'under:B over:A under:B over:A'),
        finish: listCloveHitchMoves('B'),
      },
    ],
    [
      'diagonalLashing',
      {
        timberHitchTail: 'over:A over:B',
        timberHitchTurn: 'over:B over:A under:A under:B',
        firstWraps: repeatMoves(3, 'under:A under:B over:B over:A'),
        changeOfDirection: 'under:A',
        secondWraps: repeatMoves(3, 'over:A over:B under:B under:A'),
        fraps: repeatMoves(2, 'under:B over:A under:B over:A'),
        finish: listCloveHitchMoves('B'),
      },
    ],
    [
      'shearLashing',
      {
        start: listCloveHitchMoves('A'),
        wraps: repeatMoves(6, 'over:B under:B under:A over:A'),
        intoGap: 'over:B under:B',
        finish: listCloveHitchMoves('B'),
      },
    ],
    [
      'tripodLashing',
      {
        start: listCloveHitchMoves('A'),
        weave: repeatMoves(5, 'under:B over:C under:C over:B under:A over:A'),
        toSecondGap: 'under:B',
        finish: listCloveHitchMoves('C'),
      },
    ],
  ])('%s passes the poles as its tying method says', (knotId, moves) => {
    expect(
      sortSimultaneousMoves(listPoleMoves(knotId, LAST_TYING_STEP_INDEX)),
    ).toBe(sortSimultaneousMoves(Object.values(moves).join(' ')));
  });

  it.each([
    ['shearLashing', 2, 2],
    ['tripodLashing', 3, 4],
  ])(
    '%s encloses its wraps in step index %i with %i frapping turns',
    (knotId, stepIndex, turnCount) => {
      const [rope] = KNOT_STEPS[knotId][stepIndex].diagram.ropes;
      const fraps = sampleRope({
        ...rope,
        points: rope.points.slice(rope.activeRange.startIndex),
      });
      const lineThroughWraps = [
        { x: -50, y: 0.5, depth: 0 },
        { x: 50, y: 0.5, depth: 0 },
      ];

      const moves = listMutualMoves([fraps, lineThroughWraps]);

      expect(moves).toBe(repeatMoves(turnCount, 'over under'));
    },
  );
});
