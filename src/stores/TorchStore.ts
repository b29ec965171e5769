import {
  action,
  compareStructural,
  makeObservable,
  observable,
  reaction,
  runInAction,
} from 'mobx';
import type { Unsubscribe } from '../utils/EventEmitter';
import { logError } from '../utils/logError';
import type { AppStores } from './AppStores';
import { SharedResource } from './SharedResource';

export const TORCH_RETRY_DELAY_MS = 1000;

/** The owner of the torch, shared by the steady light and SOS. */
export class TorchStore {
  isAvailable = false;
  isSteadyLightOn = false;
  /** True while the last attempt to switch the torch has failed. */
  hasFailed = false;
  /** A camera view acquires this while its session is open, and applies `isLit` as its torch mode. */
  readonly cameraSession = new SharedResource(() => {
    this.setCameraOpen(true);
    return () => {
      this.setCameraOpen(false);
      // A session that is still closing turns the torch off again.
      if (this.isLit || this.stores.device.isForeground) {
        this.scheduleRetry();
      }
    };
  });
  private isSosLit: boolean | null = null;
  private isCameraOpen = false;
  private needsSwitchOff = false;
  private cancelRetry: Unsubscribe | null = null;

  constructor(private readonly stores: Pick<AppStores, 'services' | 'device'>) {
    makeObservable<
      this,
      'isSosLit' | 'isCameraOpen' | 'setCameraOpen' | 'setFailed'
    >(this, {
      isAvailable: observable,
      isSteadyLightOn: observable,
      hasFailed: observable,
      isSosLit: observable,
      isCameraOpen: observable,
      setSteadyLight: action,
      setSosLight: action,
      releaseSosLight: action,
      setCameraOpen: action,
      setFailed: action,
    });
  }

  /** The requested state of the light. */
  get isLit(): boolean {
    return this.isSosLit ?? this.isSteadyLightOn;
  }

  get isHeldBySos(): boolean {
    return this.isSosLit !== null;
  }

  /** With no torch, the steady light is a white screen. */
  get isScreenLightOn(): boolean {
    return this.isSteadyLightOn && !this.isAvailable;
  }

  async load(): Promise<void> {
    const isAvailable = await this.stores.services.torch.isAvailable();
    runInAction(() => {
      this.isAvailable = isAvailable;
    });
  }

  start(): void {
    // iOS turns the torch off in the background, so a return applies the state again.
    reaction(
      () => [this.isLit, this.isCameraOpen, this.stores.device.isForeground],
      () => void this.applyState(),
      { equals: compareStructural, fireImmediately: true },
    );
  }

  /** Ignored while SOS holds the torch. */
  setSteadyLight(isOn: boolean): void {
    this.isSteadyLightOn = isOn && !this.isHeldBySos;
  }

  /** Ends the steady light, and holds the torch until `releaseSosLight`. */
  setSosLight(isLit: boolean): void {
    this.isSosLit = isLit;
    this.isSteadyLightOn = false;
  }

  releaseSosLight(): void {
    this.isSosLit = null;
  }

  private setCameraOpen(isOpen: boolean): void {
    this.isCameraOpen = isOpen;
  }

  private setFailed(hasFailed: boolean): void {
    this.hasFailed = hasFailed;
  }

  private async applyState(): Promise<void> {
    // A torch that the user turned on outside the app is left alone.
    const hasWork = this.isLit || this.needsSwitchOff || this.hasFailed;
    if (!this.isAvailable || this.isCameraOpen || !hasWork) {
      return;
    }
    this.needsSwitchOff = this.isLit;
    try {
      await this.stores.services.torch.setEnabled(this.isLit);
      this.setFailed(false);
    } catch (error) {
      logError('Switching the torch', error);
      this.setFailed(true);
      this.scheduleRetry();
    }
  }

  private scheduleRetry(): void {
    this.cancelRetry?.();
    this.cancelRetry = this.stores.services.clock.setTimeout(
      () => void this.applyState(),
      TORCH_RETRY_DELAY_MS,
    );
  }
}
