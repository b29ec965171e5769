const STANDARD_PRESSURE_HPA = 1013.25;
const ALTITUDE_SCALE_M = 44_330;
const PRESSURE_EXPONENT = 0.1903;

/** From the deepest typhoon to the formula's result on the summit of Everest. */
const MIN_SEA_LEVEL_PRESSURE_HPA = 870;
const MAX_SEA_LEVEL_PRESSURE_HPA = 1100;

/** `offsetHpa` is the sea-level pressure minus the standard 1013.25 hPa. */
export function computeAltitudeM(pressureHpa: number, offsetHpa = 0): number {
  const pressureRatio = pressureHpa / (STANDARD_PRESSURE_HPA + offsetHpa);
  return ALTITUDE_SCALE_M * (1 - pressureRatio ** PRESSURE_EXPONENT);
}

export function computeStandardPressureHpa(altitudeM: number): number {
  return (
    STANDARD_PRESSURE_HPA *
    (1 - altitudeM / ALTITUDE_SCALE_M) ** (1 / PRESSURE_EXPONENT)
  );
}

/** Returns null when no weather could produce `pressureHpa` at `elevationM`. */
export function computeCalibrationOffsetHpa(
  pressureHpa: number,
  elevationM: number,
): number | null {
  const seaLevelPressureHpa =
    (STANDARD_PRESSURE_HPA * pressureHpa) /
    computeStandardPressureHpa(elevationM);
  const isPlausible =
    seaLevelPressureHpa >= MIN_SEA_LEVEL_PRESSURE_HPA &&
    seaLevelPressureHpa <= MAX_SEA_LEVEL_PRESSURE_HPA;
  return isPlausible ? seaLevelPressureHpa - STANDARD_PRESSURE_HPA : null;
}
