import { makeObservable, observable, reaction, runInAction } from 'mobx';
import {
  SOUND_NAMES,
  SOUNDS,
  type SoundName,
} from '../../domain/sounds/sounds';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../utils/EventEmitter';
import { logError } from '../../utils/logError';
import { SerialQueue } from '../../utils/SerialQueue';
import type { AppStores } from '../AppStores';
import { SharedResource } from '../SharedResource';
import { startPolling } from '../startPolling';
import { SoundLoop } from './SoundLoop';

export const PLAYBACK_RETRY_DELAY_MS = 1000;
export const VOLUME_POLL_INTERVAL_MS = 1000;
const LOW_VOLUME = 0.5;

/** The owner of the speaker. It loops the requested sound of the highest priority. */
export class AudioStore {
  /** True from a failure or an interruption until the sound is playing again. */
  hasFailed = false;
  /** From 0 to 1. Current only while `volumeMonitor` is acquired. */
  outputVolume: number | null = null;
  readonly volumeMonitor = new SharedResource(() =>
    startPolling(this.services.clock, VOLUME_POLL_INTERVAL_MS, () =>
      this.readVolume(),
    ),
  );
  private originMs: number | null = null;
  private readonly services: Services;
  private readonly requestedSounds = observable.set<SoundName>();
  private readonly queue = new SerialQueue();
  private loop: SoundLoop | null = null;
  private cancelRetry: Unsubscribe | null = null;

  constructor({ services }: Pick<AppStores, 'services'>) {
    this.services = services;
    makeObservable<this, 'originMs'>(this, {
      hasFailed: observable,
      outputVolume: observable,
      originMs: observable,
    });
  }

  get activeSound(): SoundName | null {
    return SOUND_NAMES.find((name) => this.requestedSounds.has(name)) ?? null;
  }

  get isVolumeLow(): boolean {
    return this.outputVolume !== null && this.outputVolume < LOW_VOLUME;
  }

  start(): void {
    reaction(
      () => this.activeSound,
      (sound) => this.switchSound(sound),
      { fireImmediately: true },
    );
  }

  /** The request lasts until `stopSound`, so a pre-empted sound resumes. */
  startSound(sound: SoundName): void {
    runInAction(() => this.requestedSounds.add(sound));
  }

  stopSound(sound: SoundName): void {
    runInAction(() => this.requestedSounds.delete(sound));
  }

  /**
   * The monotonic time at which the first cycle began, or null while `sound` is
   * not audible. It follows the measured playback position, and begins again
   * after a pre-emption or a failure.
   */
  getTimelineOriginMs(sound: SoundName): number | null {
    return sound === this.activeSound ? this.originMs : null;
  }

  private switchSound(sound: SoundName | null): void {
    this.cancelRetry?.();
    if (this.loop !== null) {
      this.loop.stop();
      this.loop = null;
      this.queue
        .enqueue(() => this.services.audio.stop())
        .catch((error: unknown) => logError('Stopping playback', error));
    }
    this.setPlaybackState(null, false);
    if (sound !== null) {
      this.startLoop(sound);
    }
  }

  private startLoop(sound: SoundName): void {
    const { audio, clock } = this.services;
    this.loop = new SoundLoop(SOUNDS[sound], clock, {
      playFile: (onProgress) =>
        this.queue.enqueue(() => audio.play(sound, onProgress)),
      onOriginChange: (originMs) => this.setPlaybackState(originMs, false),
      onFailure: (error) => {
        logError(`Playing the ${sound} sound`, error);
        this.cancelRetry = clock.setTimeout(
          () => this.startLoop(sound),
          PLAYBACK_RETRY_DELAY_MS,
        );
        this.setPlaybackState(null, true);
      },
    });
    this.loop.start();
  }

  private setPlaybackState(originMs: number | null, hasFailed: boolean): void {
    runInAction(() => {
      this.originMs = originMs;
      this.hasFailed = hasFailed;
    });
  }

  private async readVolume(): Promise<void> {
    try {
      const outputVolume = await this.services.audio.getOutputVolume();
      runInAction(() => {
        this.outputVolume = outputVolume;
      });
    } catch (error) {
      logError('getOutputVolume', error);
    }
  }
}
