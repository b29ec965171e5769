import { WAYPOINT_ICONS } from '../../src/data/waypointIcons';
import { computeDestination } from '../../src/domain/geodesy/greatCircle';
import { toRecordsByKey } from '../../src/storage/CollectionRepository';
import {
  WAYPOINT_COLLECTION,
  type Waypoint,
} from '../../src/storage/records/waypoint';
import { getElement } from '../../src/utils/arrays';
import { MS_PER_DAY } from '../../src/utils/timeConstants';
import { toIsoString } from '../../src/utils/timeFormat';
import type { FakeServices } from '../fakes/createFakeServices';
import { DEFAULT_TIME_MS } from '../fakes/FakeClock';
import { DEFAULT_POSITION } from '../fakes/FakeLocationSource';
import { seedRecords } from './seedRecords';

const GOLDEN_ANGLE_DEG = 137.508;
const SPIRAL_SPACING_M = 120;

const SAMPLE_ROWS = [
  ['truck', 'Truck', 'vehicle', 36.4742, -84.2921, 544],
  ['camp', 'Camp', 'camp', 36.48978, -84.26795, 726],
  ['spring', 'Spring', 'water', 36.4912, -84.2516, 668],
  ['overlook', 'Eagle Bluff overlook', 'viewpoint', 36.4884, -84.2747, 911],
  ['mine-shaft', 'Open mine shaft', 'danger', 36.5012, -84.2598, 745],
  ['fire-tower', 'Fire tower', 'summit', 36.5192, -84.2309, 968],
] as const;

export function createWaypoint(overrides: Partial<Waypoint> = {}): Waypoint {
  return {
    id: 'waypoint',
    name: 'Waypoint',
    ...DEFAULT_POSITION,
    elevationM: null,
    icon: 'pin',
    createdAt: toIsoString(DEFAULT_TIME_MS - MS_PER_DAY),
    ...overrides,
  };
}

export const SAMPLE_WAYPOINTS = SAMPLE_ROWS.map(
  ([id, name, icon, lat, lon, elevationM]) =>
    createWaypoint({ id, name, icon, lat, lon, elevationM }),
);

/** "Point 1" and onwards, on a spiral that leads away from `DEFAULT_POSITION`. */
export function createSpiralWaypoints(waypointCount: number): Waypoint[] {
  return Array.from({ length: waypointCount }, (_, index) =>
    createWaypoint({
      id: `point-${index + 1}`,
      name: `Point ${index + 1}`,
      icon: getElement(WAYPOINT_ICONS, index % WAYPOINT_ICONS.length).id,
      ...computeDestination(
        DEFAULT_POSITION,
        index * GOLDEN_ANGLE_DEG,
        SPIRAL_SPACING_M * Math.sqrt(index + 1),
      ),
    }),
  );
}

export function seedWaypoints(
  services: FakeServices,
  waypoints: readonly Waypoint[],
): void {
  seedRecords(services, toRecordsByKey(WAYPOINT_COLLECTION, waypoints));
}

export function seedSampleWaypoints(services: FakeServices): void {
  seedWaypoints(services, SAMPLE_WAYPOINTS);
}
