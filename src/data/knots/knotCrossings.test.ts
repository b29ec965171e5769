import {
  listMutualMoves,
  listPoleMoves,
  repeatMoves,
  listTyingMoves,
  sampleRope,
} from '../../../test/support/knots/analyzeCrossings';
import { computeKnotDeterminant } from '../../../test/support/knots/computeKnotDeterminant';
import { findCrossings } from '../../../test/support/knots/crossings';
import { KNOT_STEPS } from './knotSteps';

const LOOSE_STEP_INDEX = -2;
const FINISHED_STEP_INDEX = -1;
const DIAGRAM_STEPS = [
  ['loose', LOOSE_STEP_INDEX],
  ['finished', FINISHED_STEP_INDEX],
];

function sampleRopes(knotId, stepIndex) {
  return KNOT_STEPS[knotId].at(stepIndex).diagram.ropes.map(sampleRope);
}

/** Omits the crossings of strands that have a pole between them. */
function findTouchingCrossings(rope) {
  return findCrossings([sampleRope(rope)]).filter(
    ({ over, under }) => over.depth - under.depth < 1.5 * rope.width,
  );
}

describe.each(DIAGRAM_STEPS)(
  'knot determinant of the %s diagram',
  (_, stepIndex) => {
    it.each([
      ['overhand', 'the trefoil', 3],
      ['figureEight', 'the knot 4₁', 5],
      ['bowline', 'the knot 6₃', 13],
      ['timberHitch', 'the twist knot 7₂', 11],
      ['roundTurn', 'two trefoils', 9],
      ['alpineButterfly', 'the unknot, as it uses neither end', 1],
      ['figureEightLoop', 'the unknot, as it uses neither end', 1],
    ])('%s closes into %s', (knotId, _name, expected) => {
      expect(computeKnotDeterminant(sampleRopes(knotId, stepIndex))).toBe(
        expected,
      );
    });

    it('figureEightLoop has a figure-eight in each leg', () => {
      const [samples] = sampleRopes('figureEightLoop', stepIndex);
      const maxX = Math.max(...samples.map(({ x }) => x));
      const foldIndex = samples.findIndex(({ x }) => x === maxX);

      const legs = [samples.slice(0, foldIndex), samples.slice(foldIndex)];

      expect(legs.map((leg) => computeKnotDeterminant([leg]))).toEqual([5, 5]);
    });

    it('doubleFishermans has a double overhand in each rope', () => {
      const ropes = sampleRopes('doubleFishermans', stepIndex);

      expect(ropes.map((rope) => computeKnotDeterminant([rope]))).toEqual([
        5, 5,
      ]);
    });

    it('sheetBend closes into the same knot as a bowline', () => {
      const [thin, thick] = sampleRopes('sheetBend', stepIndex);
      const extendedThick = [...thick, { ...thick.at(-1), x: -200 }];

      expect(computeKnotDeterminant([thin, extendedThick])).toBe(13);
    });

    it('reef closes into two trefoils', () => {
      const [first, second] = sampleRopes('reef', stepIndex);

      expect(computeKnotDeterminant([first, second.reverse()])).toBe(9);
    });
  },
);

it.each(['tautLine', 'truckersHitch'])(
  '%s has the same determinant loose and finished',
  (knotId) => {
    const expected = computeKnotDeterminant(
      sampleRopes(knotId, LOOSE_STEP_INDEX),
    );

    expect(
      computeKnotDeterminant(sampleRopes(knotId, FINISHED_STEP_INDEX)),
    ).toBe(expected);
  },
);

describe('over-under sequence', () => {
  // Over the standing part, behind it, and out over the hitch's own strand.
  const HALF_HITCH = 'over under over';
  // Over the standing part, then into the loop from behind.
  const OVERHAND = 'over under over';

  it.each([
    ['overhand', { knot: OVERHAND }],
    [
      'figureEight',
      {
        loop: 'over',
        behindStandingPart: 'under',
        downThroughLoop: 'over under',
      },
    ],
    [
      'bowline',
      {
        smallLoop: 'over',
        upThroughLoop: 'under over',
        aroundStandingPart: 'under over',
        downThroughLoop: 'over under',
      },
    ],
    // A granny's second half knot is "under over under".
    [
      'reef',
      { firstHalfKnot: 'over under over', secondHalfKnot: 'over under over' },
    ],
    [
      'sheetBend',
      {
        upThroughBight: 'under over',
        behindBothLegs: 'under under',
        tuckUnderItself: 'over under over',
      },
    ],
    ['roundTurn', { hitches: repeatMoves(2, HALF_HITCH) }],
    [
      'timberHitch',
      { aroundStandingPart: 'over under', tucks: repeatMoves(3, 'under over') },
    ],
    [
      'tautLine',
      {
        turnsInsideLoop: repeatMoves(2, 'over under'),
        outOfLoop: 'over',
        hitchOutside: HALF_HITCH,
      },
    ],
    [
      'truckersHitch',
      {
        slipKnot: OVERHAND,
        bightReturns: 'over under',
        throughEye: 'under over',
        hitches: repeatMoves(2, HALF_HITCH),
      },
    ],
    [
      'alpineButterfly',
      {
        firstWingAroundItsStandingPart: 'over under',
        outOfOpening: 'over',
        backIntoOpeningAndBehind: 'over under',
        secondWingBehindLoopAndAcrossUpperTwist: 'under over under',
        sideOfOpeningAndLowerTwist: 'over under',
        standingPartThroughSecondWing: 'over under',
      },
    ],
  ])('%s follows its tying method', (knotId, moves) => {
    const crossings = findCrossings(sampleRopes(knotId, LOOSE_STEP_INDEX));

    expect(listTyingMoves(crossings)).toBe(Object.values(moves).join(' '));
  });

  describe.each(DIAGRAM_STEPS)('of the %s diagram', (_, stepIndex) => {
    it('sheetBend has both short ends on the same side', () => {
      const [thin, thick] = sampleRopes('sheetBend', stepIndex);

      expect(Math.sign(thin.at(-1).y - thin[0].y)).toBe(
        Math.sign(thick.at(-1).y - thick[0].y),
      );
    });

    it('doubleFishermans wraps twice around the other rope', () => {
      const moves = listMutualMoves(sampleRopes('doubleFishermans', stepIndex));

      const throughOtherKnot = 'under over under over under';
      expect(moves).toBe(
        `${throughOtherKnot} ${repeatMoves(2, 'over under')} over`,
      );
    });

    // A cow hitch reverses its second turn.
    it('cloveHitch makes two turns in one direction', () => {
      expect(listPoleMoves('cloveHitch', stepIndex)).toBe(
        'over:A under:A over:A under:A over:A',
      );
    });

    it('cloveHitch crosses its first turn and tucks under the crossing strand', () => {
      const [rope] = KNOT_STEPS.cloveHitch.at(stepIndex).diagram.ropes;

      expect(listTyingMoves(findTouchingCrossings(rope))).toBe('over under');
    });

    it('prusik makes three turns, then three in the opposite direction', () => {
      const moves = listMutualMoves(sampleRopes('prusik', stepIndex));

      expect(moves).toBe(
        `${repeatMoves(3, 'over under')} ${repeatMoves(3, 'under over')}`,
      );
    });
  });

  it('prusik passes both legs under its bridge', () => {
    const [cord] = sampleRopes('prusik', LOOSE_STEP_INDEX);

    // The ends overlap to close the loop.
    const crossings = findCrossings([cord.slice(4, -4)]);

    expect(listTyingMoves(crossings)).toBe('over under');
  });
});
