import { getElement } from '../../utils/arrays';
import { MS_PER_HOUR } from '../../utils/timeConstants';
import { matchesDailyCycle } from './dailyCycle';
import { isLevel, MAX_LEVEL_CHANGE_M } from './isLevel';
import type { PressureSample } from './PressureSample';

const STORM_FALL_HPA = 3;
const STORM_WINDOW_MS = 3 * MS_PER_HOUR;

/** After a gap in sampling, the window extends back to a sample up to this old. */
const MAX_WINDOW_MS = 2 * STORM_WINDOW_MS;
const MAX_LATEST_SAMPLE_AGE_MS = MS_PER_HOUR;
const MIN_TREND_DURATION_MS = MS_PER_HOUR;
const MAX_STEADY_CHANGE_HPA = 1;
const SEA_LEVEL_HPA_PER_METRE = 0.12;

export type PressureTrend =
  'fallingFast' | 'falling' | 'steady' | 'rising' | 'risingFast';

export interface StormWarning {
  fallHpa: number;
  startMs: number;
  endMs: number;
  /** When false, a climb could explain the fall. */
  isAltitudeKnown: boolean;
  matchesDailyCycle: boolean;
}

export interface PressureAssessment {
  storm: StormWarning | null;
  /** Null with less than an hour of level samples. */
  trend: PressureTrend | null;
  /** Whether the rule had 3 hours of level samples, or why it did not. */
  coverage: 'complete' | 'tooLittleHistory' | 'altitudeChanged';
}

function selectWindow(
  samples: readonly PressureSample[],
  latest: PressureSample,
): PressureSample[] {
  const lastExpiredIndex = samples.findLastIndex(
    ({ timeMs }) => latest.timeMs - timeMs > MAX_WINDOW_MS,
  );
  const recentSamples = samples.slice(
    lastExpiredIndex + 1,
    samples.lastIndexOf(latest) + 1,
  );
  const startIndex = recentSamples.findLastIndex(
    ({ timeMs }) => latest.timeMs - timeMs >= STORM_WINDOW_MS,
  );
  return recentSamples.slice(Math.max(0, startIndex));
}

/** The samples since the user stopped moving, which share one held altitude. */
function selectStationarySamples(
  samples: readonly PressureSample[],
): PressureSample[] {
  const heldAltM = samples.findLast(({ altM }) => altM !== null)?.altM;
  const lastMovingIndex = samples.findLastIndex(
    ({ altM }) => altM !== null && altM !== heldAltM,
  );
  return samples
    .slice(lastMovingIndex + 1)
    .filter(({ altM }) => altM === heldAltM);
}

/** Rounds, because 1024.1 − 1021.1 is less than 3 in binary floating point. */
function computeFallHpa(start: PressureSample, end: PressureSample): number {
  return Math.round((start.hPa - end.hPa) * 100) / 100;
}

/**
 * A fall over more than 3 hours must be proportionally larger. One over less
 * must remain after subtracting the climb, because a walk has many short spans
 * in which GPS error could hide part of a climb.
 */
function isStormFall(start: PressureSample, end: PressureSample): boolean {
  const climbM =
    start.altM === null || end.altM === null ? 0 : end.altM - start.altM;
  const windowCount = (end.timeMs - start.timeMs) / STORM_WINDOW_MS;
  const minFallHpa =
    windowCount >= 1
      ? STORM_FALL_HPA * windowCount
      : STORM_FALL_HPA + Math.max(0, climbM) * SEA_LEVEL_HPA_PER_METRE;
  return (
    Math.abs(climbM) < MAX_LEVEL_CHANGE_M &&
    computeFallHpa(start, end) >= minFallHpa
  );
}

function detectStorm(
  levelSamples: readonly PressureSample[],
  allSamples: readonly PressureSample[],
): StormWarning | null {
  const end = getElement(levelSamples, levelSamples.length - 1);
  const [start] = levelSamples
    .filter((sample) => isStormFall(sample, end))
    .sort(
      (first, second) => second.hPa - first.hPa || second.timeMs - first.timeMs,
    );
  if (start === undefined) {
    return null;
  }
  return {
    fallHpa: computeFallHpa(start, end),
    startMs: start.timeMs,
    endMs: end.timeMs,
    isAltitudeKnown: start.altM !== null && end.altM !== null,
    matchesDailyCycle: matchesDailyCycle(allSamples, start, end),
  };
}

function classifyTrend(changeHpaPerWindow: number): PressureTrend {
  const magnitudeHpa = Math.abs(changeHpaPerWindow);
  if (magnitudeHpa < MAX_STEADY_CHANGE_HPA) {
    return 'steady';
  }
  if (changeHpaPerWindow < 0) {
    return magnitudeHpa < STORM_FALL_HPA ? 'falling' : 'fallingFast';
  }
  return magnitudeHpa < STORM_FALL_HPA ? 'rising' : 'risingFast';
}

/** Applies the storm rule at `nowMs`. See docs/conditions.md. */
export function assessPressure(
  samples: readonly PressureSample[],
  nowMs: number,
): PressureAssessment {
  const latest = samples.findLast(({ timeMs }) => timeMs <= nowMs);
  if (!latest || nowMs - latest.timeMs > MAX_LATEST_SAMPLE_AGE_MS) {
    return { storm: null, trend: null, coverage: 'tooLittleHistory' };
  }
  const windowSamples = selectWindow(samples, latest);
  const isWindowLevel = isLevel(windowSamples);
  const levelSamples = isWindowLevel
    ? windowSamples
    : selectStationarySamples(windowSamples);
  const start = getElement(levelSamples, 0);
  const end = getElement(levelSamples, levelSamples.length - 1);
  const durationMs = end.timeMs - start.timeMs;

  const levelCoverage =
    durationMs >= STORM_WINDOW_MS ? 'complete' : 'tooLittleHistory';
  const coverage = isWindowLevel ? levelCoverage : 'altitudeChanged';
  const storm = detectStorm(levelSamples, samples);
  if (storm !== null) {
    return { storm, trend: 'fallingFast', coverage };
  }
  const trend =
    durationMs < MIN_TREND_DURATION_MS
      ? null
      : classifyTrend(
          (-computeFallHpa(start, end) * STORM_WINDOW_MS) / durationMs,
        );
  return { storm, trend, coverage };
}
