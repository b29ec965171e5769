import { getChunkKey } from '../../src/storage/records/pointChunk';
import { getRouteKey } from '../../src/storage/records/route';
import { RIDGE_TRAIL } from '../sampleData/sampleTrails';
import { seedRecords } from '../sampleData/seedRecords';
import { SAMPLE_REGION, seedRegion } from '../sampleData/seedRegions';
import {
  createRoutePoints,
  SAMPLE_ROUTE_ID,
  seedRoute,
} from '../sampleData/seedRoutes';
import type { Scenario } from './Scenario';

const DETAIL = {
  route: 'RouteDetail',
  params: { routeId: SAMPLE_ROUTE_ID },
} as const;
const OPEN_MENU = { press: 'Route options' };

export const ROUTE_SCENARIOS: Scenario[] = [
  { name: 'routes/populated', route: 'Routes' },
  { name: 'routes/empty', route: 'Routes', records: 'empty' },
  { ...DETAIL, name: 'routes/detail' },
  {
    ...DETAIL,
    name: 'routes/partialMap',
    setUp(services) {
      services.network.setOnline(true);
      seedRegion(services, {
        bounds: { ...SAMPLE_REGION.bounds, maxLon: -84.25 },
      });
    },
  },
  {
    ...DETAIL,
    name: 'routes/noElevation',
    params: { routeId: 'long' },
    setUp: (services) =>
      seedRoute(
        services,
        { id: 'long', name: 'Cumberland Trail, Walnut Mountain sector' },
        createRoutePoints(RIDGE_TRAIL).map((point) => ({
          ...point,
          altM: null,
        })),
      ),
  },
  {
    ...DETAIL,
    name: 'routes/damagedChunk',
    setUp: (services) =>
      seedRecords(services, {
        [getChunkKey(getRouteKey(SAMPLE_ROUTE_ID), 1)]: 'damaged',
      }),
  },
  { ...DETAIL, name: 'routes/notFound', params: { routeId: 'deleted' } },
  { ...DETAIL, name: 'routes/menu', steps: [OPEN_MENU] },
  { ...DETAIL, name: 'routes/delete', steps: [OPEN_MENU, { press: 'Delete' }] },
];
