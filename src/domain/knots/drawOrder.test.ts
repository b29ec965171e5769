import { sampleRope } from '../../../test/support/knots/analyzeCrossings';
import { computeDrawOrder } from './drawOrder';
import { parsePoints } from './ropePoints';

const WIDTH = 4;
const MIDDLE_INDEX = 20;

function createSampledRope(path) {
  return {
    width: WIDTH,
    samples: sampleRope({ points: parsePoints(path), width: WIDTH }),
  };
}

it('raises the nearer rope at a crossing and shadows the other', () => {
  const ropes = ['-20,0,4 20,0,4', '0,-20 0,20'].map(createSampledRope);

  const { ropePlacements } = computeDrawOrder(ropes, []);

  expect(
    ropePlacements.map((placements) => placements[MIDDLE_INDEX]),
  ).toMatchObject([
    { layer: 1, isShadowed: false },
    { layer: 0, isShadowed: true },
  ]);
});

it('keeps ropes that lie side by side on one layer', () => {
  const ropes = ['-20,0 20,0', '-20,4,1 20,4,1'].map(createSampledRope);

  const { ropePlacements } = computeDrawOrder(ropes, []);

  expect(new Set(ropePlacements.flat().map(({ layer }) => layer))).toEqual(
    new Set([0]),
  );
});

it('puts a pole between the strands behind it and in front of it', () => {
  const ropes = ['-20,0,-10 20,0,-10', '-20,20,10 20,20,10'].map(
    createSampledRope,
  );
  const [start, end] = parsePoints('0,-50 0,50');

  const {
    ropePlacements: [behind, inFront],
    poleLayers,
  } = computeDrawOrder(ropes, [{ start, end, radius: 8 }]);

  expect([
    behind[MIDDLE_INDEX].layer,
    poleLayers[0],
    inFront[MIDDLE_INDEX].layer,
  ]).toEqual([0, 1, 2]);
});
