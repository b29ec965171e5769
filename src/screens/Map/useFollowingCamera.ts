import { reaction } from 'mobx';
import { useEffect } from 'react';
import type { MapController } from '../../components/map/MapController';
import {
  getReliableHeadingDeg,
  getVisibleFix,
} from '../../components/map/mapPosition';
import { WALKING_ZOOM } from '../../domain/map/camera';
import { MIN_REGION_ZOOM } from '../../domain/map/regionRules';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useStores } from '../../hooks/useStores';

/** Moves the camera with the position and the heading while the controller follows them. */
export function useFollowingCamera(controller: MapController): void {
  const stores = useStores();
  const isActive = useIsScreenActive();

  useEffect(
    () =>
      reaction(
        () =>
          isActive && controller.isFollowing ? getVisibleFix(stores) : null,
        (fix, previousFix) => {
          if (fix === null) {
            return;
          }
          if (!previousFix && controller.camera.zoom < MIN_REGION_ZOOM) {
            controller.moveCamera({ zoom: WALKING_ZOOM });
          }
          controller.centerOn(fix);
        },
        { fireImmediately: true },
      ),
    [controller, isActive, stores],
  );

  useEffect(
    () =>
      reaction(
        // Without a reliable heading the map returns to north-up, so that it never shows an old one.
        () =>
          controller.isHeadingUp ? (getReliableHeadingDeg(stores) ?? 0) : null,
        (bearingDeg) =>
          bearingDeg !== null && controller.moveCamera({ bearingDeg }),
      ),
    [controller, stores],
  );
}
