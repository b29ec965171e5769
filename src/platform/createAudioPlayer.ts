import Sound from 'react-native-nitro-sound';
import { SOUND_NAMES } from '../domain/sounds/sounds';
import {
  PROGRESS_INTERVAL_MS,
  type AudioPlayer,
} from '../services/AudioPlayer';
import { logError } from '../utils/logError';
import { MS_PER_SECOND } from '../utils/timeConstants';
import { prepareSoundFile } from './prepareSoundFile';
import NativeAudioOutput from './specs/NativeAudioOutput';

export function createAudioPlayer(): AudioPlayer {
  // Storage may be full by the time that a sound is needed.
  Promise.all(SOUND_NAMES.map(prepareSoundFile)).catch((error: unknown) =>
    logError('Preparing the sound files', error),
  );

  async function stopPlayback(): Promise<void> {
    Sound.removePlayBackListener();
    await Sound.stopPlayer();
  }

  return {
    async play(sound, onProgress) {
      const path = await prepareSoundFile(sound);
      // On iOS, starting without a stop leaves the previous progress timer running.
      await stopPlayback();
      Sound.setSubscriptionDuration(PROGRESS_INTERVAL_MS / MS_PER_SECOND);
      Sound.addPlayBackListener(({ currentPosition }) =>
        onProgress(currentPosition),
      );
      await Sound.startPlayer(path);
    },
    stop: stopPlayback,
    getOutputVolume: () => NativeAudioOutput.getVolume(),
  };
}
