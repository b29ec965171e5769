import { observer } from 'mobx-react-lite';
import { Button } from '../../components/Button';
import { CollectionLoader } from '../../components/CollectionLoader';
import { EmptyState } from '../../components/EmptyState';
import { ExpandablePhoto } from '../../components/identifier/ExpandablePhoto';
import { IdentificationDetails } from '../../components/identifier/IdentificationDetails';
import { formatSightingName } from '../../components/identifier/identifierFormat';
import { Screen } from '../../components/layout/Screen';
import { useStores } from '../../hooks/useStores';
import { openRoute } from '../../navigation/openRoute';
import type { NamedPosition, ScreenProps } from '../../navigation/routes';
import type { Sighting } from '../../storage/records/sighting';
import { DeleteSightingButton } from './components/DeleteSightingButton';
import { SightingMetadata } from './components/SightingMetadata';

function createMarker(sighting: Sighting): NamedPosition | null {
  const { lat, lon } = sighting;
  return lat === null || lon === null
    ? null
    : { lat, lon, name: formatSightingName(sighting), elevationM: null };
}

export const SightingDetailScreen = observer(function SightingDetailScreen({
  navigation,
  route,
}: ScreenProps<'SightingDetail'>) {
  const { repository } = useStores().sightings;
  const sighting = repository.findById(route.params.sightingId);

  if (sighting === null) {
    return (
      <Screen title="Sighting">
        <CollectionLoader repository={repository} itemsName="sightings">
          <EmptyState
            icon="image-off-outline"
            tone="warning"
            title="Sighting not found"
            message="It was deleted, or it could not be opened."
            action={{
              label: 'All sightings',
              onPress: () => openRoute(navigation, 'Sightings'),
            }}
          />
        </CollectionLoader>
      </Screen>
    );
  }
  const marker = createMarker(sighting);
  return (
    <Screen
      title="Sighting"
      headerButtons={<DeleteSightingButton sightingId={sighting.id} />}
      actions={
        marker && (
          <Button
            label="Show on map"
            icon="map-outline"
            onPress={() =>
              navigation.navigate('Map', { marker }, { pop: true })
            }
          />
        )
      }
    >
      <ExpandablePhoto sightingId={sighting.id} />
      <SightingMetadata sighting={sighting} />
      <IdentificationDetails identification={sighting} />
    </Screen>
  );
});
