import { screen } from '@testing-library/react-native';
import { seedSighting } from '../../../dev/sampleData/seedSightings';
import { createTestServices } from '../../../test/support/launchStores';
import { pressButton, renderApp } from '../../../test/support/renderApp';

const DETAIL = { route: 'SightingDetail', params: { sightingId: 'foxglove' } };

async function renderSightingDetail(
  fix = { lat: 36.51, lon: -84.31, accuracyM: 5 },
) {
  const services = createTestServices();
  await seedSighting(services, 'foxglove', 0, fix);
  const app = await renderApp({ services, ...DETAIL });
  await screen.findByText('Purple foxglove');
  return app;
}

describe('SightingDetailScreen', () => {
  it('shows the saved warning', async () => {
    await renderSightingDetail();

    expect(
      screen.getByRole('alert', { name: 'Warning: Deadly poisonous' }),
    ).toBeVisible();
  });

  it('opens the map with a marker', async () => {
    const { navigation } = await renderSightingDetail();

    await pressButton('Show on map');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Map',
      params: { marker: { lat: 36.51, lon: -84.31, name: 'Purple foxglove' } },
    });
  });

  it('offers no map without a location', async () => {
    await renderSightingDetail(null);

    expect(screen.getByText(/^No location/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Show on map' })).toBeNull();
  });

  it('deletes the sighting only after confirmation', async () => {
    const { services, stores } = await renderSightingDetail();
    await pressButton('Delete');
    expect(stores.sightings.savedSightings).toHaveLength(1);

    await pressButton('Delete sighting');
    await renderApp({ services, ...DETAIL });

    expect(await screen.findByText('Sighting not found')).toBeVisible();
  });
});
