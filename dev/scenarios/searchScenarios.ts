import type { Scenario } from './Scenario';

function createSearchScenario(name: string, query: string): Scenario {
  return {
    name: `search/${name}`,
    route: 'Search',
    steps: [{ fill: 'Search tools and guides', text: query }],
  };
}

export const SEARCH_SCENARIOS: Scenario[] = [
  { name: 'search/empty', route: 'Search', isKeyboardOpen: true },
  createSearchScenario('guides', 'cold'),
  createSearchScenario('knots', 'tie tarp'),
  createSearchScenario('tools', 'signal'),
  createSearchScenario('noResults', 'qzxqzx'),
];
