import { flushMicrotasks } from '../../dev/fakes/FakeClock';
import { launchStores } from '../../test/support/launchStores';
import { TORCH_RETRY_DELAY_MS } from './TorchStore';

describe('TorchStore', () => {
  let services, stores;

  beforeEach(async () => {
    ({ services, stores } = await launchStores());
  });

  it('lets SOS pre-empt the steady light', () => {
    stores.torch.setSteadyLight(true);

    stores.torch.setSosLight(false);

    expect(services.torch.isOn).toBe(false);
  });

  it('leaves the torch off after SOS', () => {
    stores.torch.setSteadyLight(true);
    stores.torch.setSosLight(true);

    stores.torch.releaseSosLight();

    expect(services.torch.isOn).toBe(false);
  });

  it('ignores the steady light during SOS', () => {
    stores.torch.setSosLight(false);

    stores.torch.setSteadyLight(true);

    expect(stores.torch.isSteadyLightOn).toBe(false);
  });

  it('leaves switching to an open camera session', () => {
    stores.torch.cameraSession.acquire();

    stores.torch.setSteadyLight(true);

    expect(stores.torch.isLit).toBe(true);
    expect(services.torch.edges).toEqual([]);
  });

  it('restores a light that a closing camera session turns off', async () => {
    const releaseSession = stores.torch.cameraSession.acquire();
    stores.torch.setSteadyLight(true);

    releaseSession();
    services.torch.isOn = false;
    await services.clock.advanceBy(TORCH_RETRY_DELAY_MS);

    expect(services.torch.isOn).toBe(true);
  });

  it('sets no timer when a camera session closes in the background with the light off', () => {
    const releaseSession = stores.torch.cameraSession.acquire();
    services.lifecycle.setForeground(false);
    const timerCount = services.clock.pendingTimerCount;

    releaseSession();

    expect(services.clock.pendingTimerCount).toBe(timerCount);
  });

  it('restores the light on return to the foreground', () => {
    stores.torch.setSteadyLight(true);
    services.lifecycle.setForeground(false);
    services.torch.isOn = false;

    services.lifecycle.setForeground(true);

    expect(services.torch.isOn).toBe(true);
  });

  it('does not turn off a torch that was turned on outside the app', () => {
    services.lifecycle.setForeground(false);
    services.torch.isOn = true;

    services.lifecycle.setForeground(true);

    expect(services.torch.isOn).toBe(true);
  });

  it('retries a failed switch-off', async () => {
    stores.torch.setSteadyLight(true);
    services.torch.switchError = new Error('Camera in use');
    stores.torch.setSteadyLight(false);
    await flushMicrotasks();

    services.torch.switchError = null;
    await services.clock.advanceBy(TORCH_RETRY_DELAY_MS);

    expect(services.torch.isOn).toBe(false);
  });
});
