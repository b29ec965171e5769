import type { Almanac } from '../../../domain/astronomy/almanac';

export interface AlmanacProps {
  almanac: Almanac;
  /** Null unless `almanac` is that of the current date. */
  nowMs: number | null;
}
