import type { KnotId } from '../../src/data/knots/Knot';

export interface AnchorTargets {
  knotId: KnotId;
  /**
   * The point of the loose diagram that becomes the origin of the tight one.
   * Without it, the knot tightens against the loose diagram's poles.
   */
  center?: string;
  /** The gap between strands in rope widths, which keeps a compact knot legible. */
  slack?: number;
  /** For each rope, the targets of consecutive control points from an index. -1 is the last. */
  ropes: [pointIndex: number, targets: string][][];
}

export const ANCHOR_TARGETS: AnchorTargets[] = [
  {
    knotId: 'overhand',
    center: '50,58',
    slack: 0.3,
    ropes: [
      [
        [0, '-42,3'],
        [-1, '27,3'],
      ],
    ],
  },
  {
    knotId: 'figureEight',
    center: '48,50',
    slack: 0.35,
    ropes: [
      [
        [0, '-42,0'],
        [-1, '29,0'],
      ],
    ],
  },
  {
    knotId: 'bowline',
    center: '52,40',
    slack: 0.35,
    ropes: [
      [
        [0, '-1,-38'],
        [12, '-15,33 -11,47 1,52 13,47 16,33'],
        [-1, '1,29'],
      ],
    ],
  },
  {
    knotId: 'figureEightLoop',
    center: '46,50',
    slack: 0.15,
    ropes: [
      [
        [0, '-44,-2.2'],
        [22, '38,-7 46,0 38,7'],
        [-1, '-29,2.2'],
      ],
    ],
  },
  {
    knotId: 'alpineButterfly',
    center: '50,55',
    slack: 0.2,
    ropes: [
      [
        [0, '-42,4'],
        [17, '-8,-28,3 0,-37,3 8,-28,3'],
        [-1, '42,4'],
      ],
    ],
  },
  {
    knotId: 'reef',
    center: '50,50',
    slack: 0.3,
    ropes: [
      [
        [0, '-42,4'],
        [-1, '-28,-5'],
      ],
      [
        [0, '42,4'],
        [-1, '28,-5'],
      ],
    ],
  },
  {
    knotId: 'sheetBend',
    center: '54,50',
    ropes: [
      [
        [0, '42,1'],
        [-1, '3,-21,4'],
      ],
      [
        [
          0,
          '-42,3.2 -12,3.2 -2,4.2 7,5.6 12.5,0 7,-5.6 -2,-4.2 -12,-3.2 -25,-3.6',
        ],
      ],
    ],
  },
  {
    knotId: 'roundTurn',
    ropes: [
      [
        [0, '45,80 45,66 45,56 45,46 45,38 45,29,4'],
        [13, '55,27,-6 53,35,-4'],
        [-1, '66,52,5'],
      ],
    ],
  },
  {
    knotId: 'timberHitch',
    ropes: [
      [
        [0, '50,100 50,84 50,72'],
        [-1, '60,9'],
      ],
    ],
  },
  {
    knotId: 'tautLine',
    center: '40,44',
    ropes: [
      [
        [0, '0,-34 0,-22 0,-12 0,0 0,12 0,24 0,38 2,45 7,47 12,45 14,38 12,24'],
        [-1, '20,-12,5'],
      ],
    ],
  },
  {
    knotId: 'truckersHitch',
    ropes: [
      [
        [0, '54,20'],
        [19, '57,58,1 61,70 56,78 51,70 52.5,58,1'],
        [
          25,
          '41,90 41,120 42,139 49,144 56,138 56,122 56,108 56,97 56,88 56,78,-4.8 56.5,72 60,73,5 63,79,2 62,85,-3',
        ],
        [-1, '76,102,5'],
      ],
    ],
  },
];
