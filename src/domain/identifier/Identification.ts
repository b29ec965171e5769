export const SUBJECTS = [
  'plant',
  'fungus',
  'bird',
  'insect',
  'animal',
] as const;

/** What the user says that the photo shows. */
export type Subject = (typeof SUBJECTS)[number];

export interface Candidate {
  commonName: string;
  /** Null for the class of everything that the model cannot name. */
  scientificName: string | null;
  /** The model's probability, from 0 to 1. It is never renormalized. */
  confidence: number;
}

export interface Identification {
  /** Up to three, most probable first. */
  candidates: Candidate[];
  /** Keys of the hazard table, most relevant first. */
  hazardTaxa: string[];
  isUncertain: boolean;
}
