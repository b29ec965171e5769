import {
  describeAim,
  describeNorthOffset,
  describeReference,
} from './skyInstructions';

describe('describeNorthOffset', () => {
  it.each([
    [351, 30, '9° left of true north'],
    [20, 30, '20° right of true north'],
    [0, 30, 'Facing true north'],
    [180, 30, 'Facing true south'],
    [20, -80, 'Raise the phone'],
    [20, 88, 'Pointing overhead'],
  ])(
    'describes azimuth %d° and altitude %d° as "%s"',
    (azimuthDeg, altitudeDeg, expectedText) => {
      expect(describeNorthOffset({ azimuthDeg, altitudeDeg })).toBe(
        expectedText,
      );
    },
  );
});

describe('describeAim', () => {
  const POLARIS = {
    id: 'polaris',
    name: 'Polaris',
    azimuthDeg: 0,
    altitudeDeg: 36,
  };

  it.each([
    [351, 30, 'Polaris: turn right 9°, tilt up 6°'],
    [40, 36, 'Polaris: turn left 40°'],
    [1, 50, 'Polaris: tilt down 14°'],
    [359, 37, 'Polaris: on target'],
  ])(
    'describes azimuth %d° and altitude %d° as "%s"',
    (azimuthDeg, altitudeDeg, expectedText) => {
      expect(describeAim({ azimuthDeg, altitudeDeg }, POLARIS)).toBe(
        expectedText,
      );
    },
  );
});

describe('describeReference', () => {
  it.each([
    [90, 10, 'north is 90° to your left'],
    [240, 25, 'north is 120° to your right'],
    [240, 86, 'almost overhead'],
  ])(
    'describes the sun at azimuth %d° and altitude %d° with "%s"',
    (azimuthDeg, altitudeDeg, expectedText) => {
      expect(
        describeReference({ id: 'sun', name: 'Sun', azimuthDeg, altitudeDeg }),
      ).toContain(expectedText);
    },
  );
});
