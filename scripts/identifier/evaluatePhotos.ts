import { join } from 'node:path';
import { nodeImageDecoder } from '../../dev/inference/nodeImageDecoder';
import { NodeModelRuntime } from '../../dev/inference/NodeModelRuntime';
import type { Assessment } from '../../src/domain/identifier/assessPredictions';
import {
  SUBJECTS,
  type Subject,
} from '../../src/domain/identifier/Identification';
import { PhotoIdentifier } from '../../src/domain/identifier/PhotoIdentifier';
import { readManifest, type ManifestRow } from './readManifest';

export interface PhotoEvaluation {
  row: ManifestRow;
  /** With the subject that a user would choose for the photo's group. */
  assessment: Assessment;
  /** With each of the other subjects. */
  otherAssessments: Assessment[];
  /** Decoding and inference for `assessment`, with the models loaded. */
  durationMs: number;
}

function getSubject({ group }: ManifestRow): Subject {
  return SUBJECTS.find((subject) => subject === group) ?? 'animal';
}

/** Runs the app's pipeline on each photo in `photoDirectory/manifest.csv`. */
export async function evaluatePhotos(
  photoDirectory: string,
  modelDirectory: string,
): Promise<PhotoEvaluation[]> {
  const identifier = new PhotoIdentifier(new NodeModelRuntime(modelDirectory));
  const evaluations: PhotoEvaluation[] = [];
  for (const row of readManifest(join(photoDirectory, 'manifest.csv'))) {
    const subject = getSubject(row);
    await identifier.preloadModels(subject);

    const startMs = performance.now();
    const image = await nodeImageDecoder.decodeImage(
      join(photoDirectory, row.file),
    );
    const assessment = await identifier.identifyImage(image, subject);
    const durationMs = performance.now() - startMs;

    const otherAssessments = await Promise.all(
      SUBJECTS.filter((otherSubject) => otherSubject !== subject).map(
        (otherSubject) => identifier.identifyImage(image, otherSubject),
      ),
    );
    evaluations.push({ row, assessment, otherAssessments, durationMs });
  }
  return evaluations;
}
