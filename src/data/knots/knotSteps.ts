import type { KnotId, KnotStep } from './Knot';
import {
  DOUBLE_FISHERMANS_STEPS,
  REEF_STEPS,
  SHEET_BEND_STEPS,
} from './steps/bends';
import {
  DIAGONAL_LASHING_STEPS,
  SQUARE_LASHING_STEPS,
} from './steps/crossedLashings';
import {
  CLOVE_HITCH_STEPS,
  ROUND_TURN_STEPS,
  TIMBER_HITCH_STEPS,
} from './steps/hitches';
import {
  ALPINE_BUTTERFLY_STEPS,
  BOWLINE_STEPS,
  FIGURE_EIGHT_LOOP_STEPS,
} from './steps/loops';
import {
  SHEAR_LASHING_STEPS,
  TRIPOD_LASHING_STEPS,
} from './steps/parallelLashings';
import { PRUSIK_STEPS } from './steps/prusik';
import { FIGURE_EIGHT_STEPS, OVERHAND_STEPS } from './steps/stoppers';
import { TAUT_LINE_STEPS, TRUCKERS_HITCH_STEPS } from './steps/tensionHitches';

/** The last step of each knot shows it finished. */
export const KNOT_STEPS: Record<KnotId, readonly KnotStep[]> = {
  overhand: OVERHAND_STEPS,
  figureEight: FIGURE_EIGHT_STEPS,
  bowline: BOWLINE_STEPS,
  figureEightLoop: FIGURE_EIGHT_LOOP_STEPS,
  alpineButterfly: ALPINE_BUTTERFLY_STEPS,
  reef: REEF_STEPS,
  sheetBend: SHEET_BEND_STEPS,
  doubleFishermans: DOUBLE_FISHERMANS_STEPS,
  cloveHitch: CLOVE_HITCH_STEPS,
  roundTurn: ROUND_TURN_STEPS,
  timberHitch: TIMBER_HITCH_STEPS,
  tautLine: TAUT_LINE_STEPS,
  truckersHitch: TRUCKERS_HITCH_STEPS,
  prusik: PRUSIK_STEPS,
  squareLashing: SQUARE_LASHING_STEPS,
  diagonalLashing: DIAGONAL_LASHING_STEPS,
  shearLashing: SHEAR_LASHING_STEPS,
  tripodLashing: TRIPOD_LASHING_STEPS,
};
