import { MS_PER_HOUR } from '../../src/utils/timeConstants';
import type { Scenario } from './Scenario';
import { createPermissionSetUp } from './sharedStates';

const route = 'SunMoon';

/** On about the default longitude, so that the scenario's time zone applies. */
const POND_INLET = { lat: 72.7, lon: -77.96 };
const PATAGONIA = { lat: -49.33, lon: -72.89 };

function createClockSetUp(time: string): Scenario['setUp'] {
  return ({ clock }) => clock.setWallClock(Date.parse(time));
}

export const SUN_MOON_SCENARIOS: Scenario[] = [
  { name: 'sunMoon/today', route },
  {
    name: 'sunMoon/night',
    route,
    setUp: createClockSetUp('2027-10-22T21:30-04:00'),
  },
  {
    name: 'sunMoon/chosenDate',
    route,
    steps: [
      { press: 'Choose a date' },
      { fill: 'Date', text: '2027-11-07' },
      { press: 'Confirm' },
    ],
  },
  {
    name: 'sunMoon/twelveHourClock',
    route,
    setUp({ device }) {
      device.locale.uses24HourClock = false;
    },
    steps: [{ press: 'Previous day' }, { press: 'Previous day' }],
  },
  {
    name: 'sunMoon/polarDay',
    route,
    fix: POND_INLET,
    setUp: createClockSetUp('2028-06-21T15:00-04:00'),
  },
  {
    name: 'sunMoon/polarNight',
    route,
    fix: POND_INLET,
    setUp: createClockSetUp('2027-12-21T15:00-05:00'),
  },
  {
    name: 'sunMoon/southernHemisphere',
    route,
    fix: PATAGONIA,
    setUp: createClockSetUp('2027-11-02T10:00-04:00'),
  },
  {
    name: 'sunMoon/lastKnownPosition',
    route,
    fix: null,
    async run({ services }) {
      services.location.emitFix();
      await services.clock.skipBy(17 * MS_PER_HOUR);
    },
  },
  { name: 'sunMoon/waitingForFix', route, records: 'empty', fix: null },
  {
    name: 'sunMoon/denied',
    route,
    records: 'empty',
    setUp: createPermissionSetUp({ location: 'denied' }),
  },
  { name: 'sunMoon/help', route, steps: [{ press: 'About Sun & Moon' }] },
];
