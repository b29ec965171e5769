import { observer } from 'mobx-react-lite';
import { CollectionLoader } from '../../components/CollectionLoader';
import { GuidanceScreen } from '../../components/guidance/GuidanceScreen';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { useStores } from '../../hooks/useStores';
import { ProGate } from '../../navigation/ProGate';
import type { ScreenProps } from '../../navigation/routes';

const HELP_TOPIC: HelpTopic = {
  icon: 'arrow-u-left-top',
  title: 'Back the way you came',
  text: 'Retrace leads along your own trail to where you started. Where the trail meets itself it skips the loop, so the distance can drop at once.',
};

export const RetraceScreen = observer(function RetraceScreen({
  route,
}: ScreenProps<'Retrace'>) {
  const { recording, trips } = useStores();
  const { tripId } = route.params;
  const isRecording = tripId === recording.tripId;

  if (!isRecording && trips.repository.status !== 'ready') {
    return (
      <Screen title="Retrace">
        <CollectionLoader repository={trips.repository} itemsName="trips">
          {null}
        </CollectionLoader>
      </Screen>
    );
  }
  // The recording and the last saved trip are free. Older trips belong to Trips.
  const isFree = isRecording || tripId === trips.savedTrips[0]?.id;
  return (
    <ProGate route={isFree ? 'Retrace' : 'Trips'}>
      <GuidanceScreen
        title="Retrace"
        source={{ kind: 'trip', id: tripId }}
        destinationName="start"
        helpTopic={HELP_TOPIC}
      />
    </ProGate>
  );
});
