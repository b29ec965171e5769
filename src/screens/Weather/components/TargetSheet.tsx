import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { CollectionLoader } from '../../../components/CollectionLoader';
import { Hint } from '../../../components/Hint';
import { ListCard } from '../../../components/ListCard';
import { toForecastTarget } from '../../../components/regions/regionForecast';
import {
  Sheet,
  type SheetVisibilityProps,
} from '../../../components/sheets/Sheet';
import { TextField } from '../../../components/TextField';
import { getWaypointIcon } from '../../../data/waypointIcons';
import { useStores } from '../../../hooks/useStores';
import type { AppStores } from '../../../stores/AppStores';
import { formatNumber } from '../../../utils/numbers';
import { getTargetName } from './forecastTexts';
import { TargetRow, type TargetOption } from './TargetRow';

/** A GPX import can add thousands of waypoints, so a longer list is searched. */
const MAX_ROW_COUNT = 20;

type CloseProps = Pick<SheetVisibilityProps, 'onClose'>;

/** Those with a saved forecast, then regions, then waypoints. */
function listDestinations({
  forecast,
  regions,
  waypoints,
}: AppStores): TargetOption[] {
  const regionOptions = regions.sortedRegions.map((region): TargetOption => ({
    target: toForecastTarget(region),
    icon: 'map-outline',
  }));
  const waypointOptions = waypoints.repository.items.map(
    ({ id, name, lat, lon, icon }) => ({
      target: { lat, lon, destination: { id: `waypoint:${id}`, name } },
      icon: getWaypointIcon(icon).glyph,
    }),
  );
  const options = [...regionOptions, ...waypointOptions];
  return [
    ...options.filter(({ target }) => forecast.findCache(target) !== null),
    ...options.filter(({ target }) => forecast.findCache(target) === null),
  ];
}

const UserTargetCard = observer(function UserTargetCard({
  onClose,
}: CloseProps) {
  const { userTarget } = useStores().forecast;
  return (
    userTarget && (
      <ListCard>
        <TargetRow
          target={userTarget}
          icon="crosshairs-gps"
          onClose={onClose}
        />
      </ListCard>
    )
  );
});

function SearchableOptions({
  options,
  onClose,
}: CloseProps & { options: TargetOption[] }) {
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const visibleOptions = options
    .filter(({ target }) =>
      getTargetName(target).toLowerCase().includes(searchText),
    )
    .slice(0, MAX_ROW_COUNT);

  if (options.length === 0) {
    return (
      <Hint icon="map-marker-plus-outline">
        Add a waypoint or download a map area in Topo Maps to get the forecast
        for where you are going.
      </Hint>
    );
  }
  return (
    <>
      {options.length > MAX_ROW_COUNT && (
        <TextField
          label="Search your places"
          hint={`Showing ${visibleOptions.length} of ${formatNumber(options.length)}`}
          value={query}
          autoCorrect={false}
          onChangeText={setQuery}
        />
      )}
      {visibleOptions.length > 0 && (
        <ListCard>
          {visibleOptions.map((option) => (
            <TargetRow
              key={option.target.destination?.id}
              {...option}
              onClose={onClose}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

const DestinationList = observer(function DestinationList({
  onClose,
}: CloseProps) {
  return (
    <SearchableOptions
      options={listDestinations(useStores())}
      onClose={onClose}
    />
  );
});

export function TargetSheet(props: SheetVisibilityProps) {
  const { regions, waypoints } = useStores();
  return (
    <Sheet title="Forecast for" {...props}>
      <UserTargetCard onClose={props.onClose} />
      <CollectionLoader repository={regions.repository} itemsName="map areas">
        <CollectionLoader
          repository={waypoints.repository}
          itemsName="waypoints"
        >
          <DestinationList onClose={props.onClose} />
        </CollectionLoader>
      </CollectionLoader>
    </Sheet>
  );
}
