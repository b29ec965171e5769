import { SerialQueue } from '../../utils/SerialQueue';
import { assessPredictions, type Assessment } from './assessPredictions';
import { Classifier } from './Classifier';
import type { Subject } from './Identification';
import {
  isSpeciesModelName,
  type ModelName,
  type ModelRuntime,
} from './ImageModel';
import { packInputTensor, type PixelImage } from './packInputTensor';

/** The path from pixels to a result, shared by the phone, the preview and the evaluation. */
export class PhotoIdentifier {
  private readonly classifiers = new Map<ModelName, Classifier>();
  /** An interpreter is not reentrant. */
  private readonly queue = new SerialQueue();

  constructor(private readonly runtime: ModelRuntime) {}

  /** Loads the models of `subject` ahead of the first photo. */
  async preloadModels(subject: Subject): Promise<void> {
    await this.queue.enqueue(() => this.loadClassifiers(subject));
  }

  identifyImage(image: PixelImage, subject: Subject): Promise<Assessment> {
    return this.queue.enqueue(async () => {
      const input = packInputTensor(image);
      const { general, species } = await this.loadClassifiers(subject);
      return assessPredictions(subject, {
        general: await general.classify(input),
        species: species && (await species.classify(input)),
        mirroredSpecies:
          species &&
          (await species.classify(
            packInputTensor(image, { isMirrored: true }),
          )),
      });
    });
  }

  private async loadClassifiers(subject: Subject) {
    const hasSpeciesModel =
      isSpeciesModelName(subject) && (await this.runtime.hasModel(subject));
    return {
      general: await this.loadClassifier('general'),
      species: hasSpeciesModel ? await this.loadClassifier(subject) : null,
    };
  }

  private async loadClassifier(name: ModelName): Promise<Classifier> {
    const classifier =
      this.classifiers.get(name) ??
      new Classifier(await this.runtime.loadModel(name));
    this.classifiers.set(name, classifier);
    return classifier;
  }
}
