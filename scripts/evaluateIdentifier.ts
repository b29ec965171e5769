import { existsSync } from 'node:fs';
import {
  evaluatePhotos,
  type PhotoEvaluation,
} from './identifier/evaluatePhotos';
import { summarizeEvaluations } from './identifier/summarizeEvaluations';

function formatEvaluation({ row, assessment }: PhotoEvaluation): string {
  const candidates = assessment.candidates.map(
    ({ scientificName, commonName, confidence }) =>
      `${scientificName ?? commonName} ${confidence.toFixed(2)}`,
  );
  return [
    row.file,
    candidates.join(', '),
    `warnings=${assessment.hazardTaxa.join(',')}`,
    `uncertain=${assessment.isUncertain}`,
  ].join('\t');
}

/** Prints a line for each photo, then the summary as JSON. */
async function evaluateIdentifier(): Promise<void> {
  const [photoDirectory, modelDirectory] = process.argv.slice(2);
  if (photoDirectory === undefined || modelDirectory === undefined) {
    throw new Error(
      'Usage: npm run evaluate:identifier -- PHOTO_DIRECTORY MODEL_DIRECTORY',
    );
  }
  if (!existsSync(modelDirectory)) {
    throw new Error(`MODEL_DIRECTORY must exist, received ${modelDirectory}`);
  }
  const evaluations = await evaluatePhotos(photoDirectory, modelDirectory);
  console.log(evaluations.map(formatEvaluation).join('\n'));
  console.log(JSON.stringify(summarizeEvaluations(evaluations)));
}

evaluateIdentifier().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
