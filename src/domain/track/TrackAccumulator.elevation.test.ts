import { createGaussianGenerator } from '../../../test/support/track/createGaussianGenerator';
import { recordTrack } from '../../../test/support/track/recordTrack';
import {
  createStraightRoute,
  EIGHT_HOUR_REST,
} from '../../../test/support/track/simulatedRoutes';
import {
  simulateFixes,
  START_ALTITUDE_M,
} from '../../../test/support/track/simulateFixes';

const FLAT_WALK = simulateFixes(createStraightRoute(1000)).fixes;

/** The apparent climb when pressure falls 2 hPa an hour. */
const DRIFT_M_PER_HOUR = 17;
const FIXES_PER_HOUR = 3600;

describe('elevation', () => {
  it('counts a gradual barometric climb of 30 m and descent of 20 m', () => {
    const track = recordTrack(
      FLAT_WALK,
      (index) => -0.05 * Math.abs(index - 600),
    );

    expect(Math.abs(track.gainM - 30)).toBeLessThan(1);
    expect(Math.abs(track.lossM - 20)).toBeLessThan(1);
  });

  it('ignores barometric oscillations under 3 m', () => {
    const track = recordTrack(FLAT_WALK, (index) => 1.4 * Math.sin(index / 20));

    expect(track).toMatchObject({ gainM: 0, lossM: 0 });
  });

  it('adds nothing when the barometer is available intermittently', () => {
    const track = recordTrack(FLAT_WALK, (index) =>
      index % 400 < 200 ? null : START_ALTITUDE_M + 150,
    );

    expect(track).toMatchObject({ gainM: 0, lossM: 0 });
  });

  it('calibrates the elevation of points against GPS', () => {
    const { points } = recordTrack(FLAT_WALK, () => START_ALTITUDE_M + 150);

    expect(new Set(points.map(({ altM }) => altM))).toEqual(
      new Set([START_ALTITUDE_M]),
    );
  });

  it.each([null, NaN])(
    'gives points no elevation when altitudes are %s',
    (altM) => {
      const fixes = FLAT_WALK.map((fix) => ({ ...fix, altM }));

      const { points } = recordTrack(fixes, () => altM);

      expect(new Set(points.map((point) => point.altM))).toEqual(
        new Set([null]),
      );
    },
  );

  it('counts a vertical 200 m barometric climb within 10 %', () => {
    const { fixes } = simulateFixes(createStraightRoute(1000, 0));

    const { gainM } = recordTrack(fixes, (index) => 0.2 * index);

    expect(Math.abs(gainM - 200)).toBeLessThan(20);
  });

  it('adds under 10 m in 8 hours at rest while pressure falls 2 hPa an hour', () => {
    const { fixes } = simulateFixes(EIGHT_HOUR_REST, { sigmaM: 3 });
    const generateGaussian = createGaussianGenerator(2);

    const { gainM } = recordTrack(
      fixes,
      (index) =>
        (DRIFT_M_PER_HOUR * index) / FIXES_PER_HOUR + 0.5 * generateGaussian(),
    );

    expect(gainM).toBeLessThan(10);
  });
});
