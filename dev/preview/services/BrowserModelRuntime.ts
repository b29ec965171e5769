import { loadLiteRt } from '@litertjs/core';
import scriptUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.js?url';
import wasmUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm?url';
import {
  getModelPaths,
  type ImageModel,
  type ModelName,
} from '../../../src/domain/identifier/ImageModel';
import { FakeModelRuntime } from '../../fakes/FakeModelRuntime';
import { compileLiteRtModel } from '../../inference/compileLiteRtModel';

/** Includes the species models once `npm run models:download` has written them. */
const URLS_BY_PATH = import.meta.glob<string>('./**/*.{tflite,txt}', {
  base: '../../../assets/models',
  query: '?url',
  import: 'default',
  eager: true,
});

function findUrl(path: string): string | undefined {
  return URLS_BY_PATH[`./${path}`];
}

async function fetchModelFile(path: string): Promise<Response> {
  const url = findUrl(path);
  if (url === undefined) {
    throw new Error(`path must exist in assets/models, received ${path}`);
  }
  return fetch(url);
}

async function loadLiteRtInBrowser(): Promise<void> {
  // Emscripten's hook for a .wasm file that the bundler has renamed.
  Object.assign(globalThis, { Module: { locateFile: () => wasmUrl } });
  await loadLiteRt(scriptUrl);
}

/** Runs the phone's model files on LiteRT.js, unless a scenario has set `scriptedOutputs`. */
export class BrowserModelRuntime extends FakeModelRuntime {
  private liteRtLoading: Promise<void> | null = null;

  override async hasModel(name: ModelName): Promise<boolean> {
    return this.scriptedOutputs
      ? super.hasModel(name)
      : Object.values(getModelPaths(name)).every(findUrl);
  }

  override async loadModel(name: ModelName): Promise<ImageModel> {
    if (this.scriptedOutputs) {
      return super.loadModel(name);
    }
    this.liteRtLoading ??= loadLiteRtInBrowser();
    const { modelPath, labelsPath } = getModelPaths(name);
    const [modelResponse, labelsResponse] = await Promise.all([
      fetchModelFile(modelPath),
      fetchModelFile(labelsPath),
      this.liteRtLoading,
    ]);
    return compileLiteRtModel(
      new Uint8Array(await modelResponse.arrayBuffer()),
      await labelsResponse.text(),
    );
  }
}
