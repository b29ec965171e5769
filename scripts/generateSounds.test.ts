import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  getSoundDurationMs,
  SOUND_NAMES,
  SOUNDS,
} from '../src/domain/sounds/sounds';

const HEADER_BYTE_COUNT = 44;
const MIN_GAP_MS = 10;

/** Finds the pulses in a committed file from its samples alone. */
function measureSound(name) {
  const file = readFileSync(join(__dirname, `../assets/sounds/${name}.wav`));
  const samplePeriodMs = 1000 / file.readUInt32LE(24);
  const sampleCount = file.readUInt32LE(40) / 2;
  const pulses = [];
  let previousSample = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = file.readInt16LE(HEADER_BYTE_COUNT + index * 2);
    const timeMs = index * samplePeriodMs;
    if (sample !== 0) {
      if (pulses.length === 0 || timeMs - pulses.at(-1).endMs > MIN_GAP_MS) {
        pulses.push({ startMs: timeMs, periodCount: 0 });
      }
      pulses.at(-1).endMs = timeMs;
      pulses.at(-1).periodCount += Number(previousSample <= 0 && sample > 0);
    }
    previousSample = sample;
  }
  return { pulses, durationMs: sampleCount * samplePeriodMs };
}

describe('committed sound files', () => {
  it.each(SOUND_NAMES)(
    '%s has the duration that the player assumes',
    (name) => {
      expect(measureSound(name).durationMs).toBe(
        getSoundDurationMs(SOUNDS[name]),
      );
    },
  );

  it('sos has the Morse timing in every cycle', () => {
    const { pulses, durationMs } = measureSound('sos');

    const onOffDurationsMs = pulses.flatMap(({ startMs, endMs }, index) => [
      Math.round(endMs - startMs),
      Math.round((pulses[index + 1]?.startMs ?? durationMs) - endMs),
    ]);

    const expectedCycleMs = [
      [200, 200, 200, 200, 200, 600],
      [600, 200, 600, 200, 600, 600],
      [200, 200, 200, 200, 200, 1400],
    ];
    expect(onOffDurationsMs).toEqual(
      Array(SOUNDS.sos.cycleCount).fill(expectedCycleMs).flat(2),
    );
  });

  it('sos is a 2.5 kHz tone', () => {
    const [{ startMs, endMs, periodCount }] = measureSound('sos').pulses;

    expect(periodCount / (endMs - startMs)).toBeCloseTo(2.5, 2);
  });

  it('metronome has 110 beats a minute', () => {
    const { pulses, durationMs } = measureSound('metronome');

    expect((pulses.length * 60_000) / durationMs).toBe(110);
  });

  it('metronome beats are evenly spaced', () => {
    const { pulses } = measureSound('metronome');

    const errorsMs = pulses.map(({ startMs }, index) =>
      Math.abs(startMs - (index * 60_000) / 110),
    );

    expect(Math.max(...errorsMs)).toBeLessThan(0.5);
  });

  it('alarm is short enough for an iOS notification', () => {
    expect(measureSound('alarm').durationMs).toBeLessThan(30_000);
  });
});
