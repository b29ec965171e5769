import { createLongTrack } from '../sampleData/createLongTrack';
import { seedSettings } from '../sampleData/seedRecords';
import { SAMPLE_REGION } from '../sampleData/seedRegions';
import { SAMPLE_ROUTE_ID } from '../sampleData/seedRoutes';
import { seedRecording } from '../sampleData/seedTrips';
import {
  createSpiralWaypoints,
  seedSampleWaypoints,
  seedWaypoints,
} from '../sampleData/seedWaypoints';
import type { Scenario } from './Scenario';
import { createPermissionSetUp, expireFix } from './sharedStates';

const MAP = { route: 'Map' } as const;
const OPEN_MENU = { press: 'Map menu' };

export const MAP_SCENARIOS: Scenario[] = [
  { ...MAP, name: 'map/populated' },
  { ...MAP, name: 'map/recording', setUp: seedRecording },
  {
    ...MAP,
    name: 'map/paused',
    setUp: (services) => seedRecording(services, 'paused'),
  },
  {
    ...MAP,
    name: 'map/noOfflineMap',
    records: 'empty',
    async setUp(services) {
      seedSampleWaypoints(services);
      await seedRecording(services);
    },
  },
  { ...MAP, name: 'map/region', params: { regionId: SAMPLE_REGION.id } },
  { ...MAP, name: 'map/route', params: { routeIds: [SAMPLE_ROUTE_ID] } },
  {
    ...MAP,
    name: 'map/marker',
    params: {
      marker: {
        name: 'Pickup point',
        lat: 36.5105,
        lon: -84.27,
        elevationM: null,
      },
    },
  },
  {
    ...MAP,
    name: 'map/headingUp',
    setUp({ orientation }) {
      orientation.angles.headingDeg = 230;
    },
    steps: [{ press: 'Turn map as I turn' }],
  },
  {
    ...MAP,
    name: 'map/imperialUtm',
    fix: { accuracyM: 180 },
    setUp: (services) =>
      seedSettings(services, {
        units: 'imperial',
        coordOrder: ['utm', 'mgrs', 'latLon', 'plusCode'],
      }),
  },
  {
    ...MAP,
    name: 'map/staleFix',
    fix: null,
    run: expireFix,
  },
  { ...MAP, name: 'map/waitingForFix', records: 'empty', fix: null },
  {
    ...MAP,
    name: 'map/denied',
    setUp: createPermissionSetUp({ location: 'denied' }),
  },
  {
    ...MAP,
    name: 'map/noToken',
    setUp({ tiles }) {
      tiles.isConfigured = false;
    },
    records: 'empty',
  },
  {
    ...MAP,
    name: 'map/largeData',
    async setUp(services) {
      seedWaypoints(services, createSpiralWaypoints(5000));
      await seedRecording(services, 'recording', createLongTrack(150_000));
    },
  },
  {
    name: 'map/freshInstall',
    records: 'empty',
    setUp: ({ network }) => network.setOnline(true),
  },
  { ...MAP, name: 'map/menu', steps: [OPEN_MENU] },
  {
    ...MAP,
    name: 'map/help',
    steps: [OPEN_MENU, { press: 'About Topo Maps' }],
  },
];
