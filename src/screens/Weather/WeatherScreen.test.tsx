import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { seedForecast } from '../../../dev/sampleData/seedConditions';
import { seedRegion } from '../../../dev/sampleData/seedRegions';
import {
  createWaypoint,
  seedWaypoints,
} from '../../../dev/sampleData/seedWaypoints';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';

async function renderWeather({
  ageH = 1,
  cache = {},
  isOnline = false,
  setUp = (_services) => undefined,
} = {}) {
  const services = createTestServices();
  services.network.isOnline = isOnline;
  seedForecast(services, ageH, cache);
  await setUp(services);
  await renderApp({ services, route: 'Weather' });
  await runInAct(() => services.location.emitFix());
  return services;
}

function queryRows() {
  return screen.queryAllByRole('group', { name: /precipitation/ });
}

it('omits the days that have passed', async () => {
  await renderWeather({ ageH: 48 });

  expect(queryRows()).toHaveLength(5);
  expect(queryRows()[0]).toHaveAccessibleName(/^Today: Overcast, high 9°/);
});

it('names the weekday of a date correctly west of UTC', async () => {
  await renderWeather();

  expect(queryRows()[1]).toHaveAccessibleName(/^Sunday:/);
});

it('says when every day has passed', async () => {
  await renderWeather({ ageH: 8 * 24 });

  expect(screen.getByText('This forecast has run out')).toBeVisible();
});

it('shows each null value as a dash', async () => {
  const day = {
    date: '2027-10-17',
    tMaxC: null,
    tMinC: null,
    precipPct: null,
    windKph: null,
    code: null,
  };

  await renderWeather({ cache: { days: [day] } });

  expect(screen.getAllByText('–')).toHaveLength(4);
});

it('says when the forecast is for somewhere far away', async () => {
  await renderWeather({ cache: { lat: 37.49569 } });

  expect(
    screen.getByText('This forecast is for a place 111 km from you.'),
  ).toBeVisible();
});

it('refreshes on a pull', async () => {
  await renderWeather({ isOnline: true });

  await runInAct(() =>
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
  );

  expect(screen.getByText('Updated just now')).toBeVisible();
});

it('explains a failed update above the cached days', async () => {
  const services = await renderWeather({ isOnline: true });
  services.forecast.failure = 'timeout';

  await pressButton('Update forecast');

  expect(screen.getByText(/The connection is too slow/)).toBeVisible();
  expect(queryRows()).toHaveLength(7);
});

it.each([
  [
    'waypoint',
    (services) =>
      seedWaypoints(services, [
        createWaypoint({ name: 'Roan', lat: 36, lon: -82 }),
      ]),
  ],
  [
    'region',
    (services) =>
      seedRegion(services, {
        id: 'roan',
        name: 'Roan',
        bounds: {
          minLat: 35.75,
          maxLat: 36.25,
          minLon: -82.25,
          maxLon: -81.75,
        },
      }),
  ],
])('downloads the forecast for a %s', async (_name, setUp) => {
  const services = await renderWeather({ isOnline: true, setUp });

  await pressButton(/^Change place/);
  await pressButton('Roan, Not downloaded');

  expect(services.forecast.requestedPositions).toEqual([{ lat: 36, lon: -82 }]);
  expect(
    screen.getByRole('button', { name: /^Change place: Roan/ }),
  ).toBeVisible();
});

it('links the attribution to Open-Meteo', async () => {
  const services = await renderWeather();

  fireEvent.press(
    screen.getByRole('link', { name: /Weather data by Open-Meteo/ }),
  );

  expect(services.links.openedUrls).toEqual(['https://open-meteo.com/']);
});
