import { LONDON } from '../../../test/support/positions';
import { computeDotProduct } from '../compass/vector';
import { toDegrees } from '../geodesy/angles';
import { buildSkyScene } from './skyScene';

const WELLINGTON = { lat: -41.3, lon: 174.8 };
const JANUARY_MIDNIGHT_MS = Date.parse('2027-01-08T00:00:00Z');
const JANUARY_NOON_MS = Date.parse('2027-01-08T12:07:00Z');

function listTargetIds(position, time) {
  return buildSkyScene(position, Date.parse(time)).targets.map(({ id }) => id);
}

describe('buildSkyScene', () => {
  it('puts Polaris within 0.7° of the latitude in altitude', () => {
    const [polaris] = buildSkyScene(LONDON, JANUARY_MIDNIGHT_MS).targets;

    expect(Math.abs(polaris.altitudeDeg - LONDON.lat)).toBeLessThan(0.7);
  });

  it('targets the south celestial pole in the southern hemisphere', () => {
    const [target] = buildSkyScene(WELLINGTON, JANUARY_NOON_MS).targets;

    expect(target).toMatchObject({
      id: 'southPole',
      azimuthDeg: 180,
      altitudeDeg: 41.3,
    });
  });

  it('puts the sun due south at solar noon', () => {
    const [target] = buildSkyScene(LONDON, JANUARY_NOON_MS).targets;

    expect(target).toMatchObject({
      id: 'sun',
      azimuthDeg: expect.closeTo(180, 0),
    });
  });

  it.each([
    [
      'a first-quarter afternoon',
      '2027-01-15T15:00:00Z',
      ['sun', 'moon', 'polaris'],
    ],
    ['a full-moon night', '2027-01-22T00:00:00Z', ['polaris', 'moon']],
    ['a new-moon night', '2027-01-08T00:00:00Z', ['polaris']],
  ])(
    'targets the bodies above the horizon on %s',
    (_name, time, expectedIds) => {
      expect(listTargetIds(LONDON, time)).toEqual(expectedIds);
    },
  );

  it('has the Big Dipper east of the pole at midnight in January', () => {
    const { labels } = buildSkyScene(LONDON, JANUARY_MIDNIGHT_MS);

    expect(
      labels.find(({ name }) => name === 'Big Dipper').vector.x,
    ).toBeGreaterThan(0.3);
  });

  it.each([LONDON, WELLINGTON])(
    'leads two pointers about 30° to the pole at %j',
    (position) => {
      const { pointerLines } = buildSkyScene(position, JANUARY_MIDNIGHT_MS);

      const lengthsDeg = pointerLines.map(({ from, to }) =>
        toDegrees(Math.acos(computeDotProduct(from, to))),
      );

      expect(lengthsDeg).toEqual([
        expect.closeTo(30, -1),
        expect.closeTo(30, -1),
      ]);
    },
  );
});
