import type { SpeciesModelName } from '../../src/domain/identifier/ImageModel';
import type { RemoteFile } from './downloadFiles';

/** Google's iNaturalist MobileNet V2 models (Apache-2.0), at a fixed commit. */
export const SPECIES_MODEL_BASE_URL =
  'https://raw.githubusercontent.com/google-coral/test_data/104342d2d3480b3e66203073dac24f4e2dbb4c41';

const BLOB_HASHES: Record<SpeciesModelName, { model: string; labels: string }> =
  {
    plant: {
      model: '85737c16869a13417a44229bf1968c4e964d2d7f',
      labels: '29b7540876024c92821092f4a8792e930530d4e3',
    },
    bird: {
      model: '225ffa93c74237a64e1a5782fce3dfbc61f9d380',
      labels: 'dfe4777e80d5086d4dfc047c2ee251924a58a401',
    },
    insect: {
      model: '48abc7c548282910bd6d9bc9aeb5663c7288070b',
      labels: '0beeba113f678c564b87b3832a01aab94388e7a5',
    },
  };

export const SPECIES_MODEL_FILES: RemoteFile[] = Object.entries(
  BLOB_HASHES,
).flatMap(([name, hashes]) => [
  {
    remoteName: `mobilenet_v2_1.0_224_inat_${name}_quant.tflite`,
    localName: `${name}.tflite`,
    blobHash: hashes.model,
  },
  {
    remoteName: `inat_${name}_labels.txt`,
    localName: `${name}-labels.txt`,
    blobHash: hashes.labels,
  },
]);
