import type { Identification } from '../../src/domain/identifier/Identification';
import { getGenus } from '../../src/domain/identifier/parseLabel';
import type { PhotoEvaluation } from './evaluatePhotos';

function hasWarning({ hazardTaxa }: Identification): boolean {
  return hazardTaxa.length > 0;
}

function isUnflagged(identification: Identification): boolean {
  return !hasWarning(identification) && !identification.isUncertain;
}

function hasGenusInTop(
  { row, assessment }: PhotoEvaluation,
  candidateCount: number,
): boolean {
  const expectedGenera = row.scientific_name
    .split(' or ')
    .map((scientificName) => getGenus({ scientificName }));
  return assessment.candidates
    .slice(0, candidateCount)
    .some((candidate) => expectedGenera.includes(getGenus(candidate)));
}

export function summarizeEvaluations(evaluations: PhotoEvaluation[]) {
  const hazardous = evaluations.filter(({ row }) => row.hazardous);
  const others = evaluations.filter(({ row }) => !row.hazardous);
  const plants = evaluations.filter(({ row }) => row.group === 'plant');
  const durationsMs = evaluations
    .map(({ durationMs }) => durationMs)
    .sort((first, second) => first - second);
  return {
    photoCount: evaluations.length,
    hazardousCount: hazardous.length,
    hazardWarningCount: hazardous.filter(({ assessment }) =>
      hasWarning(assessment),
    ).length,
    hazardFalseNegativeCount: hazardous.filter(({ assessment }) =>
      isUnflagged(assessment),
    ).length,
    wrongSubjectFalseNegativeCount: hazardous.filter(({ otherAssessments }) =>
      otherAssessments.some(isUnflagged),
    ).length,
    hazardFalsePositiveCount: others.filter(({ assessment }) =>
      hasWarning(assessment),
    ).length,
    uncertainCount: evaluations.filter(
      ({ assessment }) => assessment.isUncertain,
    ).length,
    plantCount: plants.length,
    plantTop1Count: plants.filter((plant) => hasGenusInTop(plant, 1)).length,
    plantTop3Count: plants.filter((plant) => hasGenusInTop(plant, 3)).length,
    medianDurationMs: Math.round(
      durationsMs[Math.floor(durationsMs.length / 2)] ?? 0,
    ),
  };
}
