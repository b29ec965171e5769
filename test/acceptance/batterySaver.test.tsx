import { fireEvent, screen } from '@testing-library/react-native';
import { seedSettings } from '../../dev/sampleData/seedRecords';
import { THEME_COLORS } from '../../src/theme/colors';
import {
  advanceToMinute,
  getTimeAtMinute,
  launchWithCheckIn,
  listMinutes,
} from '../support/checkIn';
import { createTestServices } from '../support/launchStores';
import { pressButton, renderApp, runInAct } from '../support/renderApp';
import { recordWalk, simulateWalk } from '../support/trips/simulateWalk';

const SWITCH_NAME = /^Battery saver/;

function createServices(battery = { level: 0.15, isCharging: false }) {
  const services = createTestServices({ isPro: false });
  services.device.battery = battery;
  return services;
}

describe.each(['Home', 'GetHelp'])('the offer on %s', (route) => {
  it('turns Battery saver on at low battery', async () => {
    const { stores } = await renderApp({ services: createServices(), route });

    await runInAct(() =>
      fireEvent.press(screen.getByRole('switch', { name: SWITCH_NAME })),
    );

    expect(stores.preferences.settings.batterySaverOn).toBe(true);
  });

  it.each([
    { level: 0.21, isCharging: false },
    { level: 0.15, isCharging: true },
  ])('is absent at %j', async (battery) => {
    await renderApp({ services: createServices(battery), route });

    expect(screen.queryByRole('switch', { name: SWITCH_NAME })).toBeNull();
  });
});

it('opens from the low-battery alert', async () => {
  const { navigation } = await renderApp({
    services: createServices(),
    route: 'Knots',
  });

  await pressButton(/^Alerts/);
  await pressButton(/^Battery at 15 %, Turn on Battery saver/);

  expect(navigation.getCurrentRoute().name).toBe('BatterySaver');
});

it.each([
  ['light', 'dark'],
  ['night', 'night'],
])('renders the %s theme as %s', async (theme, expectedTheme) => {
  const services = createServices();
  seedSettings(services, { theme, batterySaverOn: true });

  await renderApp({ services });

  expect(screen.getByText('Backbearing')).toHaveStyle({
    color: THEME_COLORS[expectedTheme].text,
  });
});

describe('during a recording', () => {
  async function enableWhileRecording() {
    const walk = await recordWalk(120, createServices());
    await walk.stores.preferences.updateSettings({ batterySaverOn: true });
    walk.services.lifecycle.setForeground(false);
    return walk;
  }

  it('idles the receiver between fixes', async () => {
    const { services } = await enableWhileRecording();

    await simulateWalk(services, 5);

    expect(services.location.activeAccuracy).toBe('low');
  });

  it('records a 1,200 m walk to within 5 %', async () => {
    const { services, stores } = await enableWhileRecording();

    await simulateWalk(services, 1080);

    expect(Math.abs(stores.recording.trip.distanceM - 1200)).toBeLessThan(60);
  });

  it('keeps one segment when turned on and off', async () => {
    const { services, stores, tripId } = await enableWhileRecording();
    await simulateWalk(services, 300);

    await stores.preferences.updateSettings({ batterySaverOn: false });
    await simulateWalk(services, 60);

    const lastPoint = (await stores.trips.loadPoints(tripId)).at(-1);
    expect(lastPoint.timeMs).toBeGreaterThan(getTimeAtMinute(7));
    expect(lastPoint.segmentIndex).toBe(0);
  });
});

describe('during a check-in', () => {
  async function enableDuringCheckIn() {
    const app = await launchWithCheckIn({ services: createServices() });
    await app.stores.preferences.updateSettings({ batterySaverOn: true });
    app.services.lifecycle.setForeground(false);
    return app;
  }

  it('delivers the alarm on time', async () => {
    const { services } = await enableDuringCheckIn();

    await advanceToMinute(services, 90);

    expect(listMinutes(services.notifications.delivered)).toEqual([90]);
  });

  it('refreshes the last known fix after 10 minutes', async () => {
    const { services, checkIn } = await enableDuringCheckIn();
    services.location.emitFix();

    await advanceToMinute(services, 10);
    services.location.emitFix({ lat: 36.5 });

    expect(checkIn.lastKnownFix.lat).toBe(36.5);
  });
});
