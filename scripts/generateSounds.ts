// Writes assets/sounds/. Run with `npx tsx scripts/generateSounds.ts`.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  getSoundDurationMs,
  SOUND_NAMES,
  SOUNDS,
  type Sound,
  type Tone,
} from '../src/domain/sounds/sounds';
import { MS_PER_SECOND } from '../src/utils/timeConstants';
import { encodeWav } from './sounds/encodeWav';

const OUTPUT_DIRECTORY = join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 8000;

/** Leaves headroom for the phone's resampler. */
const AMPLITUDE = 0.95;

/** An abrupt edge makes a speaker click. */
const FADE_MS = 3;

function countSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / MS_PER_SECOND);
}

function synthesizeTone({ durationMs, frequencyHz }: Tone): Float64Array {
  const length = countSamples(durationMs);
  return Float64Array.from({ length }, (_, index) => {
    const gain = Math.min(
      1,
      Math.min(index, length - index) / countSamples(FADE_MS),
    );
    const phaseRad = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    return AMPLITUDE * gain * Math.sin(phaseRad);
  });
}

function synthesizeSound(sound: Sound): Float64Array {
  const samples = new Float64Array(countSamples(getSoundDurationMs(sound)));
  for (let cycleIndex = 0; cycleIndex < sound.cycleCount; cycleIndex++) {
    for (const tone of sound.tones) {
      const startMs = cycleIndex * sound.cycleMs + tone.startMs;
      samples.set(synthesizeTone(tone), countSamples(startMs));
    }
  }
  return samples;
}

for (const name of SOUND_NAMES) {
  writeFileSync(
    join(OUTPUT_DIRECTORY, `${name}.wav`),
    encodeWav(synthesizeSound(SOUNDS[name]), SAMPLE_RATE_HZ),
  );
}
