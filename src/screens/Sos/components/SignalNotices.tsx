import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { SoundNotice } from '../../../components/SoundNotice';
import { useStores } from '../../../hooks/useStores';

/** Every reason why the signal may not be seen or heard. */
export const SignalNotices = observer(function SignalNotices() {
  const { audio, foregroundService, preferences, sos } = useStores();
  const { soundOn, strobeOn } = preferences.settings;

  return (
    <>
      {sos.isRunning && !soundOn && !strobeOn && (
        <Banner
          tone="danger"
          icon="alert-outline"
          title="Nobody can see or hear this"
          message="Turn on the light or the sound."
        />
      )}
      {sos.needsScreenFlash && sos.isScreenFlashPaused && (
        <Banner
          icon="cellphone-screenshot"
          title="The screen flash is paused"
          action={{
            label: 'Flash the screen',
            onPress: () => sos.setScreenFlashPaused(false),
          }}
        />
      )}
      {sos.isRunning && soundOn && audio.activeSound !== 'sos' && (
        <Banner
          icon="volume-medium"
          title="The SOS tone is waiting"
          message={`It plays when the ${audio.activeSound === 'alarm' ? 'check-in alarm' : 'CPR metronome'} stops.`}
        />
      )}
      {soundOn && <SoundNotice />}
      {sos.isRunning && foregroundService.hasFailed && (
        <Banner
          icon="cellphone-lock"
          title="Keep this app open"
          message="The signal may stop if you lock the phone."
        />
      )}
    </>
  );
});
