import { SCREENS } from '../../src/navigation/screens';
import { SCENARIOS } from './scenarios';

it('has a scenario for every route', () => {
  const coveredRoutes = SCENARIOS.map(({ route = 'Home' }) => route);

  const missingRoutes = Object.keys(SCREENS).filter(
    (route) => !coveredRoutes.includes(route),
  );

  expect(missingRoutes).toEqual([]);
});

it('gives every scenario a unique name', () => {
  const names = SCENARIOS.map(({ name }) => name);

  expect(names).toEqual([...new Set(names)]);
});
