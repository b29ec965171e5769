import {
  getSoundDurationMs,
  SOUNDS,
  type SoundName,
} from '../../src/domain/sounds/sounds';
import {
  PROGRESS_INTERVAL_MS,
  type AudioPlayer,
} from '../../src/services/AudioPlayer';
import type { Clock } from '../../src/services/Clock';
import type { Unsubscribe } from '../../src/utils/EventEmitter';

export class FakeAudioPlayer implements AudioPlayer {
  playingSound: SoundName | null = null;
  outputVolume = 1;
  startLatencyMs = 0;
  /** When set, `play` rejects with it. */
  playError: Error | null = null;
  /** Every start of a file, on the monotonic clock. */
  readonly starts: { sound: SoundName; timeMs: number }[] = [];
  private cancelProgress: Unsubscribe | null = null;

  constructor(private readonly clock: Clock) {}

  async play(
    sound: SoundName,
    onProgress: (positionMs: number) => void,
  ): Promise<void> {
    this.interruptPlayback();
    if (this.playError) {
      throw this.playError;
    }
    if (this.startLatencyMs > 0) {
      await new Promise<void>((resolve) =>
        this.clock.setTimeout(resolve, this.startLatencyMs),
      );
    }
    const timeMs = this.clock.getMonotonicMs();
    this.playingSound = sound;
    this.starts.push({ sound, timeMs });

    const reportProgress = () => {
      const positionMs = this.clock.getMonotonicMs() - timeMs;
      if (positionMs > getSoundDurationMs(SOUNDS[sound])) {
        this.playingSound = null;
        return;
      }
      this.cancelProgress = this.clock.setTimeout(
        reportProgress,
        PROGRESS_INTERVAL_MS,
      );
      onProgress(positionMs);
    };
    reportProgress();
  }

  async stop(): Promise<void> {
    this.interruptPlayback();
  }

  async getOutputVolume(): Promise<number> {
    return this.outputVolume;
  }

  /** Stops without telling the app, as a phone call does. */
  interruptPlayback(): void {
    this.cancelProgress?.();
    this.playingSound = null;
  }

  simulateProcessExit(): void {
    this.interruptPlayback();
  }
}
