import { MS_PER_MINUTE } from '../../utils/timeConstants';
import {
  SOS_CYCLE_MS,
  SOS_PULSES,
  SOS_TONE_HZ,
  type Pulse,
} from '../sosPattern/sosPattern';

/** Highest priority first. Each is the base name of a file in `assets/sounds/`. */
export const SOUND_NAMES = ['metronome', 'alarm', 'sos'] as const;

export type SoundName = (typeof SOUND_NAMES)[number];

export const METRONOME_BEATS_PER_MINUTE = 110;
export const METRONOME_BEAT_MS = MS_PER_MINUTE / METRONOME_BEATS_PER_MINUTE;

export interface Tone extends Pulse {
  frequencyHz: number;
}

export interface Sound {
  tones: Tone[];
  cycleMs: number;
  /** Whole cycles in the file. */
  cycleCount: number;
}

/** Run `scripts/generateSounds.ts` after a change. */
export const SOUNDS: Record<SoundName, Sound> = {
  metronome: {
    tones: [{ startMs: 0, durationMs: 60, frequencyHz: 1400 }],
    cycleMs: METRONOME_BEAT_MS,
    // A multiple of 11 beats is a whole number of samples.
    cycleCount: 55,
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
