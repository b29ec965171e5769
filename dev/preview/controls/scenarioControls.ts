import type { Scenario } from '../../scenarios/Scenario';
import { createSelect, type Control } from './controlElements';

const NO_SCENARIO = '(stored records)';

export function createScenarioControls(
  scenarios: readonly Scenario[],
): Control[] {
  const names = scenarios.map((scenario) => scenario.name).sort();
  return [
    createSelect('Name', [NO_SCENARIO, ...names], {
      get: () =>
        new URLSearchParams(location.search).get('scenario') ?? NO_SCENARIO,
      set: (name) => {
        location.search =
          name === NO_SCENARIO ? '' : `scenario=${encodeURIComponent(name)}`;
      },
    }),
  ];
}
