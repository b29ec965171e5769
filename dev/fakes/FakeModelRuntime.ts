import type {
  ImageModel,
  ModelName,
} from '../../src/domain/identifier/ImageModel';
import { INPUT_SHAPE } from '../../src/domain/identifier/packInputTensor';
import { BACKGROUND_LINE } from '../../src/domain/identifier/parseLabel';
import type { ModelRuntime } from '../../src/services/ModelRuntime';

const CLASS_COUNT = 1000;

/** The index matters only for the general model, whose groups are index ranges. */
export type ScriptedClass = readonly [
  labelLine: string,
  probability: number,
  classIndex?: number,
];

export type ScriptedOutputs = Partial<Record<ModelName, ScriptedClass[]>>;

/** Returns scripted probabilities. It is for unit tests and screenshot scenarios only. */
export class FakeModelRuntime implements ModelRuntime {
  /** Set it before a model loads. */
  scriptedOutputs: ScriptedOutputs | null = null;
  missingModelNames: readonly ModelName[] = [];
  /** When set, inference rejects with it. */
  runError: Error | null = null;
  /** Inference waits for it. */
  runBarrier: Promise<unknown> = Promise.resolve();

  async hasModel(name: ModelName): Promise<boolean> {
    return !this.missingModelNames.includes(name);
  }

  async loadModel(name: ModelName): Promise<ImageModel> {
    const labelLines = new Array<string>(CLASS_COUNT).fill(BACKGROUND_LINE);
    const probabilities = new Float32Array(CLASS_COUNT);
    this.scriptedOutputs?.[name]?.forEach(
      ([labelLine, probability, classIndex], index) => {
        labelLines[classIndex ?? index] = labelLine;
        probabilities[classIndex ?? index] = probability;
      },
    );
    return {
      inputs: [{ dataType: 'uint8', shape: INPUT_SHAPE }],
      outputs: [{ dataType: 'float32', shape: [1, CLASS_COUNT] }],
      labelsText: labelLines.join('\n'),
      run: async () => {
        await this.runBarrier;
        if (this.runError) {
          throw this.runError;
        }
        return probabilities.buffer;
      },
    };
  }
}
