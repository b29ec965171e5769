import { createTestServices, launchStores } from '../support/launchStores';
import { createStraightRoute } from '../support/track/simulatedRoutes';
import { simulateFixes } from '../support/track/simulateFixes';
import { readReferenceCsv } from './referenceData';

/** The logs hold no positions, so a straight line of the same length supplies them. */
async function recordLog(fileName, lengthM, altitudeColumn) {
  const rows = readReferenceCsv(`sensors/${fileName}`);
  const { fixes } = simulateFixes(
    createStraightRoute(rows.length - 1, lengthM / rows.length),
  );
  const services = createTestServices();
  services.clock.setWallClock(Date.parse(rows[0].time_utc));
  const { stores } = await launchStores(services);
  stores.recording.startTrip();
  for (const [index, fix] of fixes.entries()) {
    const row = rows[index];
    const timeMs = Date.parse(row.time_utc);
    await services.clock.skipBy(timeMs - services.clock.getNowMs());
    services.pressure.setPressure(Number(row.pressure_hpa));
    services.location.emitFix({
      ...fix,
      timeMs,
      altM: row[altitudeColumn] ? Number(row[altitudeColumn]) : null,
    });
  }
  return { services, stores };
}

it.each([
  ['barometer_climb.csv', 6400, 501],
  ['barometer_flat_run.csv', 10_200, 21],
])(
  "records the gain of %s within 10 %% or 15 m of the device's",
  async (fileName, lengthM, expectedGainM) => {
    const { stores } = await recordLog(fileName, lengthM, 'gps_altitude_m');

    expect(Math.abs(stores.recording.trip.gainM - expectedGainM)).toBeLessThan(
      Math.max(15, 0.1 * expectedGainM),
    );
  },
);

it('gives no storm warning during barometer_climb.csv', async () => {
  const { services, stores } = await recordLog(
    'barometer_climb.csv',
    6400,
    'device_altitude_m',
  );

  expect(stores.pressure.samples).toHaveLength(7);
  expect(stores.pressure.getLastStormMs(services.clock.getNowMs())).toBeNull();
});
