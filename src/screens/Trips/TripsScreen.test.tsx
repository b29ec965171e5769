import { screen } from '@testing-library/react-native';
import { seedTrip } from '../../../dev/sampleData/seedTrips';
import { createTestServices } from '../../../test/support/launchStores';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { createWalkPoints } from '../../../test/support/trips/createWalkPoints';

describe('TripsScreen', () => {
  it('lists distance, gain and duration, newest first', async () => {
    const services = createTestServices();
    await seedTrip(
      services,
      { id: 'a', name: 'Older', startedAt: '2026-05-01T12:00:00Z' },
      createWalkPoints(61),
    );
    await seedTrip(
      services,
      { id: 'b', name: 'Newer', gainM: 120 },
      createWalkPoints(1201),
    );

    await renderApp({ services, route: 'Trips' });

    const [firstRow, secondRow] = await screen.findAllByRole('button', {
      name: /gain/,
    });
    expect(firstRow).toHaveAccessibleName(
      /^Newer, .*, 1.20 km, 120 m gain, 20 min$/,
    );
    expect(secondRow).toHaveAccessibleName(/^Older, /);
  });

  it('leads from the empty list to the Odometer', async () => {
    const { navigation } = await renderApp({ route: 'Trips' });
    expect(await screen.findByText('No trips yet')).toBeVisible();

    await pressButton('Record a trip');

    expect(navigation.getCurrentRoute().name).toBe('Odometer');
  });
});
