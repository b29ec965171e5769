import {
  makeObservable,
  observable,
  observableStruct,
  runInAction,
} from 'mobx';
import type { BatteryState, LocaleSettings } from '../services/Device';
import type { Services } from '../services/Services';
import { logError } from '../utils/logError';
import { MS_PER_MINUTE } from '../utils/timeConstants';
import type { AppStores } from './AppStores';
import { SharedResource } from './SharedResource';
import { startPolling } from './startPolling';
import { subscribeWhile } from './subscribeWhile';

const BATTERY_POLL_INTERVAL_MS = MS_PER_MINUTE;
const LOW_BATTERY_LEVEL = 0.2;

/** Observable state of the phone: lifecycle, network, battery and locale. */
export class DeviceStore {
  isForeground: boolean;
  isOnline = false;
  battery: BatteryState | null = null;
  locale: LocaleSettings;
  fontScale: number;
  /** The screen stays on while this is acquired. */
  readonly keepAwake: SharedResource;
  private readonly services: Services;

  constructor({ services }: Pick<AppStores, 'services'>) {
    this.services = services;
    this.isForeground = services.lifecycle.isForeground();
    this.locale = services.device.getLocaleSettings();
    this.fontScale = services.device.getFontScale();
    this.keepAwake = new SharedResource(() => {
      services.device.setKeepAwake(true);
      return () => services.device.setKeepAwake(false);
    });
    makeObservable(this, {
      isForeground: observable,
      isOnline: observable,
      battery: observableStruct,
      locale: observableStruct,
      fontScale: observable,
    });
  }

  get isBatteryLow(): boolean {
    return (
      this.battery !== null &&
      !this.battery.isCharging &&
      this.battery.level <= LOW_BATTERY_LEVEL
    );
  }

  start(): void {
    const { clock, lifecycle, network } = this.services;
    network.subscribe((isOnline) =>
      runInAction(() => {
        this.isOnline = isOnline;
      }),
    );
    lifecycle.subscribe((isForeground) =>
      this.handleLifecycleChange(isForeground),
    );
    this.handleLifecycleChange(lifecycle.isForeground());
    subscribeWhile(
      () => this.isForeground,
      () =>
        startPolling(clock, BATTERY_POLL_INTERVAL_MS, () => this.readBattery()),
    );
  }

  private handleLifecycleChange(isForeground: boolean): void {
    runInAction(() => {
      this.isForeground = isForeground;
      this.locale = this.services.device.getLocaleSettings();
      this.fontScale = this.services.device.getFontScale();
    });
  }

  private async readBattery(): Promise<void> {
    try {
      const battery = await this.services.device.getBatteryState();
      runInAction(() => {
        this.battery = battery;
      });
    } catch (error) {
      logError('getBatteryState', error);
    }
  }
}
