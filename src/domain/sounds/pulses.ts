/** A period with the signal on, measured from the start of its cycle. */
export interface Pulse {
  startMs: number;
  durationMs: number;
}

export interface PulsePattern {
  /** In order. The first starts at 0. */
  tones: readonly Pulse[];
  cycleMs: number;
}

export interface PulseState {
  cycleIndex: number;
  /** The latest pulse to have started in this cycle, or -1 before the first cycle. */
  pulseIndex: number;
  isOn: boolean;
  /** The time until the next edge. */
  remainingMs: number;
}

export function getPulseState(
  { tones, cycleMs }: PulsePattern,
  elapsedMs: number,
): PulseState {
  const cycleIndex = Math.max(0, Math.floor(elapsedMs / cycleMs));
  const phaseMs = elapsedMs - cycleIndex * cycleMs;
  const pulseIndex = tones.findLastIndex(({ startMs }) => startMs <= phaseMs);
  const pulse = tones[pulseIndex];
  const pulseEndMs = pulse ? pulse.startMs + pulse.durationMs : -Infinity;
  const isOn = phaseMs < pulseEndMs;
  const nextEdgeMs = isOn
    ? pulseEndMs
    : (tones[pulseIndex + 1]?.startMs ?? cycleMs);
  return { cycleIndex, pulseIndex, isOn, remainingMs: nextEdgeMs - phaseMs };
}
