import type { KnotDiagram } from '../../domain/knots/KnotDiagram';

export type KnotId =
  | 'overhand'
  | 'figureEight'
  | 'bowline'
  | 'figureEightLoop'
  | 'alpineButterfly'
  | 'reef'
  | 'sheetBend'
  | 'doubleFishermans'
  | 'cloveHitch'
  | 'roundTurn'
  | 'timberHitch'
  | 'tautLine'
  | 'truckersHitch'
  | 'prusik'
  | 'squareLashing'
  | 'diagonalLashing'
  | 'shearLashing'
  | 'tripodLashing';

/** In display order. */
export const KNOT_CATEGORIES = [
  'Loops',
  'Hitches',
  'Tension and grip',
  'Joining and binding',
  'Stoppers',
  'Lashings',
] as const;

export type KnotCategory = (typeof KNOT_CATEGORIES)[number];

export interface Knot {
  id: KnotId;
  name: string;
  category: KnotCategory;
  /** One line for lists and search results. */
  summary: string;
  uses: string;
  limits: string;
  /** Other names, and the tasks that a user would search for. */
  keywords: readonly string[];
}

export interface KnotStep {
  title: string;
  /** Names no side and no colour, since the mirror and the themes change them. */
  text: string;
  diagram: KnotDiagram;
  /** A knot that the step uses without teaching it. */
  requiredKnotId?: KnotId;
}
