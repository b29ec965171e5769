import { screen } from '@testing-library/react-native';
import { seedCheckIn } from '../../../dev/sampleData/seedCheckIn';
import {
  seedForecast,
  seedStorm,
} from '../../../dev/sampleData/seedConditions';
import { seedPopulatedUser } from '../../../dev/sampleData/seedPopulatedUser';
import { seedRecording } from '../../../dev/sampleData/seedTrips';
import { createTestServices } from '../../../test/support/launchStores';
import { renderApp, runInAct } from '../../../test/support/renderApp';
import { MAINTENANCE_DELAY_MS } from '../../stores/AppStores';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../utils/timeConstants';

async function renderPopulatedHome({ isPro = true, setUp = undefined } = {}) {
  const services = createTestServices({ isPro });
  services.pressure.isPresent = false;
  await seedPopulatedUser(services);
  await setUp?.(services);
  const app = await renderApp({ services });
  await runInAct(() => services.location.emitFix());
  await runInAct(() => services.clock.advanceBy(MAINTENANCE_DELAY_MS));
  return app;
}

function getValueText(name) {
  return screen.getByRole('button', { name }).props.accessibilityValue.text;
}

it.each([
  ['Medical ID', 'Saved'],
  ['Topo Maps', '2 maps Ready offline'],
  ['Anchor Compass', '1.24 km'],
  ['Trips', '4 saved'],
  ['Weather', 'Thunderstorms, high 18°, low 7°, precipitation 70 %'],
  ['Barometer', '919.4 hPa, Steady'],
  ['Sun & Moon', '18:59 Sunset'],
])('shows the value of %s', async (name, expectedText) => {
  await renderPopulatedHome();

  expect(getValueText(name)).toBe(expectedText);
});

it.each(['Topo Maps', 'Anchor Compass', 'Trips', 'Weather', 'Barometer'])(
  'shows no value on the locked %s tile',
  async (name) => {
    const { stores } = await renderPopulatedHome({ isPro: false });

    await runInAct(() =>
      Promise.all([
        stores.anchors.repository.load(),
        stores.trips.repository.load(),
      ]),
    );

    expect(
      screen.getByRole('button', { name: `${name}, needs Pro` }),
    ).not.toHaveTextContent(/\d/);
  },
);

it('lists no storage keys before the maintenance delay', async () => {
  const services = createTestServices();
  await seedPopulatedUser(services);
  const getAllKeys = jest.spyOn(services.storage, 'getAllKeys');

  await renderApp({ services });

  expect(getAllKeys).not.toHaveBeenCalled();
});

it('counts down to back-by', async () => {
  const { services } = await renderPopulatedHome({
    setUp: (fakes) => seedCheckIn(fakes, 168 * MS_PER_MINUTE),
  });

  await runInAct(() => services.clock.skipBy(MS_PER_MINUTE));

  expect(getValueText('Check-in')).toBe('2 h 47 min Back by 19:30');
});

it('counts down to the alarm during the grace period', async () => {
  await renderPopulatedHome({
    setUp: (services) => seedCheckIn(services, -10 * MS_PER_MINUTE),
  });

  expect(getValueText('Check-in')).toBe('20 min Until the alarm');
});

it.each([
  ['recording', '5.04 km Recording'],
  ['paused', '5.04 km Paused'],
])('shows the distance of a %s trip', async (state, expectedText) => {
  await renderPopulatedHome({
    setUp: (services) => seedRecording(services, state),
  });

  expect(getValueText('Odometer')).toBe(expectedText);
});

it('omits the anchor distance once the fix is stale', async () => {
  const { services } = await renderPopulatedHome();

  await runInAct(() => services.clock.skipBy(3 * MS_PER_MINUTE));

  expect(getValueText('Anchor Compass')).toBeUndefined();
});

it('omits the forecast of a distant position', async () => {
  await renderPopulatedHome({
    setUp: (services) => seedForecast(services, 1, { lat: 40 }),
  });

  expect(getValueText('Weather')).toBeUndefined();
});

it('marks a stale forecast', async () => {
  await renderPopulatedHome({
    setUp: (services) => seedForecast(services, 30),
  });

  expect(getValueText('Weather')).toMatch(/outdated$/);
});

it('reports a storm on the Barometer tile', async () => {
  await renderPopulatedHome({ setUp: seedStorm });

  expect(getValueText('Barometer')).toBe('915.9 hPa, storm warning');
});

it('shows the sunrise after sunset', async () => {
  const { services } = await renderPopulatedHome();

  await runInAct(() => services.clock.skipBy(2.5 * MS_PER_HOUR));

  expect(getValueText('Sun & Moon')).toMatch(/^07:4\d Sunrise$/);
});
