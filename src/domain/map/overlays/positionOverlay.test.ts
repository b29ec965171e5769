import {
  findGeometry,
  measureSectorBearingDeg,
  toLatLon,
} from '../../../../test/support/map/mapFeatures';
import { MAP_PALETTES } from '../../../theme/mapPalettes';
import { computeDistanceM } from '../../geodesy/greatCircle';
import { buildPositionOverlay } from './positionOverlay';

const FIX = { lat: 64, lon: -19, accuracyM: 80 };

function buildFeatures(overrides = {}) {
  const state = {
    fix: FIX,
    isLive: true,
    headingDeg: null,
    zoom: 14,
    ...overrides,
  };
  return buildPositionOverlay(state, MAP_PALETTES.light).data.features;
}

describe('buildPositionOverlay', () => {
  it('draws the accuracy as a circle of that radius on the ground', () => {
    const [ring] = findGeometry(buildFeatures(), 'accuracy').coordinates;

    const radiiM = ring.map((position) =>
      Math.round(computeDistanceM(FIX, toLatLon(position))),
    );

    expect(new Set(radiiM)).toEqual(new Set([80]));
  });

  it.each([10, 135, 350])(
    'points the sector at a heading of %i°',
    (headingDeg) => {
      expect(
        measureSectorBearingDeg(buildFeatures({ headingDeg })),
      ).toBeCloseTo(headingDeg, 1);
    },
  );

  it('draws no sector without a heading', () => {
    expect(findGeometry(buildFeatures(), 'heading')).toBeUndefined();
  });

  it('keeps a circle at 180° in one piece', () => {
    const features = buildFeatures({ fix: { ...FIX, lon: 179.9999 } });

    const [ring] = findGeometry(features, 'accuracy').coordinates;

    expect(Math.min(...ring.map(([lon]) => lon))).toBeGreaterThan(179.99);
  });
});
