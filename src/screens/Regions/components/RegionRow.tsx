import { RegionCard } from '../../../components/regions/RegionCard';
import { useOpenRegionForecast } from '../../../components/regions/regionForecast';
import { RecordMenu } from '../../../components/sheets/RecordMenu';
import { showToast } from '../../../components/ToastHost';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import type { MapRegion } from '../../../storage/records/mapRegion';

export function RegionRow({ region }: { region: MapRegion }) {
  const { regions } = useStores();
  const navigation = useAppNavigation();
  const openRegionForecast = useOpenRegionForecast();

  function showOnMap(): void {
    navigation.navigate('Map', { regionId: region.id }, { pop: true });
  }

  async function handleDelete(): Promise<void> {
    await regions.deleteRegion(region.id);
    showToast('Map deleted');
  }

  return (
    <RegionCard
      region={region}
      onPress={showOnMap}
      menu={
        <RecordMenu
          label={`Options for ${region.name}`}
          recordName={region.name}
          typeName="map"
          items={[
            { title: 'Show on map', icon: 'map-outline', onPress: showOnMap },
            {
              title: 'Forecast',
              icon: 'weather-partly-cloudy',
              onPress: () => openRegionForecast(region),
            },
          ]}
          deleteWarning="You will need a connection to download it again."
          onRename={(name) => regions.renameRegion(region.id, name)}
          onDelete={handleDelete}
        />
      }
    />
  );
}
