import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Appearance, PixelRatio, Platform, Vibration } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import {
  getCountry,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { Device } from '../services/Device';

/** Android alternates pauses and pulses. iOS has a fixed pulse and reads only pauses. */
const VIBRATION_PATTERNS_MS = {
  confirmation: 40,
  warning: Platform.OS === 'ios' ? [0, 600] : [0, 400, 200, 400],
};

export const phoneDevice: Device = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: DeviceInfo.getVersion(),
  getLocaleSettings: () => ({
    countryCode: getCountry(),
    usesMetricSystem: usesMetricSystem(),
    uses24HourClock: uses24HourClock(),
  }),
  getFontScale: () => PixelRatio.getFontScale(),

  async getBatteryState() {
    const { batteryLevel, batteryState } = await DeviceInfo.getPowerState();
    if (batteryLevel === undefined || batteryLevel < 0) {
      return null;
    }
    return {
      level: batteryLevel,
      isCharging: batteryState === 'charging' || batteryState === 'full',
    };
  },

  async getFreeSpaceBytes() {
    // A failure is -1 on Android and 0 on iOS.
    const byteCount = await DeviceInfo.getFreeDiskStorage('important');
    return byteCount > 0 ? byteCount : null;
  },

  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme ?? 'unspecified'),
  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  vibrate: (pattern) => Vibration.vibrate(VIBRATION_PATTERNS_MS[pattern]),
};
