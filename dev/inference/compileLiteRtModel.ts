import { loadAndCompile, Tensor, type TensorDetails } from '@litertjs/core';
import type {
  ImageModel,
  TensorType,
} from '../../src/domain/identifier/ImageModel';
import { INPUT_SHAPE } from '../../src/domain/identifier/packInputTensor';
import { getElement } from '../../src/utils/arrays';

function toTensorType({ dtype, shape }: TensorDetails): TensorType {
  return { dataType: dtype, shape: [...shape] };
}

/** Compiles a `.tflite` file for the CPU. `loadLiteRt` must have finished. */
export async function compileLiteRtModel(
  modelBytes: Uint8Array,
  labelsText: string,
): Promise<ImageModel> {
  const model = await loadAndCompile(modelBytes, { accelerator: 'wasm' });
  return {
    inputs: model.getInputDetails().map(toTensorType),
    outputs: model.getOutputDetails().map(toTensorType),
    labelsText,
    async run(input) {
      const inputTensor = new Tensor(input, INPUT_SHAPE);
      const outputTensor = getElement(await model.run(inputTensor), 0);
      const { buffer } = outputTensor.toTypedArray().slice();
      inputTensor.delete();
      outputTensor.delete();
      return buffer;
    },
  };
}
