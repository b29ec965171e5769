import { createLineFeatures } from './features';

function getLongitudes(parts) {
  const features = createLineFeatures(
    parts.map((part) => part.map((lon) => ({ lat: 5, lon }))),
  );
  return features.map(({ geometry }) =>
    geometry.coordinates.map(([lon]) => lon),
  );
}

describe('createLineFeatures', () => {
  it('joins parts that share an end', () => {
    expect(
      getLongitudes([
        [1, 2],
        [2, 3],
      ]),
    ).toEqual([[1, 2, 3]]);
  });

  it('leaves the gap between two segments', () => {
    expect(
      getLongitudes([
        [1, 2],
        [3, 4],
      ]),
    ).toEqual([
      [1, 2],
      [3, 4],
    ]);
  });

  it('omits parts that GeoJSON does not allow as a line', () => {
    expect(getLongitudes([[], [1], [2, 3]])).toEqual([[2, 3]]);
  });

  it('continues past 180° instead of spanning the world', () => {
    expect(getLongitudes([[179, -179, -178]])).toEqual([[179, 181, 182]]);
  });
});
