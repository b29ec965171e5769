import { DEEP_LINKS } from '../../../src/navigation/deepLinks';
import type { SimulatedPhone } from '../SimulatedPhone';
import {
  bindProperty,
  createButton,
  createCheckbox,
  createSelect,
  type Control,
} from './controlElements';

export function createAppControls(phone: SimulatedPhone): Control[] {
  const { lifecycle, links } = phone.services;
  const selection = { url: DEEP_LINKS.Position };
  return [
    createCheckbox('Powered on', {
      get: () => phone.isPoweredOn,
      set: (isPoweredOn) => phone.setPoweredOn(isPoweredOn),
    }),
    createCheckbox('In the foreground', {
      get: () => lifecycle.isForeground(),
      set: (isForeground) => lifecycle.setForeground(isForeground),
    }),
    createSelect(
      'Deep link',
      Object.values(DEEP_LINKS),
      bindProperty(selection, 'url'),
    ),
    createButton('Open link', () => links.emitUrl(selection.url)),
    createButton(
      'Relaunch',
      () => phone.relaunch(),
      () => phone.isPoweredOn,
    ),
  ];
}
