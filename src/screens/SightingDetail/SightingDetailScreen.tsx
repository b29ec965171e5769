import { observer } from 'mobx-react-lite';
import { Button } from '../../components/Button';
import { ExpandablePhoto } from '../../components/identifier/ExpandablePhoto';
import { IdentificationDetails } from '../../components/identifier/IdentificationDetails';
import { formatSightingName } from '../../components/identifier/identifierFormat';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { Screen } from '../../components/layout/Screen';
import { useStores } from '../../hooks/useStores';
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
      <MissingRecordScreen
        recordName="Sighting"
        repository={repository}
        listRoute="Sightings"
      />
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
      <IdentificationDetails identification={sighting}>
        <SightingMetadata sighting={sighting} />
      </IdentificationDetails>
    </Screen>
  );
});
