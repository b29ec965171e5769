import {
  computeAltitudeM,
  computeCalibrationOffsetHpa,
} from './barometricAltitude';

it.each([
  [1013.25, 0],
  [898.75, 1000],
  [540.2, 5000],
])(
  'converts %d hPa to the standard atmosphere’s %d m',
  (pressureHpa, expectedM) => {
    expect(Math.abs(computeAltitudeM(pressureHpa) - expectedM)).toBeLessThan(2);
  },
);

it.each([
  [905, 812],
  [1065, -430],
  [337, 8849],
])(
  'reads %d hPa as %d m after calibration to it',
  (pressureHpa, elevationM) => {
    const offsetHpa = computeCalibrationOffsetHpa(pressureHpa, elevationM);

    expect(computeAltitudeM(pressureHpa, offsetHpa)).toBeCloseTo(elevationM);
  },
);

it.each([2664, -2000, 50_000, Infinity])(
  'rejects a calibration to %d m at 919 hPa',
  (elevationM) => {
    expect(computeCalibrationOffsetHpa(919, elevationM)).toBeNull();
  },
);
