import { DEFAULT_POSITION } from '../../dev/fakes/FakeLocationSource';
import { createForecastSource } from '../../src/platform/createForecastSource';
import { startHttpServer } from '../support/conditions/startHttpServer';
import { readReferenceCsv, readReferenceText } from './referenceData';

const METRIC_CONVERSIONS = {
  '°F': (value) => ((value - 32) * 5) / 9,
  'mp/h': (value) => value * 1.609344,
};

let server;

beforeEach(async () => {
  server = await startHttpServer();
});

afterEach(() => server.stopServer());

function fetchSavedResponse(status, fileName) {
  server.setResponse(status, readReferenceText(`open_meteo/${fileName}`));
  return createForecastSource({ baseUrl: server.baseUrl }).fetchForecast(
    DEFAULT_POSITION,
  );
}

function createMatcher(field, unit = '') {
  const convertToMetric = METRIC_CONVERSIONS[unit] ?? Number;
  return field === 'null' || field === 'absent'
    ? null
    : expect.closeTo(convertToMetric(Number(field)));
}

it.each([
  'forecast_8_days.json',
  'forecast_4_days.json',
  'forecast_with_nulls.json',
])('reads every value of %s', async (fileName) => {
  const expectedDays = readReferenceCsv('open_meteo/expected.csv')
    .filter((row) => row.file === fileName)
    .map((row) => ({
      date: row.date,
      tMaxC: createMatcher(row.temperature_2m_max, row.temperature_unit),
      tMinC: createMatcher(row.temperature_2m_min, row.temperature_unit),
      precipPct: createMatcher(row.precipitation_probability_max),
      windKph: createMatcher(row.wind_speed_10m_max, row.wind_unit),
      code: createMatcher(row.weather_code),
    }));

  const { days } = await fetchSavedResponse(200, fileName);

  expect(days).toEqual(expectedDays);
});

it('rejects error_400.json', async () => {
  await expect(fetchSavedResponse(400, 'error_400.json')).rejects.toMatchObject(
    { failure: 'rejected' },
  );
});
