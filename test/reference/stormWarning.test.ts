import { assessPressure } from '../../src/domain/barometer/assessPressure';
import {
  SAMPLE_INTERVAL_MS,
  SAMPLE_RETENTION_MS,
} from '../../src/domain/barometer/PressureSample';
import { STORM_EPISODE_TIMEOUT_MS } from '../../src/stores/pressure/PressureStore';
import { MS_PER_HOUR } from '../../src/utils/timeConstants';
import { createTestServices, launchStores } from '../support/launchStores';
import { readStationSamples } from './readStationSamples';
import { readReferenceCsv } from './referenceData';

const GALE_WIND_KT = 34;
const RETAINED_SAMPLE_COUNT = SAMPLE_RETENTION_MS / SAMPLE_INTERVAL_MS;

/** The first warning of each episode. */
function findEpisodes(fileName) {
  const storms = readStationSamples(fileName).flatMap(
    (sample, index, samples) => {
      const history = samples.slice(
        Math.max(0, index - RETAINED_SAMPLE_COUNT),
        index + 1,
      );
      return assessPressure(history, sample.timeMs).storm ?? [];
    },
  );
  return storms.filter(
    (storm, index) =>
      index === 0 ||
      storm.endMs - storms[index - 1].endMs > STORM_EPISODE_TIMEOUT_MS,
  );
}

function computeDailyCycleShare(fileName) {
  const episodes = findEpisodes(fileName);
  return (
    episodes.filter((storm) => storm.matchesDailyCycle).length / episodes.length
  );
}

it('notifies once for Hurricane Ida, at least 4 hours before gale-force wind', async () => {
  const fileName = 'station_msy_ida_2021.csv';
  const samples = readStationSamples(fileName);
  const services = createTestServices();
  services.clock.setWallClock(samples[0].timeMs);
  await launchStores(services);

  for (const { timeMs, hPa } of samples) {
    services.pressure.setPressure(hPa);
    await services.clock.skipBy(timeMs - services.clock.getNowMs());
    services.location.emitFix();
  }

  const firstGale = readReferenceCsv(`sensors/${fileName}`).find(
    (row) => Number(row.wind_kt) >= GALE_WIND_KT,
  );
  const { delivered } = services.notifications;
  expect(delivered).toHaveLength(1);
  expect(
    Date.parse(firstGale.time_utc) - delivered[0].timeMs,
  ).toBeGreaterThanOrEqual(4 * MS_PER_HOUR);
});

it('mentions the daily cycle in most of a year of warnings in Phoenix', () => {
  expect(computeDailyCycleShare('station_phx.csv')).toBeGreaterThan(0.75);
});

it('rarely mentions the daily cycle in a year of warnings in Providence', () => {
  expect(computeDailyCycleShare('station_pvd.csv')).toBeLessThan(0.1);
});
