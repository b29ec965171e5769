import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { CollectionLoader } from '../../../components/CollectionLoader';
import { EmptyState } from '../../../components/EmptyState';
import { Hint } from '../../../components/Hint';
import { ListCard } from '../../../components/ListCard';
import {
  Sheet,
  type SheetVisibilityProps,
} from '../../../components/sheets/Sheet';
import { TextField } from '../../../components/TextField';
import {
  filterWaypoints,
  sortWaypoints,
} from '../../../domain/waypoints/waypointOrder';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { openRoute } from '../../../navigation/openRoute';
import type { Waypoint } from '../../../storage/records/waypoint';
import { formatNumber } from '../../../utils/numbers';
import { DestinationRow } from './DestinationRow';
import { reportAnchorSave } from './reportAnchorSave';

/** A sheet's list is not virtualized, so the search reaches the rest. */
const MAX_ROW_COUNT = 12;

interface WaypointPickerProps {
  onClose(): void;
  onOpenWaypoints(): void;
}

const WaypointPicker = observer(function WaypointPicker({
  onClose,
  onOpenWaypoints,
}: WaypointPickerProps) {
  const { anchors, location, waypoints } = useStores();
  const [query, setQuery] = useState('');
  // A later fix must not move a row under the user's finger.
  const [origin] = useState(() => location.lastFix);
  const { items } = waypoints.repository;
  const sortedWaypoints = useMemo(
    () => sortWaypoints(items, origin),
    [items, origin],
  );
  const matches = filterWaypoints(sortedWaypoints, query);

  function handleSelect(waypoint: Waypoint): void {
    void anchors.addAnchor(waypoint).then(reportAnchorSave);
    onClose();
  }

  if (items.length === 0) {
    return (
      <EmptyState
        icon="map-marker-outline"
        title="No waypoints yet"
        message="Drop them on the map, or import a GPX file."
        action={{ label: 'Open Waypoints', onPress: onOpenWaypoints }}
      />
    );
  }
  return (
    <>
      {items.length > MAX_ROW_COUNT && (
        <TextField
          label="Search"
          placeholder="Waypoint name"
          value={query}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setQuery}
        />
      )}
      {matches.length === 0 ? (
        <Hint icon="magnify">No waypoint has that name.</Hint>
      ) : (
        <ListCard>
          {matches.slice(0, MAX_ROW_COUNT).map((waypoint) => (
            <DestinationRow
              key={waypoint.id}
              destination={waypoint}
              onPress={() => handleSelect(waypoint)}
            />
          ))}
        </ListCard>
      )}
      {matches.length > MAX_ROW_COUNT && (
        <Hint icon="magnify">{`Search by name to find the other ${formatNumber(matches.length - MAX_ROW_COUNT)}.`}</Hint>
      )}
    </>
  );
});

export function WaypointPickerSheet(props: SheetVisibilityProps) {
  const { waypoints } = useStores();
  const navigation = useAppNavigation();
  return (
    <Sheet title="Pick a waypoint" {...props}>
      <CollectionLoader repository={waypoints.repository} itemsName="waypoints">
        <WaypointPicker
          onClose={props.onClose}
          onOpenWaypoints={() => openRoute(navigation, 'Waypoints')}
        />
      </CollectionLoader>
    </Sheet>
  );
}
