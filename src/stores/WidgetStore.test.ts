import { flushMicrotasks } from '../../dev/fakes/FakeClock';
import { getTimeAtMinute, launchWithCheckIn } from '../../test/support/checkIn';
import { launchStores } from '../../test/support/launchStores';
import { LONDON } from '../../test/support/positions';
import { PUBLISH_RETRY_DELAY_MS } from './WidgetStore';

async function launchWithFix(fix = {}) {
  const { services, stores } = await launchStores();
  stores.location.acquire('instrument');
  services.location.emitFix({ ...LONDON, ...fix });
  await flushMicrotasks();
  return { services, stores, snapshot: services.widgets.snapshot };
}

describe('the check-in section', () => {
  it('has the deadlines of a running check-in', async () => {
    const { services } = await launchWithCheckIn();

    expect(services.widgets.snapshot.checkIn).toEqual({
      backByMs: getTimeAtMinute(60),
      overdueAtMs: getTimeAtMinute(90),
    });
  });

  it('is null after checking in', async () => {
    const { services, checkIn } = await launchWithCheckIn();

    await checkIn.resolveCheckIn();

    expect(services.widgets.snapshot.checkIn).toBeNull();
  });

  it('is published again after a failure', async () => {
    const { services, checkIn } = await launchWithCheckIn();
    services.widgets.publishError = new Error('Failed');
    await checkIn.resolveCheckIn();

    services.widgets.publishError = null;
    await services.clock.advanceBy(PUBLISH_RETRY_DELAY_MS);

    expect(services.widgets.snapshot.checkIn).toBeNull();
  });
});

describe('the position section', () => {
  it('has the first fix and its time', async () => {
    const { snapshot } = await launchWithFix();

    expect(snapshot.position).toEqual({
      formatName: 'Plus Code',
      coordinate: '9C3XGV2G+75',
      accuracy: '±4 m',
      fixTimeMs: getTimeAtMinute(0),
    });
  });

  it('follows the preferred format', async () => {
    const { stores, snapshot } = await launchWithFix();

    await stores.preferences.updateSettings({
      coordOrder: ['mgrs', 'utm', 'plusCode', 'latLon'],
    });

    expect(snapshot.position.coordinate).toBe('30U XC 99567 09427');
  });

  it('is written twice in 10 minutes of fixes at 1 Hz', async () => {
    const { services } = await launchWithFix();
    services.widgets.publishCount = 0;

    for (let index = 0; index < 600; index++) {
      await services.clock.advanceBy(1000);
      services.location.emitFix({ lat: 51.5 + index * 1e-5 });
    }
    await flushMicrotasks();

    expect(services.widgets.publishCount).toBe(2);
  });

  it('replaces a poor fix with an accurate one at once', async () => {
    const { services, snapshot } = await launchWithFix({ accuracyM: 900 });

    services.location.emitFix({ accuracyM: 6 });
    await flushMicrotasks();

    expect(snapshot.position.accuracy).toBe('±6 m');
  });

  it('takes the latest fix when the user leaves the app', async () => {
    const { services, snapshot } = await launchWithFix();
    services.location.emitFix({ accuracyM: 9 });

    services.lifecycle.setForeground(false);
    await flushMicrotasks();

    expect(snapshot.position.accuracy).toBe('±9 m');
  });
});
