import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import type { HelpTopic } from '../../../components/layout/HelpButton';
import { Screen } from '../../../components/layout/Screen';
import { getDefaultCamera } from '../../../components/map/getDefaultCamera';
import { useMapController } from '../../../components/map/useMapController';
import { RegionCard } from '../../../components/regions/RegionCard';
import { useOpenRegionForecast } from '../../../components/regions/regionForecast';
import { useFreeSpaceBytes } from '../../../components/regions/useFreeSpaceBytes';
import { createCamera, type Camera } from '../../../domain/map/camera';
import { frameRoute } from '../../../domain/map/frameRoute';
import {
  computeInitialZoom,
  createCenteredBox,
} from '../../../domain/map/selectionBox';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import type { RouteParams } from '../../../navigation/routes';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { RegionSelection } from '../RegionSelection';
import { DownloadButton } from './DownloadButton';
import { SelectionMap } from './SelectionMap';
import { SelectionSummary } from './SelectionSummary';

export const SCREEN_TITLE = 'Download area';

const MIN_MAP_HEIGHT_PX = 200;
/** The height of everything in the safe area except the map. */
const RESERVED_HEIGHT_PX = { regular: 360, largeText: 470 };
const INITIAL_BOX_FRACTION = 0.58;

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'selection-drag',
    title: 'Frame your trip',
    text: 'Move and zoom the map under the box, drag its corners, or draw a new box. Leave room for detours and ways out.',
  },
  {
    icon: 'magnify-plus-outline',
    title: 'Choose the detail',
    text: 'Zoom 16 has the most detail. For a large area, stopping at zoom 14 takes far less space.',
  },
  {
    icon: 'wifi',
    title: 'Use Wi-Fi',
    text: 'The size is an estimate. Keep the app open until the area is ready; you can use other tools meanwhile.',
  },
];

function frameView(
  view: Pick<Camera, 'center' | 'zoom'>,
  viewWidthPx: number,
  sidePx: number,
) {
  return {
    camera: createCamera(
      view.center,
      computeInitialZoom(view, viewWidthPx, sidePx),
    ),
    box: createCenteredBox(sidePx, sidePx),
  };
}

export const RegionEditor = observer(function RegionEditor({
  view,
  routeBounds,
  name,
}: NonNullable<RouteParams['RegionDownload']>) {
  const stores = useStores();
  const { regions } = stores;
  const navigation = useAppNavigation();
  const openRegionForecast = useOpenRegionForecast();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { isLargeText } = useTheme();
  // A fixed size, so that a banner cannot resize the map and change the selection.
  const [mapSize] = useState({
    width: width - 2 * SPACING.lg,
    height: Math.max(
      MIN_MAP_HEIGHT_PX,
      height -
        insets.top -
        insets.bottom -
        RESERVED_HEIGHT_PX[isLargeText ? 'largeText' : 'regular'],
    ),
  });
  const boxSizePx =
    INITIAL_BOX_FRACTION * Math.min(mapSize.width, mapSize.height);
  const [initialFrame] = useState(() =>
    routeBounds
      ? frameRoute(routeBounds, boxSizePx)
      : frameView(view ?? getDefaultCamera(stores), width, boxSizePx),
  );
  const controller = useMapController(() => initialFrame.camera);
  const [selection] = useState(
    () => new RegionSelection(controller, initialFrame.box),
  );
  const [regionId, setRegionId] = useState<string | null>(null);
  const region =
    regionId === null ? null : regions.repository.findById(regionId);
  const freeSpaceBytes = useFreeSpaceBytes();
  const availableBytes =
    freeSpaceBytes === null
      ? null
      : Math.max(0, freeSpaceBytes - regions.pendingSizeBytes);

  return (
    <Screen
      title={SCREEN_TITLE}
      helpTopics={HELP_TOPICS}
      primaryAction={
        !region && (
          <DownloadButton
            initialName={name ?? `Area ${regions.sortedRegions.length + 1}`}
            selection={selection}
            availableBytes={availableBytes}
            onQueued={setRegionId}
          />
        )
      }
      actions={
        region && (
          <Columns>
            <Button
              label="All maps"
              variant="secondary"
              onPress={() => navigation.popTo('Regions')}
            />
            {region.state !== 'failed' && (
              <Button
                label="Get forecast"
                onPress={() => openRegionForecast(region)}
              />
            )}
          </Columns>
        )
      }
    >
      {region && (
        <RegionCard
          region={region}
          onPress={() => navigation.popTo('Map', { regionId: region.id })}
        />
      )}
      <SelectionMap
        selection={selection}
        size={mapSize}
        isLocked={region !== null}
      />
      {!region && (
        <SelectionSummary
          selection={selection}
          availableBytes={availableBytes}
        />
      )}
    </Screen>
  );
});
