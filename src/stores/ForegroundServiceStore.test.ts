import { observable, runInAction } from 'mobx';
import { flushMicrotasks } from '../../dev/fakes/FakeClock';
import {
  createTestServices,
  launchStores,
} from '../../test/support/launchStores';
import { DEEP_LINKS } from '../navigation/deepLinks';
import { TEXT_UPDATE_INTERVAL_MS } from './ForegroundServiceStore';

const RECORDING = {
  title: 'Recording',
  body: '1.0 km',
  url: DEEP_LINKS.Odometer,
};
const SOS = {
  title: 'SOS is on',
  body: 'Light and sound',
  url: DEEP_LINKS.Sos,
};

async function launchWithTasks(locationStatus = 'granted') {
  const services = createTestServices();
  services.permissions.statuses.location = locationStatus;
  const { stores } = await launchStores(services);
  const notifications = observable.map();
  for (const kind of ['recording', 'sos']) {
    stores.foregroundService.addTask(
      kind,
      () => notifications.get(kind) ?? null,
    );
  }
  return {
    services,
    store: stores.foregroundService,
    service: services.foregroundService,
    async setTask(kind, notification) {
      runInAction(() => notifications.set(kind, notification));
      await flushMicrotasks();
    },
    async setForeground(isForeground) {
      services.lifecycle.setForeground(isForeground);
      await flushMicrotasks();
    },
  };
}

describe('ForegroundServiceStore', () => {
  it('starts a location service for a recording', async () => {
    const { service, setTask } = await launchWithTasks();

    await setTask('recording', RECORDING);

    expect(service.options).toEqual({
      notification: RECORDING,
      types: ['location'],
      holdsWakeLock: false,
    });
  });

  it('combines running tasks, most urgent first', async () => {
    const { service, setTask } = await launchWithTasks();
    await setTask('recording', RECORDING);

    await setTask('sos', SOS);

    expect(service.options).toEqual({
      notification: { ...SOS, body: 'Light and sound\nRecording' },
      types: ['mediaPlayback', 'location'],
      holdsWakeLock: true,
    });
  });

  it('runs until the last task ends', async () => {
    const { service, setTask } = await launchWithTasks();
    await setTask('recording', RECORDING);
    await setTask('sos', SOS);

    await setTask('sos', null);
    expect(service.isRunning).toBe(true);

    await setTask('recording', null);
    expect(service.isRunning).toBe(false);
  });

  it('omits the location type without the location permission', async () => {
    const { service, setTask } = await launchWithTasks('denied');

    await setTask('recording', RECORDING);
    await setTask('sos', SOS);

    expect(service.options.types).toEqual(['mediaPlayback']);
  });

  it('throttles text updates and posts the latest text', async () => {
    const { services, service, setTask } = await launchWithTasks();
    await setTask('recording', RECORDING);

    await setTask('recording', { ...RECORDING, body: '1.1 km' });
    await setTask('recording', { ...RECORDING, body: '1.2 km' });
    expect(service.options.notification.body).toBe('1.0 km');

    await services.clock.advanceBy(TEXT_UPDATE_INTERVAL_MS);
    expect(service.options.notification.body).toBe('1.2 km');
  });

  it('defers a background start until the app is in the foreground', async () => {
    const { service, setTask, setForeground } = await launchWithTasks();
    await setForeground(false);

    await setTask('recording', RECORDING);
    expect(service.isRunning).toBe(false);

    await setForeground(true);
    expect(service.isRunning).toBe(true);
  });

  it('keeps running in the background', async () => {
    const { service, setTask, setForeground } = await launchWithTasks();
    await setTask('recording', RECORDING);

    await setForeground(false);

    expect(service.options.types).toEqual(['location']);
  });

  it('reports a failed start and retries on return to the foreground', async () => {
    const { store, service, setTask, setForeground } = await launchWithTasks();
    service.startError = new Error('Start not allowed');
    await setTask('recording', RECORDING);
    expect(store.hasFailed).toBe(true);

    service.startError = null;
    await setForeground(false);
    await setForeground(true);

    expect(service.isRunning).toBe(true);
    expect(store.hasFailed).toBe(false);
  });
});
