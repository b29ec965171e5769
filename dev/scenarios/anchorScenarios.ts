import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeOrientationSensor } from '../fakes/FakeOrientationSensor';
import { CAMP_ANCHOR, seedAnchors } from '../sampleData/seedAnchors';
import { seedSettings } from '../sampleData/seedRecords';
import {
  createSpiralWaypoints,
  seedWaypoints,
} from '../sampleData/seedWaypoints';
import type { Scenario } from './Scenario';
import { createPermissionSetUp, expireFix } from './sharedStates';

function createSensorSetUp(state: Partial<FakeOrientationSensor> = {}) {
  return ({ orientation }: FakeServices) => {
    Object.assign(orientation, state);
    orientation.setAttitude({ headingDeg: 210 });
  };
}

const COMPASS = { route: 'AnchorCompass', setUp: createSensorSetUp() } as const;
const OPEN_LIST = { press: 'Camp' };
const OPEN_MENU = [OPEN_LIST, { press: 'Options for Truck' }];
const OPEN_PIN = [{ press: 'Pin this spot' }];
const OPEN_PICKER = [OPEN_LIST, { press: 'Pick a waypoint' }];
const OPEN_FORM = [OPEN_LIST, { press: 'Type coordinates' }];

export const ANCHOR_SCENARIOS: Scenario[] = [
  { ...COMPASS, name: 'anchor/main' },
  { ...COMPASS, name: 'anchor/empty', records: 'empty' },
  {
    ...COMPASS,
    name: 'anchor/arrived',
    fix: { lat: CAMP_ANCHOR.lat + 0.00005, lon: CAMP_ANCHOR.lon, altM: 725 },
  },
  {
    ...COMPASS,
    name: 'anchor/longName',
    setUp(services) {
      seedSettings(services, { units: 'imperial' });
      seedAnchors(services, [
        {
          ...CAMP_ANCHOR,
          name: 'Second camp below the old fire lookout',
          lat: 38.2,
          elevationM: 1900,
        },
      ]);
    },
  },
  {
    ...COMPASS,
    name: 'anchor/lowAccuracy',
    setUp: createSensorSetUp({ accuracy: 'low' }),
  },
  {
    ...COMPASS,
    name: 'anchor/calibration',
    setUp: createSensorSetUp({ fieldStrengthUt: 140 }),
    steps: [{ press: 'Calibrate' }],
  },
  {
    ...COMPASS,
    name: 'anchor/noCompass',
    setUp: createSensorSetUp({ isPresent: false }),
  },
  {
    ...COMPASS,
    name: 'anchor/gpsCourse',
    setUp: createSensorSetUp({ isPresent: false }),
    fix: { speedMps: 1.2, courseDeg: 250 },
  },
  { ...COMPASS, name: 'anchor/waitingForFix', fix: null },
  { ...COMPASS, name: 'anchor/staleFix', fix: null, run: expireFix },
  {
    ...COMPASS,
    name: 'anchor/denied',
    setUp: createPermissionSetUp({ location: 'denied' }),
  },
  { ...COMPASS, name: 'anchor/list', steps: [OPEN_LIST] },
  { ...COMPASS, name: 'anchor/pin', steps: OPEN_PIN },
  {
    ...COMPASS,
    name: 'anchor/pinPoorFix',
    fix: { accuracyM: 85 },
    steps: OPEN_PIN,
  },
  {
    ...COMPASS,
    name: 'anchor/pinStaleFix',
    fix: null,
    run: expireFix,
    steps: OPEN_PIN,
  },
  { ...COMPASS, name: 'anchor/waypoints', steps: OPEN_PICKER },
  {
    ...COMPASS,
    name: 'anchor/manyWaypoints',
    setUp: (services) => seedWaypoints(services, createSpiralWaypoints(500)),
    steps: OPEN_PICKER,
  },
  {
    ...COMPASS,
    name: 'anchor/noWaypoints',
    records: 'empty',
    steps: [{ press: 'No anchor' }, { press: 'Pick a waypoint' }],
  },
  {
    ...COMPASS,
    name: 'anchor/coordinates',
    isKeyboardOpen: true,
    steps: [...OPEN_FORM, { fill: 'Coordinates', text: '16s gf 448 417' }],
  },
  {
    ...COMPASS,
    name: 'anchor/coordinatesError',
    steps: [...OPEN_FORM, { fill: 'Coordinates', text: '16S GF 448 41' }],
  },
  {
    ...COMPASS,
    name: 'anchor/target',
    params: {
      target: { name: 'Spring', lat: 36.4912, lon: -84.2516, elevationM: 668 },
    },
  },
  {
    ...COMPASS,
    name: 'anchor/delete',
    steps: [...OPEN_MENU, { press: 'Delete' }],
  },
];
