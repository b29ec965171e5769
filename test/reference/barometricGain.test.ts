import { createTestServices, launchStores } from '../support/launchStores';
import {
  BAROMETER_LOGS,
  CLIMB_LOG,
  readBarometerLog,
} from './readBarometerLog';

async function recordLog(log, altitudeColumn) {
  const { fixes, pressuresHpa } = readBarometerLog(log, altitudeColumn);
  const services = createTestServices();
  services.clock.setWallClock(fixes[0].timeMs);
  const { stores } = await launchStores(services);
  stores.recording.startTrip();
  for (const [index, fix] of fixes.entries()) {
    await services.clock.skipBy(fix.timeMs - services.clock.getNowMs());
    services.pressure.setPressure(pressuresHpa[index]);
    services.location.emitFix(fix);
  }
  return { services, stores };
}

it.each(BAROMETER_LOGS)(
  "records the gain of $fileName within $toleranceM m of the device's",
  async (log) => {
    const { stores } = await recordLog(log, 'gps_altitude_m');

    const { gainM } = stores.recording.trip;
    expect(Math.abs(gainM - log.deviceGainM)).toBeLessThan(log.toleranceM);
  },
);

it('gives no storm warning during barometer_climb.csv', async () => {
  const { services, stores } = await recordLog(CLIMB_LOG, 'device_altitude_m');

  expect(stores.pressure.samples).toHaveLength(7);
  expect(stores.pressure.getLastStormMs(services.clock.getNowMs())).toBeNull();
});
