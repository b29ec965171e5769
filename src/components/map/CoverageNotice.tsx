import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { getCoverage } from '../../domain/map/regionRules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { openRoute } from '../../navigation/openRoute';
import type { MapController } from './MapController';
import { MapNotice } from './MapNotice';

const COVERAGE_TEXTS = {
  none: {
    title: 'No offline map here',
    message:
      'Your position, trail and waypoints are still shown in the right places. Download this area when you have a connection.',
  },
  belowMinZoom: {
    title: 'Zoom in for your map',
    message: 'The area that you downloaded here appears at a closer zoom.',
  },
};

/** Shown when neither the network nor a ready region has tiles for the centre of the map. */
export const CoverageNotice = observer(function CoverageNotice({
  controller,
}: {
  controller: MapController;
}) {
  const { device, regions } = useStores();
  const navigation = useAppNavigation();
  // Computed, so that a camera change renders only when the coverage changes.
  const coverage = useMemo(
    () =>
      computed(() => {
        const { center, zoom } = controller.camera;
        return getCoverage(regions.readyRegions, center, zoom);
      }),
    [controller, regions],
  ).get();

  if (
    coverage === 'covered' ||
    (device.isOnline && !controller.hasBaseMapFailed)
  ) {
    return null;
  }
  return (
    <MapNotice
      icon="map-marker-off-outline"
      {...COVERAGE_TEXTS[coverage]}
      action={
        device.isOnline
          ? {
              label: 'Try again',
              onPress: () => controller.setBaseMapFailed(false),
            }
          : {
              label: 'See offline maps',
              onPress: () => openRoute(navigation, 'Regions'),
            }
      }
    />
  );
});
