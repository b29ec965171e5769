import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import {
  getModelPaths,
  type ImageModel,
  type ModelName,
} from '../../src/domain/identifier/ImageModel';
import type { ModelRuntime } from '../../src/services/ModelRuntime';
import { compileLiteRtModel } from './compileLiteRtModel';
import { loadLiteRtInNode } from './loadLiteRtInNode';

const MODEL_DIRECTORY = 'assets/models';

/** LiteRT.js can be loaded only once per process. */
let liteRtLoading: Promise<void> | null = null;

/** Real inference for tests and the evaluation. */
export class NodeModelRuntime implements ModelRuntime {
  constructor(private readonly speciesDirectory: string) {}

  async hasModel(name: ModelName): Promise<boolean> {
    return Object.values(this.resolvePaths(name)).every(existsSync);
  }

  async loadModel(name: ModelName): Promise<ImageModel> {
    liteRtLoading ??= loadLiteRtInNode();
    await liteRtLoading;
    const { modelPath, labelsPath } = this.resolvePaths(name);
    return compileLiteRtModel(
      new Uint8Array(readFileSync(modelPath)),
      readFileSync(labelsPath, 'utf8'),
    );
  }

  private resolvePaths(name: ModelName) {
    const paths = getModelPaths(name, resolve(this.speciesDirectory));
    return {
      modelPath: resolve(MODEL_DIRECTORY, paths.modelPath),
      labelsPath: resolve(MODEL_DIRECTORY, paths.labelsPath),
    };
  }
}
