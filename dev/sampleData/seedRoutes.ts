import type { PathPoint } from '../../src/domain/track/PathPoint';
import { getRouteKey, type Route } from '../../src/storage/records/route';
import { createRoute } from '../../src/stores/routes/createRoute';
import type { FakeServices } from '../fakes/createFakeServices';
import { APPROACH_TRAIL, createTrailPoints, type Trail } from './sampleTrails';
import { seedPointChunks, seedRecords } from './seedRecords';

/** Passes through `DEFAULT_POSITION`, a little after its midpoint. */
export const SAMPLE_ROUTE_ID = 'fire-tower';

const FIRE_TOWER_TRAIL: Trail = [
  ...APPROACH_TRAIL,
  [36.5031, -84.2529, 760],
  [36.5068, -84.2431, 835],
  [36.5149, -84.2402, 901],
  [36.5192, -84.2309, 968],
];

const BEAR_WALLOW_TRAIL: Trail = [
  [36.5312, -84.3021, 512],
  [36.5388, -84.3102, 604],
  [36.5471, -84.3044, 731],
  [36.5493, -84.2921, 788],
  [36.5402, -84.2868, 655],
  [36.5312, -84.3021, 512],
];

/** Points without times, as a route planner exports them. */
export function createRoutePoints(trail: Trail): PathPoint[] {
  return createTrailPoints(trail, 0).map((point) => ({
    ...point,
    timeMs: null,
    accuracyM: null,
  }));
}

export async function seedRoute(
  services: FakeServices,
  fields: Pick<Route, 'id' | 'name'>,
  points: readonly PathPoint[],
): Promise<Route> {
  const routeKey = getRouteKey(fields.id);
  const route = await createRoute(
    { ...fields, kind: 'track' },
    points,
    services.clock.getNowMs(),
  );
  seedPointChunks(services, routeKey, points);
  seedRecords(services, { [routeKey]: route });
  return route;
}

export async function seedSampleRoutes(services: FakeServices): Promise<void> {
  await seedRoute(
    services,
    { id: SAMPLE_ROUTE_ID, name: 'Fire tower trail' },
    createRoutePoints(FIRE_TOWER_TRAIL),
  );
  await seedRoute(
    services,
    { id: 'bear-wallow', name: 'Bear Wallow loop' },
    createRoutePoints(BEAR_WALLOW_TRAIL),
  );
}
