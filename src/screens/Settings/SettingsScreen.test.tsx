import { fireEvent, screen } from '@testing-library/react-native';
import { seedCheckIn } from '../../../dev/sampleData/seedCheckIn';
import { seedSettings } from '../../../dev/sampleData/seedRecords';
import { createPopulatedServices } from '../../../test/support/backup';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';
import { WRITE_RETRY_DELAY_MS } from '../../storage/WriteQueue';
import { MS_PER_HOUR } from '../../utils/timeConstants';

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await runInAct(() => fireEvent.press(control));
}

function renderSettings(services = createTestServices()) {
  return renderApp({ services, route: 'Settings' });
}

it('applies the units to another screen after a relaunch', async () => {
  const { services } = await renderSettings(await createPopulatedServices());

  await pressControl('radio', 'Imperial');

  await renderApp({ services, route: 'Trips' });
  expect(
    await screen.findByRole('button', { name: /Cross Mountain.* mi\b/ }),
  ).toBeVisible();
});

it('selects the night theme', async () => {
  const { stores } = await renderSettings();

  await pressControl('radio', 'Night');

  expect(stores.preferences.settings.theme).toBe('night');
});

it('turns on Battery saver', async () => {
  const { stores } = await renderSettings();

  await pressControl('switch', /^Battery saver/);

  expect(stores.preferences.settings.batterySaverOn).toBe(true);
});

it('explains that Battery saver overrides the light theme', async () => {
  const services = createTestServices();
  seedSettings(services, { theme: 'light', batterySaverOn: true });

  await renderSettings(services);

  expect(screen.getByText(/keeps the screen dark/)).toBeVisible();
});

it.each([
  ['Move MGRS up', ['mgrs', 'plusCode', 'utm', 'latLon']],
  ['Move UTM down', ['plusCode', 'mgrs', 'latLon', 'utm']],
])('reorders the formats with "%s"', async (buttonName, expectedOrder) => {
  const { stores } = await renderSettings();

  await pressButton(buttonName);

  expect(stores.preferences.settings.coordOrder).toEqual(expectedOrder);
});

describe('after a failed write', () => {
  async function renderWithFailedWrite() {
    const { services } = await renderSettings();
    services.storage.isDiskFull = true;
    await pressControl('radio', 'Imperial');
    return services;
  }

  it('says what to do', async () => {
    await renderWithFailedWrite();

    expect(screen.getByText('Keep Backbearing open')).toBeVisible();
  });

  it('removes the advice once a retry succeeds', async () => {
    const services = await renderWithFailedWrite();
    services.storage.isDiskFull = false;

    await runInAct(() => services.clock.advanceBy(WRITE_RETRY_DELAY_MS));

    expect(screen.queryByText('Keep Backbearing open')).toBeNull();
  });
});

describe('with an unreadable record', () => {
  async function renderWithUnreadableWaypoint() {
    const { services, stores } = await renderSettings();
    services.storage.entries.set('waypoint:camp', '{');
    await runInAct(() => stores.waypoints.repository.load());
  }

  it('names its kind', async () => {
    await renderWithUnreadableWaypoint();

    expect(screen.getByText(/could not open 1 waypoint\./)).toBeVisible();
  });

  it('clears the banner and the alert when it is deleted', async () => {
    await renderWithUnreadableWaypoint();

    await pressButton('Repair or delete');
    await pressButton('Delete damaged items');

    expect(screen.queryAllByText(/could not open|damaged item/)).toEqual([]);
  });
});

describe('Erase all data', () => {
  async function confirmErase() {
    await pressButton(/^Erase all data/);
    await pressControl('switch', 'I know this cannot be undone');
    await pressButton('Erase everything');
  }

  it('needs an acknowledgement first', async () => {
    await renderSettings();

    await pressButton(/^Erase all data/);

    expect(
      screen.getByRole('button', { name: 'Erase everything' }),
    ).toBeDisabled();
  });

  it('warns about a running check-in', async () => {
    const services = createTestServices();
    seedCheckIn(services, MS_PER_HOUR);
    await renderSettings(services);

    await pressButton(/^Erase all data/);

    expect(
      screen.getByText('Your check-in will be cancelled'),
    ).toBeOnTheScreen();
  });

  it('returns to Home', async () => {
    const { navigation } = await renderSettings();

    await confirmErase();

    await screen.findByText('All data was erased');
    expect(navigation.getCurrentRoute().name).toBe('Home');
  });

  it('reports data that remains', async () => {
    const { services } = await renderSettings(await createPopulatedServices());
    services.keychain.writeError = new Error('The keychain is locked');

    await confirmErase();

    expect(
      await screen.findByText('Some data is still on this phone'),
    ).toBeOnTheScreen();
  });
});
