import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { evaluatePhotos } from '../../scripts/identifier/evaluatePhotos';
import { summarizeEvaluations } from '../../scripts/identifier/summarizeEvaluations';
import { computeBlobHash } from '../../scripts/models/downloadFiles';
import { SPECIES_MODEL_FILES } from '../../scripts/models/speciesModelFiles';
import { parseLabel } from '../../src/domain/identifier/parseLabel';
import { photographOffline } from '../support/photographOffline';
import { getReferencePath } from './referenceData';

const PHOTO_DIRECTORY = getReferencePath('../identifier/photos');
const MODEL_DIRECTORY = getReferencePath('../identifier/species-models');

describe('acceptance check 11 with real photos', () => {
  it.each([
    ['018_foxglove.jpg', 'Digitalis purpurea', 'Deadly poisonous'],
    ['037_poison_oak.jpg', 'Toxicodendron diversilobum', 'Toxic to touch'],
    ['002_hemlock.jpg', 'Daucus carota', 'Dangerous lookalike'],
    ['053_death_cap.jpg', 'Fungi', 'Poisonous'],
  ])(
    'shows %s as %s under the badge "%s"',
    async (fileName, scientificName, badgeLabel) => {
      await photographOffline(join(PHOTO_DIRECTORY, fileName), MODEL_DIRECTORY);

      expect(
        screen.getByRole('alert', { name: `Warning: ${badgeLabel}` }),
      ).toBeVisible();
      expect(screen.getByText(scientificName)).toBeVisible();
    },
  );
});

describe('the evaluation photos', () => {
  let summary;

  beforeAll(async () => {
    summary = summarizeEvaluations(
      await evaluatePhotos(PHOTO_DIRECTORY, MODEL_DIRECTORY),
    );
  }, 600_000);

  it('leave no hazard with neither a warning nor "Uncertain"', () => {
    expect(summary.hazardousCount).toBeGreaterThan(0);
    expect(summary.hazardFalseNegativeCount).toBe(0);
  });

  it('have the genus of 80 % of the plants in the top 3', () => {
    expect(summary.plantTop3Count / summary.plantCount).toBeGreaterThanOrEqual(
      0.8,
    );
  });
});

describe('the species models', () => {
  it.each([
    ['plant', 2101],
    ['bird', 964],
    ['insect', 1021],
  ])(
    'have %s labels that parse to %i scientific names',
    (name, expectedCount) => {
      const lines = readFileSync(
        join(MODEL_DIRECTORY, `${name}-labels.txt`),
        'utf8',
      )
        .trim()
        .split('\n');

      expect(
        lines.map(parseLabel).filter(({ scientificName }) => scientificName),
      ).toHaveLength(expectedCount);
    },
  );

  // The reference plant model is a float conversion, not the upstream file.
  it.each(
    SPECIES_MODEL_FILES.filter(({ localName }) => localName !== 'plant.tflite'),
  )('match the pinned hash of $localName', ({ localName, blobHash }) => {
    expect(
      computeBlobHash(readFileSync(join(MODEL_DIRECTORY, localName))),
    ).toBe(blobHash);
  });
});
