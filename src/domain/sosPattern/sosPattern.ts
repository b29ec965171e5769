import type { Pulse } from '../sounds/pulses';

export const SOS_TONE_HZ = 2500;

const DOT_MS = 200;
const DASH_MS = 600;
const ELEMENT_GAP_MS = 200;
const LETTER_GAP_MS = 600;
const REPEAT_GAP_MS = 1400;

const LETTERS = [
  { elementMs: DOT_MS, gapMs: LETTER_GAP_MS },
  { elementMs: DASH_MS, gapMs: LETTER_GAP_MS },
  { elementMs: DOT_MS, gapMs: REPEAT_GAP_MS },
];

function buildCycle(): { pulses: Pulse[]; durationMs: number } {
  const pulses: Pulse[] = [];
  let elapsedMs = 0;
  for (const letter of LETTERS) {
    for (const gapMs of [ELEMENT_GAP_MS, ELEMENT_GAP_MS, letter.gapMs]) {
      pulses.push({ startMs: elapsedMs, durationMs: letter.elementMs });
      elapsedMs += letter.elementMs + gapMs;
    }
  }
  return { pulses, durationMs: elapsedMs };
}

export const { pulses: SOS_PULSES, durationMs: SOS_CYCLE_MS } = buildCycle();
