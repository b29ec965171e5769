import { computed } from 'mobx';
import { useMemo } from 'react';
import type { MapController } from '../../../components/map/MapController';
import { getVisibleFix } from '../../../components/map/mapPosition';
import { useStores } from '../../../hooks/useStores';

/** Computed, so that the calling observer does not render for each fix. */
export function useIsCenteredOnUser(controller: MapController): boolean {
  const stores = useStores();
  return useMemo(
    () =>
      computed(() => controller.isFollowing && getVisibleFix(stores) !== null),
    [controller, stores],
  ).get();
}
