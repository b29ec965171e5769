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
import { RouteRow } from './components/RouteRow';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'file-import-outline',
    title: 'Bring a plan',
    text: 'Export a GPX file from your route planner and import it here. It then works with no signal.',
  },
  {
    icon: 'navigation-variant-outline',
    title: 'Follow it',
    text: 'Tap a route, then Follow. An arrow points along it and shows the distance left.',
  },
  {
    icon: 'download-outline',
    title: 'Download the map too',
    text: 'A route is only a line. Open it to see whether its map is on this phone, and to download it.',
  },
];

export const RoutesScreen = observer(function RoutesScreen() {
  const { repository, sortedRoutes } = useStores().routes;
  const navigation = useAppNavigation();

  return (
    <Screen
      title="Routes"
      helpTopics={HELP_TOPICS}
      isScrollable={false}
      actions={
        <Button
          label="Import GPX"
          icon="file-import-outline"
          onPress={() => openRoute(navigation, 'GpxImport')}
        />
      }
    >
      <CollectionLoader repository={repository} itemsName="routes">
        <ScreenList
          data={sortedRoutes}
          keyExtractor={(route) => route.id}
          renderItem={({ item }) => <RouteRow route={item} />}
          ListEmptyComponent={
            <EmptyState
              icon="routes"
              title="No routes yet"
              message="Import a GPX file from your route planner, then follow it with no signal."
            />
          }
        />
      </CollectionLoader>
    </Screen>
  );
});
