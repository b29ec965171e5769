import type { Scenario } from './Scenario';

export const SHEET_SCENARIOS: Scenario[] = [
  {
    name: 'sheets/discardChanges',
    route: 'AnchorCompass',
    steps: [
      { press: 'Pin this spot' },
      { fill: 'Name', text: 'Bear bag' },
      { press: 'Close' },
      { waitForText: 'Discard changes?' },
    ],
  },
];
