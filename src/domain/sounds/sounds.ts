import { MS_PER_MINUTE } from '../../utils/timeConstants';
import {
  SOS_CYCLE_MS,
  SOS_PULSES,
  SOS_TONE_HZ,
} from '../sosPattern/sosPattern';
import type { Pulse } from './pulses';

/** Highest priority first. Each is the base name of a file in `assets/sounds/`. */
export const SOUND_NAMES = ['metronome', 'cpr', 'alarm', 'sos'] as const;

export type SoundName = (typeof SOUND_NAMES)[number];

export const METRONOME_BEATS_PER_MINUTE = 110;
const METRONOME_BEAT_MS = MS_PER_MINUTE / METRONOME_BEATS_PER_MINUTE;

export const COMPRESSIONS_PER_CYCLE = 30;

export interface Tone extends Pulse {
  frequencyHz: number;
}

export interface Sound {
  tones: Tone[];
  cycleMs: number;
  /** Whole cycles in the file. */
  cycleCount: number;
}

function createBeatTone(beatIndex: number): Tone {
  return {
    startMs: beatIndex * METRONOME_BEAT_MS,
    durationMs: 60,
    frequencyHz: 1400,
  };
}

/** Run `scripts/generateSounds.ts` after a change. */
export const SOUNDS: Record<SoundName, Sound> = {
  metronome: {
    tones: [createBeatTone(0)],
    cycleMs: METRONOME_BEAT_MS,
    // A multiple of 11 beats is a whole number of samples.
    cycleCount: 55,
  },
  /** 30 compressions, then a low tone for each of 2 breaths. The pause is about 6 s. */
  cpr: {
    tones: [
      ...Array.from({ length: COMPRESSIONS_PER_CYCLE }, (_, index) =>
        createBeatTone(index),
      ),
      { startMs: 17_500, durationMs: 1000, frequencyHz: 700 },
      { startMs: 19_500, durationMs: 1000, frequencyHz: 700 },
    ],
    cycleMs: 22_000,
    cycleCount: 1,
  },
  alarm: {
    tones: [
      { startMs: 0, durationMs: 300, frequencyHz: 2100 },
      { startMs: 350, durationMs: 300, frequencyHz: 1500 },
      { startMs: 700, durationMs: 300, frequencyHz: 2100 },
      { startMs: 1050, durationMs: 300, frequencyHz: 1500 },
    ],
    cycleMs: 2000,
    // iOS replaces a notification sound of 30 s or more with its default.
    cycleCount: 14,
  },
  sos: {
    tones: SOS_PULSES.map((pulse) => ({ ...pulse, frequencyHz: SOS_TONE_HZ })),
    cycleMs: SOS_CYCLE_MS,
    cycleCount: 5,
  },
};

export function getSoundDurationMs({ cycleMs, cycleCount }: Sound): number {
  return Math.round(cycleMs * cycleCount);
}

export function getTrailingSilenceMs({ tones, cycleMs }: Sound): number {
  return (
    cycleMs - Math.max(...tones.map((tone) => tone.startMs + tone.durationMs))
  );
}
