import { readFileSync } from 'node:fs';
import { assessPredictions } from './assessPredictions';
import { SUBJECTS } from './Identification';
import { parseLabel } from './parseLabel';

const GENERAL_LABELS = readFileSync('assets/models/general-labels.txt', 'utf8')
  .trim()
  .split('\n')
  .map(parseLabel);

function createSpeciesPredictions(confidences) {
  return Object.entries(confidences).map(([name, confidence]) => ({
    commonName: name,
    scientificName: name,
    // The general model has a snake at this index.
    classIndex: 56,
    confidence,
  }));
}

/** Takes confidences by the general model's common names and by species' scientific names. */
function assessConfidences(
  subject,
  generalConfidences,
  speciesConfidences = null,
  mirroredConfidences = speciesConfidences,
) {
  const general = Object.entries(generalConfidences).map(
    ([name, confidence]) => {
      const classIndex = GENERAL_LABELS.findIndex((label) =>
        label.commonName.startsWith(name),
      );
      return { ...GENERAL_LABELS[classIndex], classIndex, confidence };
    },
  );
  return assessPredictions(subject, {
    general,
    species: speciesConfidences && createSpeciesPredictions(speciesConfidences),
    mirroredSpecies:
      mirroredConfidences && createSpeciesPredictions(mirroredConfidences),
  });
}

describe('candidates', () => {
  it('are the top 3 with their own confidence', () => {
    const { candidates } = assessConfidences(
      'plant',
      {},
      { Bellis: 0.3, Viola: 0.2, Poa: 0.1, Salix: 0.05 },
    );

    expect(candidates.map(({ confidence }) => confidence)).toEqual([
      0.3, 0.2, 0.1,
    ]);
  });

  it('never give a fungus the name of a plant', () => {
    const { candidates } = assessConfidences(
      'plant',
      { Fungus: 0.74 },
      { 'Juglans nigra': 0.53 },
    );

    expect(candidates.map(({ commonName }) => commonName)).toEqual([
      'Fungus, kind unknown',
    ]);
  });
});

describe('isUncertain', () => {
  it.each([
    [0.499, true],
    [0.5, false],
  ])('at a confidence of %f is %s', (confidence, expected) => {
    expect(
      assessConfidences('plant', {}, { Bellis: confidence }).isUncertain,
    ).toBe(expected);
  });

  it.each(['Not recognised', 'Plant, kind unknown'])(
    'is true for a confident "%s"',
    (name) => {
      expect(assessConfidences('plant', { [name]: 0.8 }).isUncertain).toBe(
        true,
      );
    },
  );

  it.each([
    [{ 'Viola alba': 0.4, Bellis: 0.3 }, true],
    [{ 'Viola alba': 0.4, 'Viola odorata': 0.3 }, false],
  ])('with %j for the mirror image is %s', (mirroredConfidences, expected) => {
    const assessment = assessConfidences(
      'plant',
      {},
      { 'Viola alba': 0.7 },
      mirroredConfidences,
    );

    expect(assessment.isUncertain).toBe(expected);
  });

  it('is true when a species model names a non-organism', () => {
    expect(
      assessConfidences('plant', { 'Not recognised': 0.95 }, { Bellis: 0.9 })
        .isUncertain,
    ).toBe(true);
  });

  it('is true, with a suggestion, when the general model sees another subject', () => {
    expect(
      assessConfidences('plant', { Magpie: 0.9 }, { Bellis: 0.9 }),
    ).toMatchObject({
      isUncertain: true,
      suggestedSubject: 'bird',
    });
  });

  it('is false for weak insect guesses about a flower', () => {
    const assessment = assessConfidences(
      'plant',
      { Lacewing: 0.3, Leafhopper: 0.3 },
      { Bellis: 0.9 },
    );

    expect(assessment.isUncertain).toBe(false);
  });

  it('is false for a bird under the animal subject', () => {
    expect(assessConfidences('animal', { Magpie: 0.9 }).isUncertain).toBe(
      false,
    );
  });
});

describe('hazardTaxa', () => {
  it.each([
    [
      'an improbable third candidate',
      { Bellis: 0.9, Viola: 0.05, 'Cicuta maculata': 0.004 },
      ['Cicuta'],
    ],
    ['a deadly lookalike', { 'Daucus carota': 0.99 }, ['Daucus']],
    [
      'two species of one genus',
      { 'Taxus baccata': 0.6, 'Taxus brevifolia': 0.3 },
      ['Taxus'],
    ],
    [
      'a hazard in fourth position',
      { Bellis: 0.6, Viola: 0.2, Poa: 0.1, Taxus: 0.05 },
      [],
    ],
  ])(
    'lists the expected taxa for %s',
    (_description, speciesConfidences, expected) => {
      expect(
        assessConfidences('plant', {}, speciesConfidences).hazardTaxa,
      ).toEqual(expected);
    },
  );

  it('includes an entry outside the top 3 whose taxa sum to 50 %', () => {
    const { hazardTaxa } = assessConfidences(
      'plant',
      {},
      {
        Bellis: 0.14,
        Viola: 0.14,
        Poa: 0.14,
        Daucus: 0.125,
        Angelica: 0.125,
        Torilis: 0.125,
        Zizia: 0.125,
      },
    );

    expect(hazardTaxa).toEqual(['Daucus']);
  });

  describe.each(SUBJECTS)('under the %s subject', (subject) => {
    it.each([
      ['Serpentes', { 'King snake': 0.25, 'Garter snake': 0.25 }],
      ['Arachnida', { 'Barn spider': 0.25, 'Wolf spider': 0.25 }],
      ['Fungi', { Fungus: 0.5 }],
    ])(
      'starts with %s when its classes sum to 50 %%',
      (expected, generalConfidences) => {
        expect(
          assessConfidences(subject, generalConfidences, { Bellis: 0.9 })
            .hazardTaxa[0],
        ).toBe(expected);
      },
    );
  });

  it('includes any snake in the top 3', () => {
    expect(
      assessConfidences('animal', { Slug: 0.9, 'King snake': 0.02 }).hazardTaxa,
    ).toEqual(['Serpentes']);
  });

  it.each([
    [0.4, ['Serpentes']],
    [0.9, []],
  ])('for a 35 %% snake beside a plant at %f is %j', (confidence, expected) => {
    const { hazardTaxa } = assessConfidences(
      'plant',
      { 'King snake': 0.35 },
      { Bellis: confidence },
    );

    expect(hazardTaxa).toEqual(expected);
  });

  it('includes fungi whenever the user chooses that subject', () => {
    expect(assessConfidences('fungus', { Snail: 0.9 }).hazardTaxa).toEqual([
      'Fungi',
    ]);
  });

  it('keeps a probable plant hazard when the photo also shows a fungus', () => {
    const { hazardTaxa } = assessConfidences(
      'plant',
      { Fungus: 0.6 },
      { 'Toxicodendron radicans': 0.9 },
    );

    expect(hazardTaxa).toEqual(['Fungi', 'Toxicodendron']);
  });

  it('includes a probable bear under the plant subject', () => {
    expect(
      assessConfidences('plant', { 'Brown bear': 0.8 }, { Bellis: 0.1 })
        .hazardTaxa,
    ).toEqual(['Ursus']);
  });
});
