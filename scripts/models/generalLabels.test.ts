import { readFileSync } from 'node:fs';
import { findClassGroup } from '../../src/domain/identifier/generalClasses';
import { parseLabel } from '../../src/domain/identifier/parseLabel';
import IMAGENET_NAMES from './labels_map.json';

const LABELS = readFileSync('assets/models/general-labels.txt', 'utf8')
  .trim()
  .split('\n')
  .map((line, classIndex) => ({ ...parseLabel(line), classIndex }));

/** Cock, hen, drake, tusker and sorrel. */
const RENAMED_CLASS_INDICES = [7, 8, 97, 101, 339];

describe('general-labels.txt', () => {
  it('follows the class order of ImageNet', () => {
    const mismatchedIndices = LABELS.filter(
      ({ scientificName, commonName, classIndex }) =>
        ![null, 'Fungi', 'Plantae'].includes(scientificName) &&
        !IMAGENET_NAMES[classIndex]
          .toLowerCase()
          .includes(commonName.toLowerCase().split(' ')[0]),
    ).map(({ classIndex }) => classIndex);

    expect(mismatchedIndices).toEqual(RENAMED_CLASS_INDICES);
  });

  it('names no kind of fungus', () => {
    const fungusNames = LABELS.filter(
      (label) => findClassGroup(label)?.subject === 'fungus',
    ).map(({ commonName }) => commonName);

    expect(fungusNames).toEqual(new Array(8).fill('Fungus, kind unknown'));
  });

  it('names no food', () => {
    const names = new Set(
      LABELS.slice(398).map(({ scientificName }) => scientificName),
    );

    expect(names).toEqual(new Set([null, 'Plantae', 'Fungi', 'Aesculus']));
  });
});
