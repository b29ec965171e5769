import type { BatteryState } from '../../../src/services/Device';
import type { SimulatedPhone } from '../SimulatedPhone';
import {
  bindProperty,
  createCheckbox,
  createNumberField,
  createSelect,
  type Control,
} from './controlElements';

const BYTES_PER_MB = 1e6;
const FONT_SCALES = [0.85, 1, 1.3, 1.6, 2];

export function createDeviceControls(phone: SimulatedPhone): Control[] {
  const { device, network, storage } = phone.services;

  function updateBattery(changes: Partial<BatteryState>): void {
    phone.changeSystemSetting(() => {
      device.battery = {
        level: 1,
        isCharging: false,
        ...device.battery,
        ...changes,
      };
    });
  }

  return [
    createCheckbox('Online', {
      get: () => network.isOnline,
      set: (isOnline) => network.setOnline(isOnline),
    }),
    createNumberField(
      'Battery (%)',
      { min: 0, max: 100 },
      {
        get: () => Math.round((device.battery?.level ?? 0) * 100),
        set: (percent) => updateBattery({ level: percent / 100 }),
      },
    ),
    createCheckbox('Charging', {
      get: () => device.battery?.isCharging ?? false,
      set: (isCharging) => updateBattery({ isCharging }),
    }),
    createNumberField(
      'Free space (MB)',
      { min: 0, max: 1e6 },
      {
        get: () => (device.freeSpaceBytes ?? 0) / BYTES_PER_MB,
        set: (freeSpaceMb) => {
          device.freeSpaceBytes = freeSpaceMb * BYTES_PER_MB;
        },
      },
    ),
    createCheckbox('Writes fail', bindProperty(storage, 'isDiskFull')),
    createSelect('Text size (×)', FONT_SCALES, {
      get: () => device.fontScale,
      set: (fontScale) =>
        phone.changeSystemSetting(() => {
          device.fontScale = fontScale;
        }),
    }),
  ];
}
