import type { Prediction } from './Classifier';
import type { Subject } from './Identification';

export const FUNGUS_TAXON = 'Fungi';

/** The general model's label for its plant classes, which are mostly groceries. */
export const UNNAMED_PLANT_TAXON = 'Plantae';

export interface ClassGroup {
  subject: Subject;
  /** The hazard table entry that applies to every class of the group. */
  hazardTaxon?: string;
  /** Inclusive ranges of ImageNet class indices. */
  ranges: readonly (readonly [number, number])[];
}

/** A class belongs to the first group that contains it. */
const CLASS_GROUPS: readonly ClassGroup[] = [
  { subject: 'animal', hazardTaxon: 'Serpentes', ranges: [[52, 68]] },
  { subject: 'animal', hazardTaxon: 'Arachnida', ranges: [[70, 78]] },
  {
    subject: 'fungus',
    hazardTaxon: FUNGUS_TAXON,
    ranges: [
      [947, 947],
      [991, 997],
    ],
  },
  {
    subject: 'bird',
    ranges: [
      [7, 24],
      [80, 100],
      [127, 146],
    ],
  },
  { subject: 'insect', ranges: [[300, 326]] },
  { subject: 'animal', ranges: [[0, 397]] },
  { subject: 'plant', ranges: [[936, 998]] },
];

/** Takes a prediction of the general model. Returns null for a non-organism. */
export function findClassGroup({
  scientificName,
  classIndex,
}: Prediction): ClassGroup | null {
  if (scientificName === null) {
    return null;
  }
  const group = CLASS_GROUPS.find(({ ranges }) =>
    ranges.some(([first, last]) => classIndex >= first && classIndex <= last),
  );
  return group ?? null;
}
