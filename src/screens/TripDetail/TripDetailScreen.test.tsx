import { fireEvent, screen } from '@testing-library/react-native';
import { seedTrip } from '../../../dev/sampleData/seedTrips';
import { createTestServices } from '../../../test/support/launchStores';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { createWalkPoints } from '../../../test/support/trips/createWalkPoints';

/** A climb from 800 m to 860 m over 600 m. */
async function renderTripDetail(services = createTestServices(), fields = {}) {
  await seedTrip(
    services,
    { id: 'ridge', name: 'Ridge', ...fields },
    createWalkPoints(601, (index) => ({ altM: 800 + index / 10 })),
  );
  const app = await renderApp({
    services,
    route: 'TripDetail',
    params: { tripId: 'ridge' },
  });
  const chart = await screen.findByLabelText(/^Elevation chart/);
  return { ...app, chart };
}

describe('TripDetailScreen', () => {
  it('selects the highest point at first', async () => {
    await renderTripDetail();

    expect(screen.getByText('860 m at 600 m')).toBeVisible();
  });

  it('shows the scrubbed point', async () => {
    const { chart } = await renderTripDetail();
    fireEvent(chart, 'layout', {
      nativeEvent: { layout: { width: 300, height: 140 } },
    });

    fireEvent(chart, 'responderMove', { nativeEvent: { locationX: 129 } });

    expect(screen.getByText('830 m at 300 m')).toBeVisible();
  });

  it('steps back by a tenth of the trip for a screen reader', async () => {
    const { chart } = await renderTripDetail();

    fireEvent(chart, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(chart).toHaveAccessibilityValue({ text: '854 m at 540 m' });
  });

  it('draws the track on the map', async () => {
    const { services } = await renderTripDetail();

    expect(services.MapView.getRenderer().getFeatures('track')).toHaveLength(1);
  });

  it('draws the track on a grid in a build with no map', async () => {
    const services = createTestServices();
    services.tiles.isConfigured = false;

    await renderTripDetail(services);

    expect(screen.getByLabelText(/^Breadcrumb trail/)).toBeVisible();
  });

  it.each([
    ['2027-10-08', '2027-10-12', '8–12 October'],
    ['2027-09-28', '2027-10-02', '28 September–2 October'],
    ['2026-12-30', '2027-01-03', '30 December 2026–3 January'],
  ])(
    'dates a trip from %s to %s as %s',
    async (startDate, endDate, expected) => {
      await renderTripDetail(createTestServices(), {
        startedAt: `${startDate}T12:00:00Z`,
        endedAt: `${endDate}T12:00:00Z`,
      });

      expect(screen.getByText(expected)).toBeVisible();
    },
  );

  it('renames the trip', async () => {
    const { services } = await renderTripDetail();

    await pressButton('Trip options');
    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), ' North ridge ');
    await pressButton('Save');

    await renderApp({ services, route: 'Trips' });
    expect(await screen.findByText('North ridge')).toBeVisible();
  });

  it('deletes the trip only after confirmation', async () => {
    const { stores } = await renderTripDetail();
    await pressButton('Trip options');
    await pressButton('Delete');
    expect(stores.trips.savedTrips).toHaveLength(1);

    await pressButton('Delete trip');

    expect(stores.trips.savedTrips).toEqual([]);
  });

  it('reports a damaged chunk', async () => {
    const services = createTestServices();
    services.storage.damagedKeys.add('points:trip:ridge:1');

    await renderTripDetail(services);

    expect(
      screen.getByText('Part of this track could not be opened'),
    ).toBeVisible();
  });
});
