import { getChunkKey } from '../../src/storage/records/pointChunk';
import { getRouteKey } from '../../src/storage/records/route';
import { RIDGE_TRAIL } from '../sampleData/sampleTrails';
import { seedRecords } from '../sampleData/seedRecords';
import {
  createRoutePoints,
  SAMPLE_ROUTE_ID,
  seedRoute,
} from '../sampleData/seedRoutes';
import type { Scenario } from './Scenario';

const OPEN_ROUTE = { press: 'Fire tower trail' };

export const ROUTE_SCENARIOS: Scenario[] = [
  { name: 'routes/populated', route: 'Routes' },
  { name: 'routes/empty', route: 'Routes', records: 'empty' },
  { name: 'routes/detail', route: 'Routes', steps: [OPEN_ROUTE] },
  {
    name: 'routes/noElevation',
    route: 'Routes',
    setUp: (services) =>
      seedRoute(
        services,
        { id: 'long', name: 'Cumberland Trail, Walnut Mountain sector' },
        createRoutePoints(RIDGE_TRAIL).map((point) => ({
          ...point,
          altM: null,
        })),
      ),
    steps: [{ press: 'Cumberland Trail' }],
  },
  {
    name: 'routes/damagedChunk',
    route: 'Routes',
    setUp: (services) =>
      seedRecords(services, {
        [getChunkKey(getRouteKey(SAMPLE_ROUTE_ID), 1)]: 'damaged',
      }),
    steps: [OPEN_ROUTE],
  },
  {
    name: 'routes/delete',
    route: 'Routes',
    steps: [OPEN_ROUTE, { press: 'Delete' }],
  },
];
