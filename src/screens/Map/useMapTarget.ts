import { useEffect } from 'react';
import { Dimensions } from 'react-native';
import { loadTrackLines } from '../../components/map/loadTrackLines';
import type { MapController } from '../../components/map/MapController';
import { showToast } from '../../components/ToastHost';
import { computeLineBounds, type Bounds } from '../../domain/map/bounds';
import { createCamera, fitCamera } from '../../domain/map/camera';
import { useStores } from '../../hooks/useStores';
import type { RouteParams } from '../../navigation/routes';
import type { AppStores } from '../../stores/AppStores';

export type MapTarget = RouteParams['Map'];

/** The parts of the window's width and height that the controls leave clear. */
const FIT_FRACTIONS = { width: 0.62, height: 0.45 };

async function loadTargetBounds(
  { regions, routes }: AppStores,
  { regionId, routeIds = [] }: NonNullable<MapTarget>,
): Promise<Bounds | null> {
  if (regionId !== undefined) {
    return regions.repository.findById(regionId)?.bounds ?? null;
  }
  await routes.repository.load();
  const targetRoutes = routes.repository.items.filter(({ id }) =>
    routeIds.includes(id),
  );
  return computeLineBounds(await loadTrackLines(routes, targetRoutes));
}

/** Shows the marker, region or route of each navigation, and otherwise follows the user. */
export function useMapTarget(
  controller: MapController,
  target: MapTarget,
): void {
  const stores = useStores();

  useEffect(() => {
    let isCurrent = true;
    function showBounds(bounds: Bounds | null): void {
      if (bounds === null) {
        showToast('That could not be shown on the map.', 'warning');
        return;
      }
      const { width, height } = Dimensions.get('window');
      controller.showCamera(
        fitCamera(bounds, {
          width: FIT_FRACTIONS.width * width,
          height: FIT_FRACTIONS.height * height,
        }),
      );
    }

    if (target?.marker) {
      controller.showCamera(createCamera(target.marker));
    } else if (target?.regionId || target?.routeIds) {
      void loadTargetBounds(stores, target).then(
        (bounds) => isCurrent && showBounds(bounds),
      );
    } else {
      controller.startFollowing();
    }
    return () => {
      isCurrent = false;
    };
  }, [controller, stores, target]);
}
