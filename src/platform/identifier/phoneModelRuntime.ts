import {
  CachesDirectoryPath,
  copyFileAssets,
  exists,
  existsAssets,
  MainBundlePath,
  readFile,
  readFileAssets,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  loadTensorflowModel,
  type TfliteModel,
} from 'react-native-fast-tflite';
import { getModelPaths } from '../../domain/identifier/ImageModel';
import type { ModelRuntime } from '../../services/ModelRuntime';
import { getElement } from '../../utils/arrays';

/**
 * The native copy of `assets/models`. The files are not Metro assets, because
 * react-native-fast-tflite 3.0.1 cannot open those in an Android release build.
 */
interface ModelBundle {
  hasFile(path: string): Promise<boolean>;
  readText(path: string): Promise<string>;
  loadInterpreter(path: string): Promise<TfliteModel>;
}

function loadCpuInterpreter(absolutePath: string): Promise<TfliteModel> {
  return loadTensorflowModel({ url: encodeURI(`file://${absolutePath}`) }, []);
}

const ANDROID_BUNDLE: ModelBundle = {
  hasFile: (path) => existsAssets(path),
  readText: (path) => readFileAssets(path, 'utf8'),
  // An APK asset has no URL. The library reads the whole temporary copy into memory.
  async loadInterpreter(path) {
    const temporaryPath = `${CachesDirectoryPath}/${path.replaceAll('/', '-')}`;
    await copyFileAssets(path, temporaryPath);
    try {
      return await loadCpuInterpreter(temporaryPath);
    } finally {
      await unlink(temporaryPath);
    }
  },
};

const IOS_DIRECTORY = `${MainBundlePath}/models`;

const IOS_BUNDLE: ModelBundle = {
  hasFile: (path) => exists(`${IOS_DIRECTORY}/${path}`),
  readText: (path) => readFile(`${IOS_DIRECTORY}/${path}`, 'utf8'),
  loadInterpreter: (path) => loadCpuInterpreter(`${IOS_DIRECTORY}/${path}`),
};

function getBundle(): ModelBundle {
  return Platform.OS === 'ios' ? IOS_BUNDLE : ANDROID_BUNDLE;
}

/** The library ignores an input of the wrong size and runs on the previous one. */
function assertInputSize(interpreter: TfliteModel, input: ArrayBuffer): void {
  const { shape } = getElement(interpreter.inputs, 0);
  const expectedByteCount = shape.reduce((product, size) => product * size);
  if (input.byteLength !== expectedByteCount) {
    throw new RangeError(
      `input must have ${expectedByteCount} bytes, received ${input.byteLength}`,
    );
  }
}

export const phoneModelRuntime: ModelRuntime = {
  async hasModel(name) {
    const { modelPath, labelsPath } = getModelPaths(name);
    return (
      (await getBundle().hasFile(modelPath)) && getBundle().hasFile(labelsPath)
    );
  },

  async loadModel(name) {
    const { modelPath, labelsPath } = getModelPaths(name);
    const interpreter = await getBundle().loadInterpreter(modelPath);
    return {
      inputs: interpreter.inputs,
      outputs: interpreter.outputs,
      labelsText: await getBundle().readText(labelsPath),
      async run({ buffer }) {
        assertInputSize(interpreter, buffer);
        return getElement(await interpreter.run([buffer]), 0);
      },
    };
  },
};
