import type { SimulatedPhone } from '../SimulatedPhone';
import {
  bindProperty,
  createButton,
  createCheckbox,
  createSelect,
  type Control,
} from './controlElements';

const FAILURE_OPTIONS = [
  'none',
  'network',
  'refused',
  'packLimit',
  'storage',
] as const;

export function createMapControls({ services }: SimulatedPhone): Control[] {
  const { tiles } = services;
  return [
    createCheckbox('Download stalls', bindProperty(tiles, 'isStalled')),
    createSelect('Download failure', FAILURE_OPTIONS, {
      get: () => tiles.failureReason ?? 'none',
      set: (option) => {
        tiles.failureReason = option === 'none' ? null : option;
      },
    }),
    createButton('Remove tile packs', () =>
      Promise.all([...tiles.packs.keys()].map((id) => tiles.deletePack(id))),
    ),
  ];
}
