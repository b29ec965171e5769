import { observer } from 'mobx-react-lite';
import { useSharedResource } from '../hooks/useSharedResource';
import { useStores } from '../hooks/useStores';
import { Banner } from './Banner';

/** Says why a sound may not be heard. */
export const SoundNotice = observer(function SoundNotice() {
  const { audio } = useStores();
  useSharedResource(audio.volumeMonitor);

  if (audio.hasFailed) {
    return (
      <Banner
        tone="danger"
        icon="volume-off"
        title="The sound is not playing"
        message="A call or another app has the speaker. It starts again by itself."
      />
    );
  }
  if (audio.isVolumeLow) {
    return (
      <Banner
        icon="volume-low"
        title="The volume is low"
        message="Turn it all the way up with the side buttons."
      />
    );
  }
  return null;
});
