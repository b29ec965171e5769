import type {
  BatteryState,
  ColorScheme,
  Device,
  LocaleSettings,
} from '../../src/services/Device';

export class FakeDevice implements Device {
  platform: Device['platform'] = 'android';
  readonly appVersion = '1.0.0';
  locale: LocaleSettings = {
    countryCode: 'US',
    usesMetricSystem: true,
    uses24HourClock: true,
  };
  fontScale = 1;
  battery: BatteryState | null = { level: 0.72, isCharging: false };
  freeSpaceBytes: number | null = 18.4e9;
  colorScheme: ColorScheme | null = null;
  isKeptAwake = false;
  readonly vibrations: string[] = [];

  getLocaleSettings(): LocaleSettings {
    return { ...this.locale };
  }

  getFontScale(): number {
    return this.fontScale;
  }

  async getBatteryState(): Promise<BatteryState | null> {
    return this.battery;
  }

  async getFreeSpaceBytes(): Promise<number | null> {
    return this.freeSpaceBytes;
  }

  setColorScheme(scheme: ColorScheme | null): void {
    this.colorScheme = scheme;
  }

  setKeepAwake(isEnabled: boolean): void {
    this.isKeptAwake = isEnabled;
  }

  vibrate(pattern: string): void {
    this.vibrations.push(pattern);
  }

  simulateProcessExit(): void {
    this.isKeptAwake = false;
  }
}
