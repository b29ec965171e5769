import type { SoundName } from '../../../src/domain/sounds/sounds';
import { FakeAudioPlayer } from '../../fakes/FakeAudioPlayer';

/** Plays the app's sound files aloud. The reported position follows the simulated clock. */
export class BrowserAudioPlayer extends FakeAudioPlayer {
  private readonly element = new Audio();

  override async play(
    sound: SoundName,
    onProgress: (positionMs: number) => void,
  ): Promise<void> {
    await super.play(sound, onProgress);
    this.element.src = new URL(
      `../../../assets/sounds/${sound}.wav`,
      import.meta.url,
    ).href;
    this.element.volume = this.outputVolume;
    // Unlike play(), autoplay does not reject before the first click or after a pause.
    this.element.autoplay = true;
  }

  override interruptPlayback(): void {
    super.interruptPlayback();
    this.element.pause();
  }
}
