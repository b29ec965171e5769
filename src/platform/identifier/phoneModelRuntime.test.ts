import {
  copyFileAssets,
  existsAssets,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { phoneModelRuntime } from './phoneModelRuntime';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  MainBundlePath: '/My Apps/Backbearing.app',
  copyFileAssets: jest.fn(),
  existsAssets: jest.fn(),
  readFile: jest.fn(),
  readFileAssets: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: jest.fn(),
}));

const OUTPUT = new ArrayBuffer(2);

describe('phoneModelRuntime', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'android');
    loadTensorflowModel.mockResolvedValue({
      inputs: [{ dataType: 'uint8', shape: [1, 2, 2, 3] }],
      outputs: [{ dataType: 'uint8', shape: [1, 2] }],
      run: async () => [OUTPUT],
    });
  });

  it('loads an Android asset through a file URL', async () => {
    await phoneModelRuntime.loadModel('plant');

    expect(copyFileAssets).toHaveBeenCalledWith(
      'species/plant.tflite',
      '/cache/species-plant.tflite',
    );
    expect(loadTensorflowModel).toHaveBeenCalledWith(
      { url: 'file:///cache/species-plant.tflite' },
      [],
    );
  });

  it('deletes the temporary copy when loading fails', async () => {
    loadTensorflowModel.mockRejectedValue(
      new Error('Failed to allocate tensors'),
    );

    await expect(phoneModelRuntime.loadModel('general')).rejects.toThrow(
      'allocate',
    );

    expect(unlink).toHaveBeenCalledWith('/cache/general.tflite');
  });

  it('loads an iOS resource by its encoded URL', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await phoneModelRuntime.loadModel('general');

    expect(loadTensorflowModel).toHaveBeenCalledWith(
      { url: 'file:///My%20Apps/Backbearing.app/models/general.tflite' },
      [],
    );
  });

  it('treats a model without labels as missing', async () => {
    existsAssets.mockImplementation(async (path) => path.endsWith('.tflite'));

    expect(await phoneModelRuntime.hasModel('bird')).toBe(false);
  });

  it('returns the first output buffer', async () => {
    const model = await phoneModelRuntime.loadModel('general');

    expect(await model.run(new Uint8Array(12))).toBe(OUTPUT);
  });

  it('rejects an input of the wrong size', async () => {
    const model = await phoneModelRuntime.loadModel('general');

    await expect(model.run(new Uint8Array(16))).rejects.toThrow(
      'input must have 12 bytes, received 16',
    );
  });
});
