import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Route } from '../../../storage/records/route';
import { formatItemCounts } from '../formatItemCounts';

interface ImportResultProps {
  routes: readonly Route[];
  waypointCount: number;
}

/** `popTo` replaces this screen when its target is not in the stack. */
export function ImportResult({ routes, waypointCount }: ImportResultProps) {
  const navigation = useAppNavigation();
  const routeIds = routes.map(({ id }) => id);
  return (
    <>
      <EmptyState
        icon="check"
        title="Saved on this phone"
        message={`Added ${formatItemCounts(routes.length, waypointCount)}. To see the terrain with no signal, download the map of that area too.`}
      />
      <ListCard>
        {routes.length > 0 && (
          <ListRow
            title="Show on map"
            leading={<Icon name="map-outline" />}
            onPress={() => navigation.popTo('Map', { routeIds })}
          />
        )}
        {routes.length > 0 && (
          <ListRow
            title="Open routes"
            leading={<Icon name="map-marker-path" />}
            onPress={() => navigation.popTo('Routes')}
          />
        )}
        {waypointCount > 0 && (
          <ListRow
            title="Open waypoints"
            leading={<Icon name="map-marker-multiple-outline" />}
            onPress={() => navigation.popTo('Waypoints')}
          />
        )}
      </ListCard>
    </>
  );
}
