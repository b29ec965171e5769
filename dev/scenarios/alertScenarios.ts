import { MAINTENANCE_DELAY_MS } from '../../src/stores/AppStores';
import { seedStorm } from '../sampleData/seedConditions';
import { seedRecording } from '../sampleData/seedTrips';
import type { Scenario } from './Scenario';
import { setLowBattery } from './sharedStates';

function createRecordingScenario(name: string, time: string): Scenario {
  return {
    name,
    route: 'Odometer',
    async setUp(services) {
      services.clock.setWallClock(Date.parse(`2027-10-16T${time}-04:00`));
      await seedRecording(services);
    },
    run: ({ services }) => services.clock.advanceBy(MAINTENANCE_DELAY_MS),
    steps: [{ waitForText: 'back · dark at' }],
  };
}

const LATE_RECORDING = createRecordingScenario('alerts/turnAroundNow', '18:10');

export const ALERT_SCENARIOS: Scenario[] = [
  { name: 'alerts/lowBattery', setUp: setLowBattery },
  createRecordingScenario('alerts/turnAroundPlanned', '14:00'),
  createRecordingScenario('alerts/turnAroundSoon', '17:25'),
  LATE_RECORDING,
  {
    ...LATE_RECORDING,
    name: 'alerts/turnAroundOff',
    steps: [{ press: 'Turn off the turn-around alert' }],
  },
  {
    ...LATE_RECORDING,
    name: 'alerts/list',
    async setUp(services) {
      await LATE_RECORDING.setUp?.(services);
      seedStorm(services);
      setLowBattery(services);
    },
    steps: [{ waitForText: 'back · dark at' }, { press: 'Alerts' }],
  },
];
