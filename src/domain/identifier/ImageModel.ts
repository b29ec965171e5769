export const SPECIES_MODEL_NAMES = ['plant', 'bird', 'insect'] as const;

export type SpeciesModelName = (typeof SPECIES_MODEL_NAMES)[number];
export type ModelName = 'general' | SpeciesModelName;

export interface TensorType {
  dataType: string;
  shape: readonly number[];
}

/** A loaded TensorFlow Lite model with its label file. */
export interface ImageModel {
  inputs: readonly TensorType[];
  outputs: readonly TensorType[];
  labelsText: string;
  /** Not reentrant. The next run may overwrite the returned buffer. */
  run(input: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
}

/** Runs the bundled models on the device. */
export interface ModelRuntime {
  /** A development build may lack the species models. */
  hasModel(name: ModelName): Promise<boolean>;
  loadModel(name: ModelName): Promise<ImageModel>;
}

export function isSpeciesModelName(name: string): name is SpeciesModelName {
  return SPECIES_MODEL_NAMES.some((modelName) => modelName === name);
}

/** The paths are relative to `assets/models`, unless `speciesDirectory` is absolute. */
export function getModelPaths(
  name: ModelName,
  speciesDirectory = 'species',
): { modelPath: string; labelsPath: string } {
  const basePath = name === 'general' ? name : `${speciesDirectory}/${name}`;
  return {
    modelPath: `${basePath}.tflite`,
    labelsPath: `${basePath}-labels.txt`,
  };
}
