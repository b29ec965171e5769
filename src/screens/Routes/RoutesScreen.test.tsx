import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { seedRecords } from '../../../dev/sampleData/seedRecords';
import { seedRoute } from '../../../dev/sampleData/seedRoutes';
import { createTestServices } from '../../../test/support/launchStores';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { createWalkPoints } from '../../../test/support/trips/createWalkPoints';
import { parseGpx } from '../../domain/gpx/parseGpx';

async function openRouteSheet(records = {}) {
  const services = createTestServices();
  await seedRoute(
    services,
    { id: 'ridge', name: 'Ridge' },
    createWalkPoints(301),
  );
  seedRecords(services, records);
  const app = await renderApp({ services, route: 'Routes' });
  await pressButton(/^Ridge, 300 m/);
  await screen.findByRole('img', { name: /^Breadcrumb trail/ });
  return app;
}

describe('RoutesScreen', () => {
  it('leads from the empty list to the import', async () => {
    const { navigation } = await renderApp({ route: 'Routes' });
    expect(await screen.findByText('No routes yet')).toBeVisible();

    await pressButton('Import GPX');

    expect(navigation.getCurrentRoute().name).toBe('GpxImport');
  });

  it.each([
    ['Follow', 'FollowRoute'],
    ['Show on map', 'Map'],
  ])('passes the route from %s to %s', async (label, name) => {
    const { navigation } = await openRouteSheet();

    await pressButton(label);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name,
      params: { routeId: 'ridge' },
    });
  });

  it('lists a renamed route', async () => {
    await openRouteSheet();

    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'North ridge');
    await pressButton('Save');
    await pressButton('Close');

    expect(
      screen.getByRole('button', { name: /^North ridge, / }),
    ).toBeVisible();
  });

  it('exports every point', async () => {
    const { sharedFiles } = (await openRouteSheet()).services.sharing;

    await pressButton('Export');

    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    const { tracks } = await parseGpx(sharedFiles[0].text);
    expect(tracks[0].segments.flat()).toHaveLength(301);
  });

  it('deletes a route with its points', async () => {
    const { services } = await openRouteSheet();

    await pressButton('Delete');
    await pressButton('Delete route');

    expect(await screen.findByText('No routes yet')).toBeVisible();
    expect(
      [...services.storage.entries.keys()].filter((key) =>
        key.includes('route:'),
      ),
    ).toEqual([]);
  });

  it('warns when part of a route is damaged', async () => {
    await openRouteSheet({ 'points:route:ridge:1': 'damaged' });

    expect(
      screen.getByText('Part of this route cannot be read'),
    ).toBeOnTheScreen();
  });
});
