import { observer } from 'mobx-react-lite';
import { Screen } from '../../components/layout/Screen';
import { LoadingState } from '../../components/LoadingState';
import { MapNotConfiguredState } from '../../components/map/MapNotConfiguredState';
import { useAreRegionsLoaded } from '../../components/map/useAreRegionsLoaded';
import { useSharedResource } from '../../hooks/useSharedResource';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { InteractiveMap } from './components/InteractiveMap';
import { MapMenu } from './components/MapMenu';
import { RecordingPanel } from './components/RecordingPanel';

export const MapScreen = observer(function MapScreen({
  route,
}: ScreenProps<'Map'>) {
  const { heading, services } = useStores();
  const areRegionsLoaded = useAreRegionsLoaded();
  // The heading watch also runs the location watch.
  useSharedResource(heading.watch);

  if (!services.tiles.isConfigured) {
    return (
      <Screen
        title="Topo Maps"
        headerButtons={<MapMenu />}
        actions={<RecordingPanel />}
      >
        <MapNotConfiguredState />
      </Screen>
    );
  }
  if (!areRegionsLoaded) {
    return (
      <Screen title="Topo Maps">
        <LoadingState label="Opening the map" />
      </Screen>
    );
  }
  return <InteractiveMap target={route.params} />;
});
