import { observer } from 'mobx-react-lite';
import { CollectionLoader } from '../../components/CollectionLoader';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useStores } from '../../hooks/useStores';
import { openRoute } from '../../navigation/openRoute';
import type { ScreenProps } from '../../navigation/routes';
import { SavedRoute } from './components/SavedRoute';

export const RouteDetailScreen = observer(function RouteDetailScreen({
  navigation,
  route: { params },
}: ScreenProps<'RouteDetail'>) {
  const { repository } = useStores().routes;
  const route = repository.findById(params.routeId);

  if (route === null) {
    return (
      <Screen title="Route">
        <CollectionLoader repository={repository} itemsName="routes">
          <EmptyState
            icon="map-marker-question-outline"
            tone="warning"
            title="Route not found"
            message="It was deleted, or it could not be opened."
            action={{
              label: 'All routes',
              onPress: () => openRoute(navigation, 'Routes'),
            }}
          />
        </CollectionLoader>
      </Screen>
    );
  }
  return <SavedRoute key={route.id} route={route} />;
});
