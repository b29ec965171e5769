import fc from 'fast-check';
import {
  createPathPoints,
  toPosition,
} from '../../../test/support/guidance/trailShapes';
import { buildTrail } from './buildTrail';
import { selectNearestMatch } from './Trail';

describe('Trail.findPasses', () => {
  it('finds the same nearest distance as a search of every edge', async () => {
    const coordinate = fc.integer({ min: -500, max: 500 });
    const corner = fc.tuple(coordinate, coordinate);
    await fc.assert(
      fc.asyncProperty(
        fc.array(corner, { minLength: 1 }),
        corner,
        async (corners, [eastM, northM]) => {
          const trail = await buildTrail(
            createPathPoints(corners, { spacingM: 40 }),
          );
          const position = toPosition(eastM, northM);

          const nearest = selectNearestMatch(trail.findPasses(position, 15));

          expect(nearest.distanceM).toBeCloseTo(
            trail.matchStretch(position, 0, Infinity).distanceM,
          );
        },
      ),
      { seed: 4, numRuns: 200 },
    );
  });
});
