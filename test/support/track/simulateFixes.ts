import {
  normalizeBearing,
  toDegrees,
  toRadians,
} from '../../../src/domain/geodesy/angles';
import { computeDestination } from '../../../src/domain/geodesy/greatCircle';
import type { LatLon } from '../../../src/domain/geodesy/LatLon';
import type { LocationFix } from '../../../src/domain/geodesy/LocationFix';
import { MS_PER_SECOND } from '../../../src/utils/timeConstants';
import { createGaussianGenerator } from './createGaussianGenerator';
import type { Motion, SimulatedRoute } from './simulatedRoutes';

const START_TIME_MS = Date.parse('2027-06-01T08:00:00Z');
export const START_ALTITUDE_M = 1000;
const POSITION_CORRELATION_TIME_S = 60;
const VELOCITY_CORRELATION_TIME_S = 2;
const VELOCITY_SIGMA_MPS_PER_SIGMA_M = 0.04;
const VERTICAL_ERROR_RATIO = 1.5;

export interface SimulationOptions {
  /** Standard deviation of the position error on each horizontal axis. */
  sigmaM?: number;
  /** Defaults to the 68 % radius of the error, as Android defines it. */
  accuracyM?: number;
  hasVelocity?: boolean;
  intervalS?: number;
  seed?: number;
  start?: LatLon;
}

export interface Simulation {
  fixes: LocationFix[];
  trueDistanceM: number;
  trueGainM: number;
}

/** Generates the fixes of a receiver with Gauss–Markov error along `route`. */
export function simulateFixes(
  route: SimulatedRoute,
  {
    sigmaM = 0,
    accuracyM = sigmaM === 0 ? 5 : 1.5 * sigmaM,
    hasVelocity = false,
    intervalS = 1,
    seed = 1,
    start = { lat: 46.8, lon: -121.7 },
  }: SimulationOptions = {},
): Simulation {
  const generateGaussian = createGaussianGenerator(seed);
  const createErrorProcess = (sigma: number, correlationTimeS: number) => {
    const correlation = Math.exp(-1 / correlationTimeS);
    const stepSigma = sigma * Math.sqrt(1 - correlation ** 2);
    let error = sigma * generateGaussian();
    return () => {
      error = correlation * error + stepSigma * generateGaussian();
      return error;
    };
  };
  const altSigmaM = VERTICAL_ERROR_RATIO * sigmaM;
  const velocitySigmaMps = VELOCITY_SIGMA_MPS_PER_SIGMA_M * sigmaM;
  const sampleNorthErrorM = createErrorProcess(
    sigmaM,
    POSITION_CORRELATION_TIME_S,
  );
  const sampleEastErrorM = createErrorProcess(
    sigmaM,
    POSITION_CORRELATION_TIME_S,
  );
  const sampleAltErrorM = createErrorProcess(
    altSigmaM,
    POSITION_CORRELATION_TIME_S,
  );
  const sampleNorthErrorMps = createErrorProcess(
    velocitySigmaMps,
    VELOCITY_CORRELATION_TIME_S,
  );
  const sampleEastErrorMps = createErrorProcess(
    velocitySigmaMps,
    VELOCITY_CORRELATION_TIME_S,
  );

  const measureVelocity = ({ speedMps, courseDeg }: Motion) => {
    const northMps =
      speedMps * Math.cos(toRadians(courseDeg)) + sampleNorthErrorMps();
    const eastMps =
      speedMps * Math.sin(toRadians(courseDeg)) + sampleEastErrorMps();
    return {
      speedMps: Math.hypot(northMps, eastMps),
      courseDeg: normalizeBearing(toDegrees(Math.atan2(eastMps, northMps))),
    };
  };

  const simulation: Simulation = { fixes: [], trueDistanceM: 0, trueGainM: 0 };
  let position = start;
  let altM = START_ALTITUDE_M;
  for (let timeS = 0; timeS <= route.durationS; timeS += 1) {
    const motion = route.getMotion(timeS);
    const stepM = timeS === 0 ? 0 : motion.speedMps;
    position = computeDestination(position, motion.courseDeg, stepM);
    altM += stepM * motion.grade;
    simulation.trueDistanceM += stepM;
    simulation.trueGainM += Math.max(0, stepM * motion.grade);

    const positionWithNorthError = computeDestination(
      position,
      0,
      sampleNorthErrorM(),
    );
    const { lat, lon } = computeDestination(
      positionWithNorthError,
      90,
      sampleEastErrorM(),
    );
    const { speedMps, courseDeg } = measureVelocity(motion);
    const fix = {
      lat,
      lon,
      accuracyM,
      timeMs: START_TIME_MS + timeS * MS_PER_SECOND,
      altM: altM + sampleAltErrorM(),
      altAccuracyM: null,
      speedMps: hasVelocity ? speedMps : null,
      courseDeg: hasVelocity ? courseDeg : null,
    };
    if (timeS % intervalS === 0) {
      simulation.fixes.push(fix);
    }
  }
  return simulation;
}
