import type { Hazard } from '../../data/hazards/Hazard';
import { HAZARDS } from '../../data/hazards/hazards';

const HAZARDS_BY_TAXON = new Map(
  HAZARDS.flatMap((hazard) =>
    hazard.taxa.map((taxon) => [taxon, hazard] as const),
  ),
);

/** Birds whose genus has the same name as a plant genus in the table. */
const HOMONYMOUS_SPECIES = new Set([
  'Morus bassanus',
  'Morus serrator',
  'Oenanthe oenanthe',
]);

/** The entry of the species takes precedence over that of its genus. */
export function findHazard(scientificName: string): Hazard | null {
  const [genus = '', epithet = ''] = scientificName.split(' ');
  const species = `${genus} ${epithet}`;
  if (HOMONYMOUS_SPECIES.has(species)) {
    return null;
  }
  return HAZARDS_BY_TAXON.get(species) ?? HAZARDS_BY_TAXON.get(genus) ?? null;
}

/** Returns each matching entry once, in the order of `scientificNames`. */
export function findHazards(scientificNames: readonly string[]): Hazard[] {
  return [
    ...new Set(scientificNames.flatMap((name) => findHazard(name) ?? [])),
  ];
}

export function findLookalikes({ lookalikeTaxa = [] }: Hazard): Hazard[] {
  return findHazards(lookalikeTaxa);
}
