import { getBoundsCenter } from '../../domain/map/bounds';
import {
  createCamera,
  WORLD_CAMERA,
  type Camera,
} from '../../domain/map/camera';
import type { AppStores } from '../../stores/AppStores';

/** Centres on the last known position, or else on the newest ready region. */
export function getDefaultCamera({
  location,
  regions,
}: Pick<AppStores, 'location' | 'regions'>): Camera {
  const [region] = regions.readyRegions;
  const center = location.lastFix ?? (region && getBoundsCenter(region.bounds));
  return center ? createCamera(center) : WORLD_CAMERA;
}
