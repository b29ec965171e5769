import { observer } from 'mobx-react-lite';
import { Button } from '../../components/Button';
import { CollectionLoader } from '../../components/CollectionLoader';
import { EmptyState } from '../../components/EmptyState';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { LoadingState } from '../../components/LoadingState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { RegionRow } from './components/RegionRow';
import { StorageSummary } from './components/StorageSummary';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'airplane',
    title: 'Check before you go',
    text: 'An area marked Ready offline needs no signal. Turn on airplane mode and look at it once at home.',
  },
  {
    icon: 'download-outline',
    title: 'Downloads carry on',
    text: 'Areas download one at a time while you use other tools. If the app is closed, they continue when you open it again.',
  },
  {
    icon: 'trash-can-outline',
    title: 'Free up space',
    text: 'Deleting an area removes only its map. Your waypoints, routes and trips stay.',
  },
];

export const RegionsScreen = observer(function RegionsScreen() {
  const { regions } = useStores();
  const navigation = useAppNavigation();
  const { sortedRegions } = regions;
  return (
    <Screen
      title="Offline maps"
      helpTopics={HELP_TOPICS}
      isScrollable={false}
      actions={
        <Button
          label="Download area"
          icon="download-outline"
          onPress={() => navigation.navigate('RegionDownload')}
        />
      }
    >
      <CollectionLoader repository={regions.repository} itemsName="maps">
        {regions.isReconciled ? (
          <ScreenList
            data={sortedRegions}
            keyExtractor={(region) => region.id}
            renderItem={({ item }) => <RegionRow region={item} />}
            ListHeaderComponent={
              sortedRegions.length > 0 ? <StorageSummary /> : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="map-outline"
                title="No offline maps yet"
                message="Download the area of your next trip while you have Wi-Fi, and it works with no signal."
              />
            }
          />
        ) : (
          <LoadingState label="Checking your maps" />
        )}
      </CollectionLoader>
    </Screen>
  );
});
