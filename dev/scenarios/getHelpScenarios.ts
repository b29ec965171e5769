import type { Scenario } from './Scenario';

export const GET_HELP_SCENARIOS: Scenario[] = [
  { name: 'getHelp/populated', route: 'GetHelp' },
  {
    name: 'getHelp/lost',
    route: 'GetHelp',
    isPro: false,
    steps: [{ scrollToEnd: true }],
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
    steps: [{ press: 'Mayday by radio' }],
  },
  {
    name: 'getHelp/noFix',
    route: 'GetHelp',
    records: 'empty',
    fix: null,
    setUp: ({ device }) => {
      device.battery = { level: 0.12, isCharging: false };
    },
  },
];
