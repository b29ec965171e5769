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
import { ClockDriver } from './ClockDriver';
import { createPreviewServices } from './createPreviewServices';
import { SimulatedReceiver } from './SimulatedReceiver';

/** The hardware and the OS. Its state outlives each launch of the app. */
export class SimulatedPhone {
  readonly services = createPreviewServices();
  readonly clockDriver = new ClockDriver(this.services.clock);
  readonly receiver = new SimulatedReceiver(this.services);
  stores!: AppStores;
  navigation = createNavigationContainerRef<RouteParams>();
  private root: Root | null = null;

  constructor(private readonly container: HTMLElement) {}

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
    this.root?.unmount();
    simulateProcessExit(this.services);
    await this.launchApp();
    this.receiver.start();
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
