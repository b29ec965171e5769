import { observer } from 'mobx-react-lite';
import { Button } from '../../components/Button';
import { CollectionLoader } from '../../components/CollectionLoader';
import { EmptyState } from '../../components/EmptyState';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { openRoute } from '../../navigation/openRoute';
import { SightingRow } from './components/SightingRow';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'bookmark-outline',
    title: 'Keep a find',
    text: 'Save sighting keeps the photo, the result and where you were. Sightings stay on this phone.',
  },
  {
    icon: 'medical-bag',
    title: 'Show a doctor',
    text: 'After a bite or poisoning, show the photo itself. The name can be wrong.',
  },
];

export const SightingsScreen = observer(function SightingsScreen() {
  const { identifier, sightings } = useStores();
  const navigation = useAppNavigation();

  function handleIdentifyPress(): void {
    if (identifier.state.status === 'saved') {
      identifier.discardPhoto();
    }
    openRoute(navigation, 'Identifier');
  }

  return (
    <Screen
      title="Sightings"
      helpTopics={HELP_TOPICS}
      isScrollable={false}
      actions={
        <Button
          label="Identify something"
          icon="camera-outline"
          onPress={handleIdentifyPress}
        />
      }
    >
      <CollectionLoader repository={sightings.repository} itemsName="sightings">
        <ScreenList
          data={sightings.savedSightings}
          keyExtractor={(sighting) => sighting.id}
          renderItem={({ item }) => <SightingRow sighting={item} />}
          ListEmptyComponent={
            <EmptyState
              icon="binoculars"
              title="No sightings yet"
              message="Save a result in the Identifier to keep its photo, warnings and location here."
            />
          }
        />
      </CollectionLoader>
    </Screen>
  );
});
