export type HazardKind =
  | 'deadly'
  | 'poisonous'
  | 'irritant'
  /** Separate from `venomous` because its first aid differs. */
  | 'snakeVenom'
  | 'venomous'
  | 'disease'
  | 'attack'
  /** Separate from `attack` because its first aid is to wash the wound. */
  | 'rabies'
  /** Listed because it is confused with the taxa in `lookalikeTaxa`. */
  | 'lookalike';

export interface Hazard {
  name: string;
  /**
   * Scientific names of species, genera or higher taxa. Saved sightings refer
   * to them, so a released name must stay in the table.
   */
  taxa: readonly [string, ...string[]];
  kind: HazardKind;
  caution: string;
  /** Dangerous taxa that resemble this one. Each has its own entry. */
  lookalikeTaxa?: readonly string[];
}
