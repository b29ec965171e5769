import { computeLineBounds } from '../../domain/map/bounds';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import type { Route } from '../../storage/records/route';
import { loadTrackLines } from '../map/loadTrackLines';
import { showToast } from '../ToastHost';

/** Returns a function that opens Region Download with the box around the given routes. */
export function useOpenMapDownload(): (
  routes: readonly Route[],
) => Promise<void> {
  const stores = useStores();
  const navigation = useAppNavigation();

  return async function openMapDownload(routes) {
    const routeBounds = computeLineBounds(
      await loadTrackLines(stores.routes, routes),
    );
    if (routeBounds === null) {
      showToast('The route could not be read. Import it again.', 'warning');
      return;
    }
    const name = routes.length === 1 ? routes[0]?.name : undefined;
    navigation.navigate('RegionDownload', { routeBounds, name });
  };
}
