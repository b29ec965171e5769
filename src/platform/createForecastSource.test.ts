import { DEFAULT_TIME_MS } from '../../dev/fakes/FakeClock';
import { DEFAULT_POSITION } from '../../dev/fakes/FakeLocationSource';
import { seedForecast } from '../../dev/sampleData/seedConditions';
import { createSampleForecast } from '../../test/fakes/FakeForecastSource';
import { createOpenMeteoBody } from '../../test/support/conditions/createOpenMeteoBody';
import { startHttpServer } from '../../test/support/conditions/startHttpServer';
import {
  createTestServices,
  launchStores,
} from '../../test/support/launchStores';
import { createForecastSource, getBaseUrl } from './createForecastSource';

let server;

beforeEach(async () => {
  server = await startHttpServer();
  server.setResponse(200, createOpenMeteoBody());
});

afterEach(() => server.stopServer());

function createSource(options = {}) {
  return createForecastSource({ baseUrl: server.baseUrl, ...options });
}

async function refreshCachedForecast(options = {}) {
  const services = { ...createTestServices(), forecast: createSource(options) };
  seedForecast(services, 9);
  const { stores } = await launchStores(services);
  const previousCache = stores.forecast.cache;
  await stores.forecast.refreshForecast();
  return {
    failure: stores.forecast.failedRequest?.failure,
    isCacheIntact: stores.forecast.cache === previousCache,
  };
}

describe('request', () => {
  it('sends rounded coordinates and the daily fields, and nothing else', async () => {
    await createSource({ apiKey: '' }).fetchForecast(DEFAULT_POSITION);

    const [url] = server.requestUrls;
    expect(url.pathname).toBe('/v1/forecast');
    expect(Object.fromEntries(url.searchParams)).toEqual({
      latitude: '36.50',
      longitude: '-84.26',
      daily:
        'temperature_2m_max,temperature_2m_min,precipitation_probability_max,wind_speed_10m_max,weather_code',
      timezone: 'auto',
      forecast_days: '7',
    });
  });

  it('sends the API key', async () => {
    await createSource({ apiKey: 'test-key' }).fetchForecast(DEFAULT_POSITION);

    expect(server.requestUrls[0].searchParams.get('apikey')).toBe('test-key');
  });

  it.each([
    ['test-key', 'https://customer-api.open-meteo.com'],
    ['', 'https://api.open-meteo.com'],
    [undefined, 'https://api.open-meteo.com'],
  ])('with the key %j selects %s', (apiKey, expectedUrl) => {
    expect(getBaseUrl(apiKey)).toBe(expectedUrl);
  });
});

describe('response', () => {
  it('becomes a forecast', async () => {
    const forecast = await createSource().fetchForecast(DEFAULT_POSITION);

    expect(forecast).toEqual(createSampleForecast(DEFAULT_TIME_MS));
  });

  it('keeps a null value as null', async () => {
    server.setResponse(
      200,
      createOpenMeteoBody({ wind_speed_10m_max: Array(7).fill(null) }),
    );

    const { days } = await createSource().fetchForecast(DEFAULT_POSITION);

    expect(days[0].windKph).toBeNull();
  });
});

describe('failure', () => {
  const nulls = Array(7).fill(null);
  const bodyWithoutValues = createOpenMeteoBody({
    temperature_2m_max: nulls,
    temperature_2m_min: nulls,
    precipitation_probability_max: nulls,
    wind_speed_10m_max: nulls,
    weather_code: nulls,
  });

  it.each([
    ['status 400', [400, '{"error":true,"reason":"Bad latitude"}'], 'rejected'],
    ['status 429', [429, '{"error":true,"reason":"Limit"}'], 'rateLimited'],
    ['status 502', [502, 'Bad Gateway', 'text/plain'], 'rejected'],
    [
      'a captive portal',
      [200, '<html>Sign in</html>', 'text/html'],
      'invalidResponse',
    ],
    ['an empty body', [200, ''], 'invalidResponse'],
    [
      'truncated JSON',
      [200, createOpenMeteoBody().slice(0, 200)],
      'invalidResponse',
    ],
    [
      'a short series',
      [200, createOpenMeteoBody({ weather_code: [3] })],
      'invalidResponse',
    ],
    ['only null values', [200, bodyWithoutValues], 'invalidResponse'],
  ])(
    'of %s is reported with the cache intact',
    async (_name, response, failure) => {
      server.setResponse(...response);

      expect(await refreshCachedForecast()).toEqual({
        failure,
        isCacheIntact: true,
      });
    },
  );

  it('of a timeout is reported with the cache intact', async () => {
    server.sendResponse = () => undefined;

    expect(await refreshCachedForecast({ timeoutMs: 50 })).toEqual({
      failure: 'timeout',
      isCacheIntact: true,
    });
  });

  it('of a dropped connection is reported with the cache intact', async () => {
    server.sendResponse = (response) => response.destroy();

    expect(await refreshCachedForecast()).toEqual({
      failure: 'unreachable',
      isCacheIntact: true,
    });
  });
});
