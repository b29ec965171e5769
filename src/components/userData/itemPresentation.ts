import type { ParameterlessRouteName } from '../../navigation/routes';
import {
  ITEM_TYPES,
  type ItemCounts,
  type ItemType,
} from '../../storage/backup/backupFormat';
import { formatCount } from '../../utils/numbers';
import type { IconName } from '../Icon';

interface ItemPresentation {
  title: string;
  noun: string;
  icon: IconName;
  route: ParameterlessRouteName;
}

export const ITEM_PRESENTATION: Record<ItemType, ItemPresentation> = {
  trip: {
    title: 'Trips',
    noun: 'trip',
    icon: 'map-marker-path',
    route: 'Trips',
  },
  route: { title: 'Routes', noun: 'route', icon: 'routes', route: 'Routes' },
  waypoint: {
    title: 'Waypoints',
    noun: 'waypoint',
    icon: 'map-marker-multiple-outline',
    route: 'Waypoints',
  },
  anchor: {
    title: 'Anchors',
    noun: 'anchor',
    icon: 'compass-outline',
    route: 'AnchorCompass',
  },
  sighting: {
    title: 'Sightings',
    noun: 'sighting',
    icon: 'image-multiple-outline',
    route: 'Sightings',
  },
  mapRegion: {
    title: 'Offline maps',
    noun: 'map area',
    icon: 'map-outline',
    route: 'Regions',
  },
};

/** `['2 trips', '1 route']`, without the types whose count is 0. */
export function formatNonzeroCounts(counts: ItemCounts): string[] {
  return ITEM_TYPES.filter((type) => counts[type] > 0).map((type) =>
    formatCount(counts[type], ITEM_PRESENTATION[type].noun),
  );
}
