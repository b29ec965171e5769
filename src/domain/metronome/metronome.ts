import type { PulseState } from '../sounds/pulses';
import { COMPRESSIONS_PER_CYCLE, type SoundName } from '../sounds/sounds';

const BREATHS_PER_CYCLE = 2;

export type MetronomeMode = 'withBreaths' | 'compressionsOnly';

export const METRONOME_SOUNDS: Record<MetronomeMode, SoundName> = {
  withBreaths: 'cpr',
  compressionsOnly: 'metronome',
};

export interface MetronomeCue {
  action: 'compression' | 'breath';
  /** From 1. */
  count: number;
  /** Null when the count has no end. */
  total: number | null;
}

export function getMetronomeCue(
  mode: MetronomeMode,
  { cycleIndex, pulseIndex }: PulseState,
): MetronomeCue {
  if (mode === 'compressionsOnly') {
    return { action: 'compression', count: cycleIndex + 1, total: null };
  }
  const pulseCount = pulseIndex + 1;
  return pulseCount <= COMPRESSIONS_PER_CYCLE
    ? {
        action: 'compression',
        count: pulseCount,
        total: COMPRESSIONS_PER_CYCLE,
      }
    : {
        action: 'breath',
        count: pulseCount - COMPRESSIONS_PER_CYCLE,
        total: BREATHS_PER_CYCLE,
      };
}
