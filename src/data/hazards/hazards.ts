import { DEADLY_PLANTS } from './deadlyPlants';
import { FUNGI } from './fungi';
import type { Hazard } from './Hazard';
import { INVERTEBRATES } from './invertebrates';
import { IRRITANT_PLANTS } from './irritantPlants';
import { LARGE_ANIMALS } from './largeAnimals';
import { LOOKALIKE_PLANTS } from './lookalikePlants';
import { POISONOUS_HERBS } from './poisonousHerbs';
import { POISONOUS_SHRUBS } from './poisonousShrubs';
import { REPTILES_AND_AMPHIBIANS } from './reptilesAndAmphibians';
import { SEA_LIFE } from './seaLife';

/** Model-labelled and incomplete: an absent taxon has unknown toxicity. */
export const HAZARDS: readonly Hazard[] = [
  ...DEADLY_PLANTS,
  ...POISONOUS_HERBS,
  ...POISONOUS_SHRUBS,
  ...IRRITANT_PLANTS,
  ...LOOKALIKE_PLANTS,
  ...FUNGI,
  ...REPTILES_AND_AMPHIBIANS,
  ...INVERTEBRATES,
  ...SEA_LIFE,
  ...LARGE_ANIMALS,
];
