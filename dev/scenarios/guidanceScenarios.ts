import { getElement } from '../../src/utils/arrays';
import { MS_PER_HOUR } from '../../src/utils/timeConstants';
import { DEFAULT_TIME_MS } from '../fakes/FakeClock';
import { APPROACH_TRAIL, createTrailPoints } from '../sampleData/sampleTrails';
import { SAMPLE_ROUTE_ID } from '../sampleData/seedRoutes';
import { SAMPLE_RECORDING_ID, seedRecording } from '../sampleData/seedTrips';
import type { Scenario, ScenarioOptions } from './Scenario';
import { createPermissionSetUp } from './sharedStates';

const POINTS = createTrailPoints(APPROACH_TRAIL, DEFAULT_TIME_MS);

function getFixAt(pointIndex: number) {
  const { lat, lon, altM } = getElement(POINTS, pointIndex);
  return { lat, lon, altM };
}

const RETRACE: ScenarioOptions = {
  route: 'Retrace',
  params: { tripId: SAMPLE_RECORDING_ID },
  async setUp(services) {
    services.orientation.setAttitude({ headingDeg: 185 });
    await seedRecording(services);
  },
};

export const GUIDANCE_SCENARIOS: Scenario[] = [
  { ...RETRACE, name: 'retrace/main', fix: getFixAt(170) },
  {
    ...RETRACE,
    name: 'retrace/late',
    run: ({ services }) => services.clock.skipBy(2 * MS_PER_HOUR),
  },
  {
    ...RETRACE,
    name: 'retrace/offTrail',
    fix: { lat: 36.4838, lon: -84.2745 },
  },
  { ...RETRACE, name: 'retrace/arrived', fix: getFixAt(0) },
  {
    ...RETRACE,
    name: 'retrace/gap',
    fix: getFixAt(150),
    setUp: (services) =>
      seedRecording(services, 'paused', [
        ...POINTS.slice(0, 110),
        ...POINTS.slice(150).map((point) => ({ ...point, segmentIndex: 1 })),
      ]),
  },
  { ...RETRACE, name: 'retrace/waitingForFix', fix: null },
  { name: 'retrace/notFound', route: 'Retrace', params: { tripId: 'deleted' } },
  {
    name: 'retrace/locked',
    route: 'Retrace',
    params: { tripId: 'hemlock-loop' },
    isPro: false,
  },
  {
    name: 'followRoute/main',
    route: 'FollowRoute',
    params: { routeId: SAMPLE_ROUTE_ID },
  },
  {
    name: 'followRoute/notificationsOff',
    route: 'FollowRoute',
    params: { routeId: SAMPLE_ROUTE_ID },
    setUp: createPermissionSetUp({ notifications: 'denied' }),
    steps: [{ scrollToText: 'Open settings' }],
  },
];
