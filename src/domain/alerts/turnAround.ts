import type { Formatter } from '../../utils/Formatter';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../utils/timeConstants';
import {
  formatDuration,
  roundUpToMinute,
  truncateToMinute,
} from '../../utils/timeFormat';
import type { Daylight } from '../astronomy/daylight';
import { estimateWalkingTimeMs, type PaceSample } from '../track/walkingTime';
import type { Alert } from './alert';
import type { ReturnLeg } from './ReturnPath';

/** The estimate is moving time, so it needs an allowance for rests. */
export const REST_ALLOWANCE_MS = 15 * MS_PER_MINUTE;
export const ADVANCE_WARNING_MS = 30 * MS_PER_MINUTE;

const MIN_RETURN_DISTANCE_M = 300;

/** A longer return is a multi-day trek, not a walk back before dark. */
const MAX_RETURN_DURATION_MS = 12 * MS_PER_HOUR;

export interface TurnAroundPlan {
  /** The last time to start back. */
  turnAroundMs: number;
  returnDurationMs: number;
  /** The end of civil twilight. */
  darkMs: number;
  isReturning: boolean;
}

/** Returns null at night, when it does not get dark, and near the start. */
export function planTurnAround(
  leg: ReturnLeg,
  paceSample: PaceSample,
  { phase, nextCivilDuskMs }: Daylight,
): TurnAroundPlan | null {
  const returnDurationMs = roundUpToMinute(
    estimateWalkingTimeMs(leg, paceSample),
  );
  if (
    phase === 'night' ||
    nextCivilDuskMs === null ||
    leg.distanceM < MIN_RETURN_DISTANCE_M ||
    returnDurationMs > MAX_RETURN_DURATION_MS
  ) {
    return null;
  }
  const darkMs = truncateToMinute(nextCivilDuskMs);
  return {
    turnAroundMs: darkMs - returnDurationMs - REST_ALLOWANCE_MS,
    returnDurationMs,
    darkMs,
    isReturning: leg.isReturning,
  };
}

export function formatTurnAroundTitle(
  plan: TurnAroundPlan,
  nowMs: number,
  formatter: Formatter,
): string {
  if (nowMs >= plan.turnAroundMs) {
    return plan.isReturning ? 'Keep heading back' : 'Turn around now';
  }
  return plan.isReturning
    ? `Back at about ${formatter.formatTime(nowMs + plan.returnDurationMs)}`
    : `Turn around by ${formatter.formatTime(plan.turnAroundMs)}`;
}

export function createTurnAroundAlert(
  plan: TurnAroundPlan,
  nowMs: number,
  formatter: Formatter,
): Alert | null {
  const remainingMs = plan.turnAroundMs - nowMs;
  if (remainingMs > (plan.isReturning ? 0 : ADVANCE_WARNING_MS)) {
    return null;
  }
  return {
    kind: 'turnAround',
    severity: remainingMs > 0 || plan.isReturning ? 'warning' : 'danger',
    title: formatTurnAroundTitle(plan, nowMs, formatter),
    detail: `${formatDuration(plan.returnDurationMs)} to walk back`,
  };
}
