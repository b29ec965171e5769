import { observer } from 'mobx-react-lite';
import { useLayoutEffect } from 'react';
import { Screen } from '../../components/layout/Screen';
import { LoadingState } from '../../components/LoadingState';
import { MapNotConfiguredState } from '../../components/map/MapNotConfiguredState';
import { useAreRegionsLoaded } from '../../components/map/useAreRegionsLoaded';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { RegionEditor, SCREEN_TITLE } from './components/RegionEditor';

export const RegionDownloadScreen = observer(function RegionDownloadScreen({
  navigation,
  route,
}: ScreenProps<'RegionDownload'>) {
  const { isConfigured } = useStores().services.tiles;
  const areRegionsLoaded = useAreRegionsLoaded();

  // On iOS, dragging a corner to the right would otherwise leave the screen.
  useLayoutEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );

  if (isConfigured && areRegionsLoaded) {
    return <RegionEditor {...route.params} />;
  }
  return (
    <Screen title={SCREEN_TITLE}>
      {isConfigured ? (
        <LoadingState label="Opening the map" />
      ) : (
        <MapNotConfiguredState />
      )}
    </Screen>
  );
});
