import type { Scenario, ScenarioContext } from './Scenario';

function turnLightOn({ stores }: ScenarioContext): void {
  stores.torch.setSteadyLight(true);
}

export const LIGHT_SCENARIOS: Scenario[] = [
  { name: 'light/on', run: turnLightOn },
  {
    name: 'light/noTorch',
    setUp: ({ torch }) => {
      torch.hasHardware = false;
    },
    run: turnLightOn,
  },
];
