import { screen, waitFor } from '@testing-library/react-native';
import {
  seedRecording,
  seedSampleTrips,
} from '../../../dev/sampleData/seedTrips';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';

async function renderRecording() {
  const services = createTestServices();
  await seedRecording(services);
  return renderApp({ services, route: 'Odometer' });
}

function renderWithPermission(status) {
  const services = createTestServices();
  services.permissions.statuses.location = status;
  return renderApp({ services, route: 'Odometer' });
}

describe('OdometerScreen', () => {
  it('requests the location permission on Start, and then records', async () => {
    await renderWithPermission('notAsked');

    await pressButton('Start');

    expect(screen.getByText('Recording')).toBeVisible();
  });

  it('explains a denied permission and disables Start', async () => {
    await renderWithPermission('denied');

    expect(screen.getByText('Location access is off')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('offers Resume after Pause', async () => {
    await renderRecording();

    await pressButton('Pause');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeVisible();
  });

  it('keeps recording when Stop is not confirmed', async () => {
    const { stores } = await renderRecording();

    await pressButton('Stop');
    await pressButton('Keep going');

    expect(stores.recording.isRecording).toBe(true);
  });

  it('shows poor reception', async () => {
    const { services } = await renderRecording();

    await runInAct(() => services.location.emitFix({ accuracyM: 65 }));

    expect(screen.getByText('Poor GPS reception')).toBeVisible();
  });

  it('lets a free user export the last trip', async () => {
    const services = createTestServices({ isPro: false });
    await seedSampleTrips(services);
    await renderApp({ services, route: 'Odometer' });

    await pressButton('Export GPX');

    await waitFor(() =>
      expect(services.sharing.sharedFiles).toMatchObject([
        { baseName: 'Cross Mountain' },
      ]),
    );
  });
});
