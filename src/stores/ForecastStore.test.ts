import { flushMicrotasks } from '../../dev/fakes/FakeClock';
import { seedForecast } from '../../dev/sampleData/seedConditions';
import {
  createTestServices,
  launchStores,
} from '../../test/support/launchStores';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../utils/timeConstants';
import { FORECAST_RETRY_DELAY_MS } from './ForecastStore';

const SUMMIT_POSITION = { lat: 35.65, lon: -83.44 };
const SUMMIT = {
  ...SUMMIT_POSITION,
  destination: { id: 'waypoint:summit', name: 'Summit' },
};

async function launchWithCache(
  ageH,
  { isOnline = true, isPro = true, cache = {}, failure = null } = {},
) {
  const services = createTestServices({ isPro });
  services.network.isOnline = isOnline;
  services.forecast.failure = failure;
  seedForecast(services, ageH, cache);
  const { stores } = await launchStores(services);
  stores.location.acquire('status');
  return {
    services,
    forecast: stores.forecast,
    requests: services.forecast.requestedPositions,
  };
}

describe('automatic refresh', () => {
  it.each([
    [6, 0],
    [6.1, 1],
  ])(
    'at launch with a cache %d hours old makes %d requests',
    async (ageH, expectedCount) => {
      const { requests } = await launchWithCache(ageH);

      expect(requests).toHaveLength(expectedCount);
    },
  );

  it('runs when the cache passes 6 hours with the app open', async () => {
    const { services, requests } = await launchWithCache(5.9);

    await services.clock.advanceBy(10 * MS_PER_MINUTE);

    expect(requests).toHaveLength(1);
  });

  it('runs when the network returns', async () => {
    const { services, forecast } = await launchWithCache(9, {
      isOnline: false,
    });

    services.network.setOnline(true);
    await flushMicrotasks();

    expect(forecast.ageMs).toBe(0);
  });

  it('retries a failure once per retry delay', async () => {
    const { services, requests } = await launchWithCache(9, {
      failure: 'rateLimited',
    });

    await services.clock.advanceBy(1.5 * FORECAST_RETRY_DELAY_MS);

    expect(requests).toHaveLength(2);
  });

  it('does not run in the background', async () => {
    const { services, requests } = await launchWithCache(9, {
      isOnline: false,
    });

    services.lifecycle.setForeground(false);
    services.network.setOnline(true);

    expect(requests).toEqual([]);
  });

  it('does not run without Pro', async () => {
    const { requests } = await launchWithCache(9, { isPro: false });

    expect(requests).toEqual([]);
  });

  it('sends no position before the first forecast is requested', async () => {
    const { services, stores } = await launchStores();
    stores.location.acquire('status');

    services.location.emitFix();
    services.network.setOnline(true);
    await services.clock.advanceBy(MS_PER_HOUR);

    expect(services.forecast.requestedPositions).toEqual([]);
  });

  it('follows a user who has travelled far', async () => {
    const { services, requests } = await launchWithCache(1);

    services.location.emitFix(SUMMIT_POSITION);
    await flushMicrotasks();

    expect(requests).toEqual([SUMMIT_POSITION]);
  });

  it('keeps the position of a destination while the user is at home', async () => {
    const { services, requests } = await launchWithCache(9, {
      isOnline: false,
      cache: SUMMIT,
    });

    services.location.emitFix();
    services.network.setOnline(true);
    await flushMicrotasks();

    expect(requests).toEqual([SUMMIT_POSITION]);
  });
});

describe('selectTarget', () => {
  it('returns to an earlier forecast offline', async () => {
    const { services, forecast } = await launchWithCache(1);
    const homeCache = forecast.cache;
    await forecast.selectTarget(SUMMIT);
    services.network.setOnline(false);

    await forecast.selectTarget(homeCache);

    expect(forecast.cache).toBe(homeCache);
  });

  it('ignores a slow response that a later selection superseded', async () => {
    const { services, forecast } = await launchWithCache(1);
    services.forecast.latencyMs = 1000;
    void forecast.selectTarget(SUMMIT);

    await forecast.selectTarget(forecast.cache);
    await services.clock.advanceBy(1000);

    expect(forecast.cache.destination).toBeNull();
  });
});

describe('today', () => {
  it('is the third day of a forecast from two days ago', async () => {
    const { forecast } = await launchWithCache(48, { isOnline: false });

    expect(forecast.today).toEqual(forecast.cache.days[2]);
  });

  it("uses the date at the forecast's position across the date line", async () => {
    const { forecast } = await launchWithCache(0, {
      cache: { utcOffsetS: 13 * 3600 },
    });

    expect(forecast.today.date).toBe('2027-10-17');
  });

  it('is null once every day has passed', async () => {
    const { forecast } = await launchWithCache(7 * 24, { isOnline: false });

    expect(forecast.today).toBeNull();
  });
});
