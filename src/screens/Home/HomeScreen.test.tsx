import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';

describe('HomeScreen', () => {
  it('marks exactly the seven Pro tools for a free user', async () => {
    await renderApp({ services: createTestServices({ isPro: false }) });

    expect(screen.getAllByRole('button', { name: /needs Pro/ })).toHaveLength(
      7,
    );
  });

  it('marks no tool for a subscriber', async () => {
    await renderApp();

    expect(screen.queryByRole('button', { name: /needs Pro/ })).toBeNull();
  });

  it('shows fix accuracy, battery and network in the status strip', async () => {
    const { services } = await renderApp();

    await runInAct(() => services.location.emitFix({ accuracyM: 6 }));

    expect(
      screen.getByRole('button', { name: /GPS ±6 m, battery 72 %, Offline/ }),
    ).toBeOnTheScreen();
  });

  it('stops the position watch in the background', async () => {
    const { services } = await renderApp();

    await runInAct(() => services.lifecycle.setForeground(false));

    expect(services.location.activeAccuracy).toBeNull();
  });

  it('lists a failed write among the alerts', async () => {
    const { services, stores } = await renderApp();
    services.storage.isDiskFull = true;
    await runInAct(() => stores.preferences.updateSettings({ theme: 'dark' }));

    await pressButton(/^Alerts/);

    expect(
      screen.getByRole('button', {
        name: /^Changes not saved yet, Free some storage/,
      }),
    ).toBeOnTheScreen();
  });
});
