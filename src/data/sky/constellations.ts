import type { StarName } from './namedStars';

export interface Constellation {
  name: string;
  /** Set where the name would cover the pole's marker. */
  isLabelHidden?: boolean;
  /** Each is drawn as one connected line. */
  lines: readonly (readonly StarName[])[];
  /** A dashed line leads from the midpoint of `stars` to the pole of `hemisphere`. */
  pointer?: { hemisphere: 'north' | 'south'; stars: readonly StarName[] };
}

export const CONSTELLATIONS: readonly Constellation[] = [
  {
    name: 'Big Dipper',
    lines: [
      ['Alkaid', 'Mizar', 'Alioth', 'Megrez'],
      ['Megrez', 'Phecda', 'Merak', 'Dubhe', 'Megrez'],
    ],
    pointer: { hemisphere: 'north', stars: ['Dubhe'] },
  },
  {
    name: 'Cassiopeia',
    lines: [['Caph', 'Schedar', 'Navi', 'Ruchbah', 'Segin']],
    pointer: { hemisphere: 'north', stars: ['Navi'] },
  },
  {
    name: 'Little Dipper',
    isLabelHidden: true,
    lines: [
      ['Polaris', 'Yildun', 'Epsilon UMi', 'Zeta UMi'],
      ['Zeta UMi', 'Eta UMi', 'Pherkad', 'Kochab', 'Zeta UMi'],
    ],
  },
  {
    name: 'Southern Cross',
    lines: [
      ['Gacrux', 'Acrux'],
      ['Mimosa', 'Imai'],
    ],
    pointer: { hemisphere: 'south', stars: ['Acrux'] },
  },
  {
    name: 'Pointers',
    lines: [['Rigil Kentaurus', 'Hadar']],
    pointer: { hemisphere: 'south', stars: ['Rigil Kentaurus', 'Hadar'] },
  },
  {
    name: 'Orion',
    lines: [
      ['Alnitak', 'Betelgeuse', 'Bellatrix', 'Mintaka'],
      ['Alnitak', 'Alnilam', 'Mintaka', 'Rigel', 'Saiph', 'Alnitak'],
    ],
  },
];
