import { seedRecording } from '../sampleData/seedTrips';
import type { Scenario } from './Scenario';
import { setLowBattery } from './sharedStates';

export const GET_HELP_SCENARIOS: Scenario[] = [
  { name: 'getHelp/populated', route: 'GetHelp' },
  {
    name: 'getHelp/lost',
    route: 'GetHelp',
    isPro: false,
    steps: [{ press: 'Lost' }],
  },
  {
    name: 'getHelp/recording',
    route: 'GetHelp',
    setUp: (services) => seedRecording(services),
    steps: [{ press: 'Lost' }],
  },
  {
    name: 'getHelp/noSignal',
    route: 'GetHelp',
    isPro: false,
    steps: [{ press: 'No signal' }],
  },
  {
    name: 'getHelp/text',
    route: 'GetHelp',
    steps: [{ press: 'Text for help' }],
  },
  { name: 'getHelp/abroad', route: 'GetHelp', steps: [{ press: 'Abroad' }] },
  {
    name: 'getHelp/mayday',
    route: 'GetHelp',
    steps: [{ press: 'No signal' }, { press: 'Mayday by radio' }],
  },
  {
    name: 'getHelp/noFix',
    route: 'GetHelp',
    records: 'empty',
    fix: null,
    setUp: setLowBattery,
  },
];
