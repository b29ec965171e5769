import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { CollectionLoader } from '../../components/CollectionLoader';
import { EmptyState } from '../../components/EmptyState';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { AddWaypointSheet } from '../../components/waypoints/AddWaypointSheet';
import { WaypointDetailSheet } from '../../components/waypoints/WaypointDetailSheet';
import {
  filterWaypoints,
  sortWaypoints,
} from '../../domain/waypoints/waypointOrder';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useStores } from '../../hooks/useStores';
import { openRoute } from '../../navigation/openRoute';
import { WaypointListHeader } from './components/WaypointListHeader';
import { WaypointListItem } from './components/WaypointListItem';
import { WaypointsMenu } from './components/WaypointsMenu';
import { useSortOrigin } from './useSortOrigin';

/** In screen heights. Every mounted row renders on each fix, so this is below the default of 21. */
const LIST_WINDOW_SIZE = 7;

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'map-marker-plus-outline',
    title: 'Mark a place',
    text: 'Save the spot where you stand, type coordinates, or press and hold on the map.',
  },
  {
    icon: 'navigation-variant-outline',
    title: 'Find it again',
    text: 'Tap a waypoint, then Navigate to. Distances are straight lines, and bearings are from true north.',
  },
  {
    icon: 'export-variant',
    title: 'Pass it on',
    text: 'Share sends the coordinates as text. Export makes a GPX file for other map apps and GPS units.',
  },
];

export const WaypointsScreen = observer(function WaypointsScreen() {
  const { repository } = useStores().waypoints;
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isAddVisible, setIsAddVisible] = useState(false);
  useLocationWatch('instrument');

  const { items } = repository;
  const origin = useSortOrigin();
  const sortedWaypoints = useMemo(
    () => sortWaypoints(items, origin),
    [items, origin],
  );
  const listedWaypoints = useMemo(
    () => filterWaypoints(sortedWaypoints, query),
    [sortedWaypoints, query],
  );
  const isEmpty = repository.status === 'ready' && items.length === 0;

  return (
    <Screen
      title="Waypoints"
      helpTopics={HELP_TOPICS}
      isScrollable={false}
      headerButtons={
        listedWaypoints.length > 0 && (
          <WaypointsMenu listedWaypoints={listedWaypoints} />
        )
      }
      actions={
        <>
          <Button
            label="Add waypoint"
            icon="map-marker-plus-outline"
            onPress={() => {
              setQuery('');
              setIsAddVisible(true);
            }}
          />
          {isEmpty && (
            <Button
              label="Import GPX"
              icon="file-import-outline"
              variant="secondary"
              onPress={() => openRoute(navigation, 'GpxImport')}
            />
          )}
        </>
      }
    >
      <CollectionLoader repository={repository} itemsName="waypoints">
        <ScreenList
          data={listedWaypoints}
          windowSize={LIST_WINDOW_SIZE}
          keyboardDismissMode="on-drag"
          keyExtractor={(waypoint) => waypoint.id}
          renderItem={({ item }) => (
            <WaypointListItem waypoint={item} onSelect={setSelectedId} />
          )}
          ListHeaderComponent={
            isEmpty ? null : (
              <WaypointListHeader
                listedCount={listedWaypoints.length}
                isSortedByDistance={origin !== null}
                query={query}
                onChangeQuery={setQuery}
              />
            )
          }
          ListEmptyComponent={
            isEmpty ? (
              <EmptyState
                icon="map-marker-multiple-outline"
                title="No waypoints yet"
                message="Mark your camp, your car or a water source, and see its distance and bearing here."
              />
            ) : (
              <EmptyState
                icon="magnify"
                tone="neutral"
                title="No waypoint has that name"
                message="Check the spelling, or type fewer letters."
              />
            )
          }
        />
      </CollectionLoader>
      <AddWaypointSheet
        isVisible={isAddVisible}
        onClose={() => setIsAddVisible(false)}
      />
      <WaypointDetailSheet
        hasMapButton
        waypointId={selectedId}
        onClose={() => setSelectedId(null)}
      />
    </Screen>
  );
});
