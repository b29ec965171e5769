import { SOS_CYCLE_MS } from './sosPattern';

/** Following a smaller offset would only copy the player's jitter to the light. */
const TOLERANCE_MS = 25;

/** A pause shortened by this much is still longer than the gap between letters. */
const MAX_ADVANCE_MS = 400;

/**
 * Returns when the light's next cycle starts, so that it is in step with the
 * sound. Only the pause changes: the light never sends part of a cycle.
 */
export function alignCycleStart(
  scheduledStartMs: number,
  soundOriginMs: number | null,
): number {
  if (soundOriginMs === null) {
    return scheduledStartMs;
  }
  const earliestStartMs = scheduledStartMs - MAX_ADVANCE_MS;
  const cycleCount = Math.ceil(
    (earliestStartMs - soundOriginMs) / SOS_CYCLE_MS,
  );
  const soundStartMs = soundOriginMs + cycleCount * SOS_CYCLE_MS;
  return Math.abs(soundStartMs - scheduledStartMs) <= TOLERANCE_MS
    ? scheduledStartMs
    : soundStartMs;
}
