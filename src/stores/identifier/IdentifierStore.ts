import {
  action,
  makeObservable,
  observable,
  observableRef,
  reaction,
  runInAction,
} from 'mobx';
import { isStaleFix, type LocationFix } from '../../domain/geodesy/LocationFix';
import type { Assessment } from '../../domain/identifier/assessPredictions';
import type { Subject } from '../../domain/identifier/Identification';
import {
  SPECIES_MODEL_NAMES,
  type SpeciesModelName,
} from '../../domain/identifier/ImageModel';
import type { PixelImage } from '../../domain/identifier/packInputTensor';
import { PhotoIdentifier } from '../../domain/identifier/PhotoIdentifier';
import { logError } from '../../utils/logError';
import type { AppStores } from '../AppStores';
import { createSighting, type SightingPhoto } from './createSighting';

interface DecodedPhoto extends SightingPhoto {
  image: PixelImage;
}

export type IdentifierState =
  | { status: 'idle' | 'decoding' | 'photoFailed'; photo?: undefined }
  | { status: 'identifying' | 'modelFailed'; photo: DecodedPhoto }
  | {
      status: 'identified' | 'saved';
      photo: DecodedPhoto;
      assessment: Assessment;
    };

type Dependencies = Pick<AppStores, 'services' | 'location' | 'sightings'>;

/** Takes one photo at a time from its file to a result and a saved sighting. */
export class IdentifierStore {
  state: IdentifierState = { status: 'idle' };
  missingModelNames: readonly SpeciesModelName[] = [];
  private chosenSubject: Subject | null = null;
  private cachedIdentifier: PhotoIdentifier | null = null;

  constructor(private readonly stores: Dependencies) {
    makeObservable<this, 'chosenSubject' | 'setState'>(this, {
      state: observableRef,
      missingModelNames: observableRef,
      chosenSubject: observable,
      chooseSubject: action,
      setState: action,
    });
  }

  get subject(): Subject {
    const defaultSubject = this.missingModelNames.includes('plant')
      ? 'animal'
      : 'plant';
    return this.chosenSubject ?? defaultSubject;
  }

  /** Created on first use, so that start-up does not load the hazard table. */
  private get identifier(): PhotoIdentifier {
    this.cachedIdentifier ??= new PhotoIdentifier(this.stores.services.models);
    return this.cachedIdentifier;
  }

  start(): void {
    // Deleting the sighting of the open result also deletes that result's photo.
    reaction(
      () =>
        this.state.photo &&
        this.stores.sightings.repository.findById(this.state.photo.sightingId),
      (sighting) => {
        if (sighting === null && this.state.status === 'saved') {
          this.discardPhoto();
        }
      },
    );
  }

  /** Finds the bundled models and loads the subject's while the user aims. Never rejects. */
  async prepareModels(): Promise<void> {
    const { models } = this.stores.services;
    try {
      const presence = await Promise.all(
        SPECIES_MODEL_NAMES.map((name) => models.hasModel(name)),
      );
      runInAction(() => {
        this.missingModelNames = SPECIES_MODEL_NAMES.filter(
          (_name, index) => !presence[index],
        );
      });
      await this.identifier.preloadModels(this.subject);
    } catch (error) {
      logError(`Preloading the models of subject ${this.subject}`, error);
    }
  }

  /** Identifies the current photo again, if there is one. */
  chooseSubject(subject: Subject): Promise<void> {
    this.chosenSubject = subject;
    return this.state.photo
      ? this.repeatIdentification()
      : this.prepareModels();
  }

  /** Takes ownership of the file. A failure becomes the `state`. */
  async identifyPhoto(temporaryPath: string): Promise<void> {
    this.discardPhoto();
    const decodingState = this.setState({ status: 'decoding' });
    const photo = await this.decodePhoto(temporaryPath);
    if (this.state !== decodingState) {
      this.deletePhoto(photo?.sightingId);
    } else if (photo === null) {
      this.setState({ status: 'photoFailed' });
    } else {
      await this.runModels(photo);
    }
  }

  async identifyPickedPhoto(): Promise<void> {
    try {
      const temporaryPath = await this.stores.services.photoPicker.pickPhoto();
      if (temporaryPath !== null) {
        await this.identifyPhoto(temporaryPath);
      }
    } catch (error) {
      logError('PhotoPicker.pickPhoto', error);
      this.discardPhoto();
      this.setState({ status: 'photoFailed' });
    }
  }

  async repeatIdentification(): Promise<void> {
    if (this.state.photo && this.state.status !== 'saved') {
      await this.runModels(this.state.photo);
    }
  }

  /** Resolves with false if the write is being retried. */
  async saveSighting(): Promise<boolean> {
    if (this.state.status !== 'identified') {
      throw new Error(
        `saveSighting requires status identified, received ${this.state.status}`,
      );
    }
    const { photo, assessment } = this.state;
    this.setState({ status: 'saved', photo, assessment });
    // The first fix may have arrived just after the photo.
    const fix = photo.fix ?? this.findFixNear(photo.timeMs);
    return this.stores.sightings.repository.save(
      createSighting({ ...photo, fix }, assessment),
    );
  }

  /** Returns to the camera. An unsaved photo is deleted. */
  discardPhoto(): void {
    if (this.state.status !== 'saved') {
      this.deletePhoto(this.state.photo?.sightingId);
    }
    this.setState({ status: 'idle' });
  }

  private setState(state: IdentifierState): IdentifierState {
    this.state = state;
    return state;
  }

  private findFixNear(timeMs: number): LocationFix | null {
    const { lastFix } = this.stores.location;
    return lastFix && !isStaleFix(lastFix, timeMs) ? lastFix : null;
  }

  private async decodePhoto(
    temporaryPath: string,
  ): Promise<DecodedPhoto | null> {
    const { services, sightings } = this.stores;
    const timeMs = services.clock.getNowMs();
    let sightingId: string | undefined;
    try {
      sightingId = await sightings.addPhoto(temporaryPath);
      const image = await services.imageDecoder.decodeImage(
        sightings.getPhotoUri(sightingId),
      );
      return { sightingId, timeMs, fix: this.findFixNear(timeMs), image };
    } catch (error) {
      logError('Decoding the photo', error);
      this.deletePhoto(sightingId);
      return null;
    }
  }

  private async runModels(photo: DecodedPhoto): Promise<void> {
    const pendingState = this.setState({ status: 'identifying', photo });
    let nextState: IdentifierState;
    try {
      const assessment = await this.identifier.identifyImage(
        photo.image,
        this.subject,
      );
      nextState = { status: 'identified', photo, assessment };
    } catch (error) {
      logError(`Identifying a photo of subject ${this.subject}`, error);
      nextState = { status: 'modelFailed', photo };
    }
    // Another photo or subject may have superseded this run.
    if (this.state === pendingState) {
      this.setState(nextState);
    }
  }

  private deletePhoto(sightingId: string | undefined): void {
    if (sightingId !== undefined) {
      this.stores.sightings
        .deletePhoto(sightingId)
        .catch((error: unknown) =>
          logError(`Deleting the photo of sightingId ${sightingId}`, error),
        );
    }
  }
}
