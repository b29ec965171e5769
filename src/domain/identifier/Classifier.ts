import { getElement } from '../../utils/arrays';
import type { Candidate } from './Identification';
import type { ImageModel, TensorType } from './ImageModel';
import { INPUT_SHAPE } from './packInputTensor';
import { parseLabel } from './parseLabel';

/** A quantized softmax has a scale of 1/256 and a zero point of 0. */
const UINT8_SCALE = 1 / 256;

export interface Prediction extends Candidate {
  /** The index of one of the classes that have this label. */
  classIndex: number;
}

function formatTensors(tensors: readonly TensorType[]): string {
  return tensors
    .map(({ dataType, shape }) => `${dataType}[${shape.join(', ')}]`)
    .join(' and ');
}

function assertSingleTensor(
  name: string,
  tensors: readonly TensorType[],
  dataTypes: string[],
  shape: number[],
): void {
  const expected = dataTypes.map((dataType) =>
    formatTensors([{ dataType, shape }]),
  );
  const received = formatTensors(tensors);
  if (!expected.includes(received)) {
    throw new TypeError(
      `${name} must be ${expected.join(' or ')}, received ${received}`,
    );
  }
}

/** Validates a model's tensors and turns its output into ranked labels. */
export class Classifier {
  private readonly labelLines: string[];

  constructor(private readonly model: ImageModel) {
    this.labelLines = model.labelsText.trim().split(/\r?\n/);
    assertSingleTensor('inputs', model.inputs, ['uint8'], INPUT_SHAPE);
    assertSingleTensor(
      'outputs',
      model.outputs,
      ['uint8', 'float32'],
      [1, this.labelLines.length],
    );
  }

  /**
   * Returns the most probable label first. Classes that share a label are
   * summed. Classes with zero probability are omitted, as their order is arbitrary.
   */
  async classify(input: Uint8Array<ArrayBuffer>): Promise<Prediction[]> {
    const probabilities = this.readProbabilities(await this.model.run(input));
    const predictionsByLine = new Map<string, Prediction>();
    probabilities.forEach((confidence, classIndex) => {
      if (confidence > 0) {
        const line = getElement(this.labelLines, classIndex);
        const prediction = predictionsByLine.get(line) ?? {
          ...parseLabel(line),
          classIndex,
          confidence: 0,
        };
        // Rounding can take a sum of float32 values just above 1.
        prediction.confidence = Math.min(1, prediction.confidence + confidence);
        predictionsByLine.set(line, prediction);
      }
    });
    return [...predictionsByLine.values()].sort(
      (first, second) => second.confidence - first.confidence,
    );
  }

  private readProbabilities(output: ArrayBuffer): Float32Array {
    return getElement(this.model.outputs, 0).dataType === 'uint8'
      ? new Float32Array(new Uint8Array(output)).map(
          (value) => value * UINT8_SCALE,
        )
      : new Float32Array(output);
  }
}
