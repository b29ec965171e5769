import { screen } from '@testing-library/react-native';
import { DEFAULT_TIME_MS } from '../../dev/fakes/FakeClock';
import { DEFAULT_POSITION } from '../../dev/fakes/FakeLocationSource';
import { computeDestination } from '../../src/domain/geodesy/greatCircle';
import { pressButton, renderApp, runInAct } from '../support/renderApp';
import { parseGpxFixes } from '../support/trips/parseGpxFixes';
import { replayFixes } from '../support/trips/simulateWalk';
import { writeGpxText } from '../support/trips/writeGpxText';

const LENGTH_M = 5000;
const STEP_COUNT = 1000;

/** A circle with a circumference of `LENGTH_M`, walked at 1.25 m/s. */
function createCircuitGpx() {
  const points = Array.from({ length: STEP_COUNT + 1 }, (_, index) => ({
    ...computeDestination(
      DEFAULT_POSITION,
      (360 * index) / STEP_COUNT,
      LENGTH_M / (2 * Math.PI),
    ),
    timeMs: DEFAULT_TIME_MS + index * 4000,
    altM: 800,
    accuracyM: null,
    segmentIndex: 0,
  }));
  return writeGpxText({
    tracks: [{ name: 'Circuit', pointBatches: [points] }],
  });
}

async function recordCircuitAndOpenTrips() {
  const fixes = (await parseGpxFixes(await createCircuitGpx())).flat();
  const { services, stores } = await renderApp({ route: 'Odometer' });
  await pressButton('Start');
  await runInAct(() => replayFixes(services, fixes));
  await pressButton('Stop');
  await pressButton('Save trip');
  await pressButton('All trips');
  return stores.trips.savedTrips[0];
}

describe('acceptance check 9: odometer', () => {
  it('saves a replayed 5.0 km GPX within 2 %', async () => {
    const trip = await recordCircuitAndOpenTrips();

    expect(Math.abs(trip.distanceM - LENGTH_M)).toBeLessThan(0.02 * LENGTH_M);
  });

  it('lists the saved trip in Trips', async () => {
    const trip = await recordCircuitAndOpenTrips();

    expect(
      await screen.findByRole('button', {
        name: new RegExp(`^${trip.name}, .* km`),
      }),
    ).toBeVisible();
  });
});
