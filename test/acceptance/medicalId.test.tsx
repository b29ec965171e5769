import { cleanup, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices, launchStores } from '../support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
  selectOption,
  typeText,
} from '../support/renderApp';

const EXPECTED_TITLE = 'Medical ID: Robin Okafor';
const EXPECTED_LINES = [
  'Allergies: Penicillin',
  'Blood type: O−',
  'Call Sam: +1 865 555 0142',
];
const EXPECTED_NOTIFICATION = {
  kind: 'medicalId',
  title: EXPECTED_TITLE,
  body: EXPECTED_LINES.join('\n'),
};

async function enterMedicalIdAndLock() {
  const services = createTestServices({ isPro: false });
  await renderApp({ services, route: 'MedicalId' });
  await pressButton('Create Medical ID');
  typeText('Full name', 'Robin Okafor');
  await selectOption('O negative');
  typeText('Allergies', 'Penicillin');
  await pressButton('Add emergency contact');
  typeText('Name of contact 1', 'Sam');
  typeText('Phone number of contact 1', '+1 865 555 0142');
  await pressButton('Save');
  await runInAct(() =>
    fireEvent.press(screen.getByRole('switch', { name: /^Lock screen/ })),
  );
  await runInAct(() => services.lifecycle.setForeground(false));
  return services;
}

describe('acceptance check 10: Medical ID', () => {
  it('shows the summary in the notification and the widget of a locked phone', async () => {
    const services = await enterMedicalIdAndLock();

    expect(services.notifications.displayed).toMatchObject([
      EXPECTED_NOTIFICATION,
    ]);
    expect(services.widgets.snapshot.medicalId).toEqual({
      title: EXPECTED_TITLE,
      lines: EXPECTED_LINES,
    });
  });

  it('restores the notification after a reboot, with no screen open', async () => {
    const services = await enterMedicalIdAndLock();
    cleanup();
    services.notifications.simulateReboot();

    await launchStores(services);

    expect(services.notifications.displayed).toMatchObject([
      EXPECTED_NOTIFICATION,
    ]);
  });
});
