import { NAMED_STARS } from '../../src/data/sky/namedStars';
import { computeDotProduct } from '../../src/domain/compass/vector';
import { toDegrees } from '../../src/domain/geodesy/angles';
import { toWorldVector } from '../../src/domain/sky/skyDirection';
import { computePoleTarget } from '../../src/domain/sky/skyTargets';
import { createStarLocator } from '../../src/domain/sky/starPositions';
import { readReferenceCsv } from './referenceData';

const SOUTH_POLE_NAME = 'South celestial pole';
const ROWS = readReferenceCsv('stars/altitude_azimuth.csv');

function computeMaxErrorDeg(rows, locateTarget) {
  expect(rows.length).toBeGreaterThan(0);
  const errorsDeg = rows.map((row) => {
    const position = { lat: Number(row.lat), lon: Number(row.lon) };
    const actual = toWorldVector(
      locateTarget(position, Date.parse(row.time_utc), row.target),
    );
    const expected = toWorldVector({
      azimuthDeg: Number(row.azimuth_deg),
      altitudeDeg: Number(row.refracted_altitude_deg || row.altitude_deg),
    });
    return toDegrees(
      Math.acos(Math.min(1, computeDotProduct(actual, expected))),
    );
  });
  return Math.max(...errorsDeg);
}

describe('sky positions against PyEphem', () => {
  it('puts every star within 0.1°', () => {
    const maxErrorDeg = computeMaxErrorDeg(
      ROWS.filter((row) => row.target !== SOUTH_POLE_NAME),
      (position, timeMs, name) =>
        createStarLocator(position, timeMs)(NAMED_STARS[name]),
    );

    expect(maxErrorDeg).toBeLessThan(0.1);
  });

  it('puts the pole marker of each hemisphere within 0.1°', () => {
    const maxErrorDeg = computeMaxErrorDeg(
      ROWS.filter(
        (row) =>
          row.target === (Number(row.lat) < 0 ? SOUTH_POLE_NAME : 'Polaris'),
      ),
      computePoleTarget,
    );

    expect(maxErrorDeg).toBeLessThan(0.1);
  });
});
