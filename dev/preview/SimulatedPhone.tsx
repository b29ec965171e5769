import {
  CommonActions,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { flushSync } from 'react-dom';
import { createRoot, type Root } from 'react-dom/client';
import { App } from '../../src/App';
import type { RouteParams } from '../../src/navigation/routes';
import { AppStores } from '../../src/stores/AppStores';
import { simulateProcessExit } from '../fakes/createFakeServices';
import { flushMicrotasks } from '../fakes/FakeClock';
import { createFix } from '../fakes/FakeLocationSource';
import type { Scenario } from '../scenarios/Scenario';
import { setUpScenario } from '../scenarios/setUpScenario';
import { createPreviewServices } from './createPreviewServices';
import { runClockInRealTime } from './runClockInRealTime';
import { SimulatedReceiver } from './SimulatedReceiver';

/** The hardware and the OS. Its state outlives each launch of the app. */
export class SimulatedPhone {
  readonly services = createPreviewServices();
  readonly receiver = new SimulatedReceiver(this.services);
  stores!: AppStores;
  navigation = createNavigationContainerRef<RouteParams>();
  isPoweredOn = true;
  private root: Root | null = null;

  constructor(private readonly container: HTMLElement) {
    runClockInRealTime(this.services.clock, () =>
      this.receiver.isReplaying ? this.receiver.replaySpeed : 1,
    );
  }

  /** Replaces the stored records with the scenario's, and launches the app. */
  async loadScenario(scenario: Scenario): Promise<void> {
    await setUpScenario(scenario, this.services);
    await this.services.storage.saveEntries();
    await this.launchApp();
    if (scenario.route) {
      const action = CommonActions.navigate(scenario.route, scenario.params);
      flushSync(() => this.navigation.dispatch(action));
    }
    await flushMicrotasks();
    await scenario.run?.(this);

    this.receiver.hasSignal = scenario.fix !== null;
    this.receiver.fix = createFix({
      ...this.stores.location.lastFix,
      ...scenario.fix,
    });
    this.receiver.start();
  }

  /** Kills the app without notice and launches it again. */
  async relaunch(): Promise<void> {
    this.killApp();
    await this.launchApp();
    this.receiver.start();
  }

  /** Powering on also launches the app. The clock runs in both states. */
  async setPoweredOn(isPoweredOn: boolean): Promise<void> {
    this.isPoweredOn = isPoweredOn;
    if (isPoweredOn) {
      this.services.notifications.simulateReboot();
      await this.relaunch();
    } else {
      this.killApp();
    }
  }

  /** Leaves the app, applies `change` and returns, as a visit to the system settings does. */
  changeSystemSetting(change: () => void): void {
    const { lifecycle } = this.services;
    const wasForeground = lifecycle.isForeground();
    lifecycle.setForeground(false);
    change();
    lifecycle.setForeground(wasForeground);
  }

  private killApp(): void {
    this.root?.unmount();
    simulateProcessExit(this.services);
  }

  private async launchApp(): Promise<void> {
    this.stores = new AppStores(this.services);
    await this.stores.initialize();
    this.navigation = createNavigationContainerRef<RouteParams>();
    // An error that an error boundary catches is still a page error.
    const root = createRoot(this.container, {
      onCaughtError: (error) => reportError(error),
    });
    this.root = root;
    await new Promise((resolve) => {
      this.navigation.addListener('ready', resolve);
      root.render(<App stores={this.stores} navigationRef={this.navigation} />);
    });
  }
}
