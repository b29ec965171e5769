import { solveJoint, transformPoint } from './geometry';

function matchPoint(x, y) {
  return [expect.closeTo(x), expect.closeTo(y)];
}

describe('solveJoint', () => {
  it.each([
    [1, 4],
    [-1, -4],
  ])('keeps both bone lengths with bendSign %d', (bendSign, expectedY) => {
    expect(solveJoint([0, 0], [6, 0], 5, bendSign)).toEqual(
      matchPoint(3, expectedY),
    );
  });

  it('straightens the limb when the end is out of reach', () => {
    expect(solveJoint([0, 0], [20, 0], 5, 1)).toEqual(matchPoint(10, 0));
  });
});

describe('transformPoint', () => {
  it('scales, then rotates, then translates', () => {
    const transform = { at: [10, 20], angleDeg: 90, scale: [-2, 3] };

    expect(transformPoint(transform, [1, 1])).toEqual(matchPoint(7, 18));
  });
});
