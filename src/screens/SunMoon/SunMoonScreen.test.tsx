import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';
import { MS_PER_HOUR } from '../../utils/timeConstants';

async function renderSunMoon(position = {}) {
  const services = createTestServices({ isPro: false });
  await renderApp({ services, route: 'SunMoon' });
  await runInAct(() => services.location.emitFix(position));
  return services;
}

async function chooseDate(date) {
  await pressButton(/^Choose a date/);
  fireEvent.changeText(await screen.findByLabelText('Date'), date);
  await pressButton('Confirm');
}

it('shows the daylight left to a free user', async () => {
  await renderSunMoon();

  expect(
    screen.getByRole('group', { name: 'Daylight left 2 h 17 min' }),
  ).toBeVisible();
});

it('shows sunrise an hour earlier on the day that daylight saving ends', async () => {
  await renderSunMoon();
  await chooseDate('2027-11-06');
  expect(screen.getByRole('group', { name: /^Sunrise 08:0\d/ })).toBeVisible();

  await pressButton('Next day');

  expect(screen.getByRole('group', { name: /^Sunrise 07:0\d/ })).toBeVisible();
});

it.each([
  ['2028-06-21', 'Polar day Sun does not set'],
  ['2027-12-21', 'Polar night Sun does not rise'],
])('on %s in the Arctic shows "%s"', async (date, name) => {
  await renderSunMoon({ lat: 72.7, lon: -77.96 });

  await chooseDate(date);

  expect(screen.getByRole('group', { name })).toBeVisible();
});

it.each([
  [36, 'left'],
  [-36, 'right'],
])('at latitude %d draws a waning moon lit from the %s', async (lat, side) => {
  await renderSunMoon({ lat });

  expect(
    screen.getByRole('img', { name: `Moon, lit from the ${side}` }),
  ).toBeVisible();
});

it('says when it uses the last known position', async () => {
  const services = await renderSunMoon();

  await runInAct(() => services.clock.skipBy(MS_PER_HOUR));

  expect(
    screen.getByText('These times are for where you were today at 16:42.'),
  ).toBeVisible();
});

it('moves to the next date at midnight', async () => {
  const services = await renderSunMoon();

  await runInAct(() => services.clock.skipBy(8 * MS_PER_HOUR));

  expect(screen.getByText('Today, 17 October')).toBeVisible();
});

it('waits for GPS when no position is known', async () => {
  await renderApp({ route: 'SunMoon' });

  expect(
    screen.getByRole('heading', { name: 'Waiting for GPS' }),
  ).toBeVisible();
});
