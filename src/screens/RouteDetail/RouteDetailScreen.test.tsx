import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_POSITION } from '../../../dev/fakes/FakeLocationSource';
import { FAKE_DOWNLOAD_DURATION_MS } from '../../../dev/fakes/FakeTileStore';
import { seedRecords } from '../../../dev/sampleData/seedRecords';
import { seedRegion } from '../../../dev/sampleData/seedRegions';
import { seedRoute } from '../../../dev/sampleData/seedRoutes';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';
import { createWalkPoints } from '../../../test/support/trips/createWalkPoints';
import { parseGpx } from '../../domain/gpx/parseGpx';

async function openRouteDetail(setUp = (_services) => undefined) {
  const services = createTestServices();
  await seedRoute(
    services,
    { id: 'ridge', name: 'Ridge' },
    createWalkPoints(301),
  );
  setUp(services);
  const app = await renderApp({ services, route: 'Routes' });
  await pressButton(/^Ridge, 300 m/);
  await screen.findByRole('img', { name: /^Scale/ });
  return app;
}

async function selectOption(name) {
  await pressButton('Route options');
  await pressButton(name);
}

describe('RouteDetailScreen', () => {
  it.each([
    ['Follow', 'FollowRoute', { routeId: 'ridge' }],
    ['Open map', 'Map', { routeIds: ['ridge'] }],
  ])('passes the route from %s to %s', async (label, name, params) => {
    const { navigation } = await openRouteDetail();

    await pressButton(label);

    expect(navigation.getCurrentRoute()).toMatchObject({ name, params });
  });

  it('warns when a map covers only the start of the route', async () => {
    const { lat, lon } = DEFAULT_POSITION;
    const bounds = {
      minLat: lat - 0.001,
      minLon: lon - 0.001,
      maxLat: lat + 0.001,
      maxLon: lon + 0.001,
    };

    await openRouteDetail((services) => seedRegion(services, { bounds }));

    expect(
      screen.getByText('Part of this route has no offline map'),
    ).toBeVisible();
  });

  it('does not count an unfinished download as a map', async () => {
    await openRouteDetail((services) =>
      seedRegion(services, { state: 'queued', progress: 0.9 }),
    );

    expect(screen.getByText('No offline map for this route')).toBeVisible();
  });

  it('downloads a map that covers the route', async () => {
    const { services } = await openRouteDetail(({ network }) =>
      network.setOnline(true),
    );

    await pressButton('Download its map');
    await pressButton('Download');
    await pressButton('Start download');
    await runInAct(() => services.clock.advanceBy(FAKE_DOWNLOAD_DURATION_MS));
    await pressButton('Go back');

    expect(await screen.findByText('Map ready offline')).toBeVisible();
  });

  it('lists a renamed route', async () => {
    await openRouteDetail();

    await selectOption('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'North ridge');
    await pressButton('Save');
    await pressButton('Go back');

    expect(
      screen.getByRole('button', { name: /^North ridge, / }),
    ).toBeVisible();
  });

  it('exports every point', async () => {
    const { sharedFiles } = (await openRouteDetail()).services.sharing;

    await selectOption('Export GPX');

    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    const { tracks } = await parseGpx(sharedFiles[0].text);
    expect(tracks[0].segments.flat()).toHaveLength(301);
  });

  it('deletes a route with its points', async () => {
    const { services } = await openRouteDetail();

    await selectOption('Delete');
    await pressButton('Delete route');

    expect(await screen.findByText('No routes yet')).toBeVisible();
    expect(
      [...services.storage.entries.keys()].filter((key) =>
        key.includes('route:'),
      ),
    ).toEqual([]);
  });

  it('warns when part of a route is damaged', async () => {
    await openRouteDetail((services) =>
      seedRecords(services, { 'points:route:ridge:1': 'damaged' }),
    );

    expect(screen.getByText('Part of this route cannot be read')).toBeVisible();
  });
});
