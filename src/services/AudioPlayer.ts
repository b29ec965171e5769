import type { SoundName } from '../domain/sounds/sounds';

export const PROGRESS_INTERVAL_MS = 250;

/** `AudioStore` is the only caller, and never overlaps `play` and `stop`. */
export interface AudioPlayer {
  /**
   * Plays the file once, replacing any other, and resolves when it has started.
   * `onProgress` is called about every `PROGRESS_INTERVAL_MS` while it plays.
   */
  play(
    sound: SoundName,
    onProgress: (positionMs: number) => void,
  ): Promise<void>;
  stop(): Promise<void>;
  /** The media volume, from 0 to 1. */
  getOutputVolume(): Promise<number>;
}
