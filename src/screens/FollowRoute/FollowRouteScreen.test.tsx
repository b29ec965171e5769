import { screen } from '@testing-library/react-native';
import { seedRoute } from '../../../dev/sampleData/seedRoutes';
import {
  createPathPoints,
  toPosition,
} from '../../../test/support/guidance/trailShapes';
import { createTestServices } from '../../../test/support/launchStores';
import { renderApp, runInAct } from '../../../test/support/renderApp';

// prettier-ignore
const EASTWARD_POINTS = createPathPoints([[0, 0], [800, 0]]);

async function renderRouteAt(eastM) {
  const services = createTestServices();
  await seedRoute(services, { id: 'east', name: 'East' }, EASTWARD_POINTS);
  await renderApp({
    services,
    route: 'FollowRoute',
    params: { routeId: 'east' },
  });
  await screen.findByLabelText(/^To the end/);
  await runInAct(() => services.location.emitFix(toPosition(eastM, 0)));
}

describe('FollowRouteScreen', () => {
  it('points forwards along the route', async () => {
    await renderRouteAt(300);

    expect(
      await screen.findByLabelText('Compass, arrow at 90° true'),
    ).toBeOnTheScreen();
  });

  it('reports arrival at the end', async () => {
    await renderRouteAt(795);

    expect(await screen.findByText('You have arrived')).toBeOnTheScreen();
  });
});
