import type { SimulatedPhone } from '../SimulatedPhone';
import {
  createNumberField,
  createReadout,
  type Control,
} from './controlElements';

export function createOutputControls({
  services: { audio, device, torch },
}: SimulatedPhone): Control[] {
  return [
    createReadout('Torch', () => (torch.isOn ? 'on' : 'off')),
    createReadout('Playing', () => audio.playingSound),
    createNumberField(
      'Volume (%)',
      { min: 0, max: 100 },
      {
        get: () => Math.round(audio.outputVolume * 100),
        set: (percent) => {
          audio.outputVolume = percent / 100;
        },
      },
    ),
    createReadout('Screen kept awake', () =>
      device.isKeptAwake ? 'yes' : 'no',
    ),
    createReadout('Last vibration', () => device.vibrations.at(-1)),
  ];
}
