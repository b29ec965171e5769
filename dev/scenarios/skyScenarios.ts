import { MS_PER_HOUR } from '../../src/utils/timeConstants';
import type { FakeServices } from '../fakes/createFakeServices';
import { DEFAULT_TIME_MS } from '../fakes/FakeClock';
import type { Scenario, ScenarioOptions } from './Scenario';

/** By default it is 05:42, the camera is denied, and the phone points near Polaris. */
function setUpSky(
  { clock, orientation, permissions }: FakeServices,
  {
    elapsedHours = 13,
    headingDeg = 357,
    pitchDeg = 118,
    hasCamera = false,
  } = {},
): void {
  clock.setWallClock(DEFAULT_TIME_MS + elapsedHours * MS_PER_HOUR);
  orientation.setAttitude({ headingDeg, pitchDeg });
  permissions.statuses.camera = hasCamera ? 'granted' : 'denied';
}

const SKY: ScenarioOptions = { route: 'SkyFinder', setUp: setUpSky };

export const SKY_SCENARIOS: Scenario[] = [
  {
    ...SKY,
    name: 'sky/main',
    setUp: (services) =>
      setUpSky(services, { elapsedHours: 9, headingDeg: 20, pitchDeg: 121 }),
  },
  {
    ...SKY,
    name: 'sky/offScreen',
    setUp: (services) => setUpSky(services, { headingDeg: 190, pitchDeg: 128 }),
  },
  {
    ...SKY,
    name: 'sky/flat',
    setUp: (services) => setUpSky(services, { headingDeg: 40, pitchDeg: 4 }),
  },
  {
    ...SKY,
    name: 'sky/dayCamera',
    setUp: (services) =>
      setUpSky(services, {
        elapsedHours: 0,
        headingDeg: 232,
        pitchDeg: 106,
        hasCamera: true,
      }),
  },
  {
    ...SKY,
    name: 'sky/south',
    fix: { lat: -41.3, lon: 174.8 },
    setUp: (services) =>
      setUpSky(services, { elapsedHours: 14, headingDeg: 163, pitchDeg: 118 }),
  },
  {
    ...SKY,
    name: 'sky/lowAccuracy',
    setUp(services) {
      setUpSky(services);
      services.orientation.accuracy = 'low';
      services.orientation.setAttitude({ rollDeg: 15 });
    },
  },
  {
    ...SKY,
    name: 'sky/noCompass',
    setUp(services) {
      setUpSky(services);
      services.orientation.isPresent = false;
    },
  },
  { ...SKY, name: 'sky/cameraDenied', steps: [{ press: 'Turn camera on' }] },
  { ...SKY, name: 'sky/waitingForFix', fix: null },
  { ...SKY, name: 'sky/help', steps: [{ press: 'About Sky Finder' }] },
];
