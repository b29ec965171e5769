import type { Prediction } from './Classifier';
import { findHazard } from './findHazard';
import {
  findClassGroup,
  FUNGUS_TAXON,
  UNNAMED_PLANT_TAXON,
} from './generalClasses';
import type { Identification, Subject } from './Identification';
import { getGenus } from './parseLabel';

const CANDIDATE_COUNT = 3;
const MIN_CONFIDENCE = 0.5;

/** When no name is confident, weaker evidence of a snake, spider or fungus is enough. */
const MIN_GROUP_PROBABILITY_IF_UNCERTAIN = 0.3;

/** The general model spreads much of a foliage photo's probability over objects. */
const MIN_NON_ORGANISM_PROBABILITY = 0.85;

export interface Assessment extends Identification {
  /** What the general model sees instead of the chosen subject, if anything. */
  suggestedSubject: Subject | null;
}

interface ModelPredictions {
  general: Prediction[];
  /** Null when the subject has no species model in this build. */
  species: Prediction[] | null;
  /** The same model's predictions for the mirror image. */
  mirroredSpecies: Prediction[] | null;
}

function findOwnHazardTaxon({ scientificName }: Prediction): string | null {
  return findHazard(scientificName ?? '')?.taxa[0] ?? null;
}

function findGroupHazardTaxon(generalPrediction: Prediction): string | null {
  return findClassGroup(generalPrediction)?.hazardTaxon ?? null;
}

/** Sums the confidence per key, and returns the keys that reach `minProbability`. */
function findProbableKeys<Key>(
  predictions: Prediction[],
  findKey: (prediction: Prediction) => Key | null,
  minProbability = MIN_CONFIDENCE,
): Key[] {
  const sums = new Map<Key, number>();
  for (const prediction of predictions) {
    const key = findKey(prediction);
    if (key !== null) {
      sums.set(key, (sums.get(key) ?? 0) + prediction.confidence);
    }
  }
  return [...sums]
    .filter(([, sum]) => sum >= minProbability)
    .map(([key]) => key);
}

/**
 * Requires a hazard group or one confident label, because flowers alone can
 * give the insect classes a sum above 50 %.
 */
function detectSubject(general: Prediction[]): Subject | null {
  const [group] = findProbableKeys(general, findClassGroup);
  const isTopLabelConfident = (general[0]?.confidence ?? 0) >= MIN_CONFIDENCE;
  return group && (group.hazardTaxon || isTopLabelConfident)
    ? group.subject
    : null;
}

function includesSubject(
  chosenSubject: Subject,
  detectedSubject: Subject | null,
): boolean {
  return (
    chosenSubject === detectedSubject ||
    (chosenSubject === 'animal' &&
      (detectedSubject === 'bird' || detectedSubject === 'insect'))
  );
}

function hasConfidentName([top]: Prediction[]): boolean {
  return (
    top !== undefined &&
    top.confidence >= MIN_CONFIDENCE &&
    top.scientificName !== null &&
    top.scientificName !== UNNAMED_PLANT_TAXON
  );
}

/** Mirroring changes no species, so a genus that it removes was a chance match. */
function confirmsTopGenus(
  mirrored: Prediction[],
  [top]: Prediction[],
): boolean {
  return (
    top !== undefined &&
    findProbableKeys(mirrored, getGenus).some(
      (genus) => genus === getGenus(top),
    )
  );
}

function isNonOrganism([top]: Prediction[]): boolean {
  return (
    top?.scientificName === null &&
    top.confidence >= MIN_NON_ORGANISM_PROBABILITY
  );
}

/** Applies the uncertainty and warning rules to ranked predictions. */
export function assessPredictions(
  subject: Subject,
  { general, species, mirroredSpecies }: ModelPredictions,
): Assessment {
  const detectedSubject = detectSubject(general);
  const suggestedSubject = includesSubject(subject, detectedSubject)
    ? null
    : detectedSubject;
  // A fungus never gets a species name: the plant model reads a death cap as a walnut.
  const usesSpeciesNames = species !== null && detectedSubject !== 'fungus';
  const candidates = (usesSpeciesNames ? species : general).slice(
    0,
    CANDIDATE_COUNT,
  );
  const isUncertain =
    !hasConfidentName(candidates) ||
    (mirroredSpecies !== null &&
      !confirmsTopGenus(mirroredSpecies, candidates)) ||
    suggestedSubject !== null ||
    isNonOrganism(general);

  const hazardTaxa = [
    ...findProbableKeys(general, findGroupHazardTaxon),
    subject === 'fungus' ? FUNGUS_TAXON : null,
    ...candidates.flatMap((candidate) => [
      usesSpeciesNames ? null : findGroupHazardTaxon(candidate),
      findOwnHazardTaxon(candidate),
    ]),
    ...findProbableKeys(species ?? [], findOwnHazardTaxon),
    ...findProbableKeys(general, findOwnHazardTaxon),
    ...(isUncertain
      ? findProbableKeys(
          general,
          findGroupHazardTaxon,
          MIN_GROUP_PROBABILITY_IF_UNCERTAIN,
        )
      : []),
  ].filter((taxon) => taxon !== null);

  return {
    candidates: candidates.map(({ classIndex, ...candidate }) => candidate),
    hazardTaxa: [...new Set(hazardTaxa)],
    isUncertain,
    suggestedSubject,
  };
}
