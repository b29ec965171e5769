export interface BatteryState {
  /** From 0 to 1. */
  level: number;
  isCharging: boolean;
}

export interface LocaleSettings {
  /** ISO 3166-1 alpha-2 code of the phone's region setting. */
  countryCode: string;
  usesMetricSystem: boolean;
  uses24HourClock: boolean;
}

export type ColorScheme = 'light' | 'dark';

export interface Device {
  readonly platform: 'ios' | 'android';
  readonly appVersion: string;
  getLocaleSettings(): LocaleSettings;
  /** The system text size, where 1 is the default. */
  getFontScale(): number;
  /** Null when the OS does not report a level. */
  getBatteryState(): Promise<BatteryState | null>;
  /** Null when the OS does not report it. */
  getFreeSpaceBytes(): Promise<number | null>;
  /** Applies to system bars, dialogs and pickers. Null follows the system setting. */
  setColorScheme(scheme: ColorScheme | null): void;
  setKeepAwake(isEnabled: boolean): void;
  vibrate(pattern: 'confirmation' | 'warning'): void;
}
