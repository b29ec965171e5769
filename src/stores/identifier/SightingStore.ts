import { computed, makeObservable } from 'mobx';
import { CollectionRepository } from '../../storage/CollectionRepository';
import {
  getPhotoFileName,
  SIGHTING_COLLECTION,
  type Sighting,
} from '../../storage/records/sighting';
import { createRecordId } from '../../utils/createRecordId';
import type { AppStores } from '../AppStores';
import { sortNewestFirst } from '../sortNewestFirst';

/**
 * Sightings and their photo files. A photo is written before its record and
 * deleted after it, so an interruption leaves at most an orphaned file.
 */
export class SightingStore {
  readonly repository: CollectionRepository<Sighting>;
  /** Files written since the launch, whose records may still follow. */
  private readonly newFileNames = new Set<string>();

  constructor(
    private readonly stores: Pick<AppStores, 'services' | 'database'>,
  ) {
    this.repository = new CollectionRepository(
      stores.database,
      SIGHTING_COLLECTION,
    );
    makeObservable(this, { savedSightings: computed });
  }

  /** Newest first. */
  get savedSightings(): Sighting[] {
    return sortNewestFirst(this.repository.items, (sighting) => sighting.t);
  }

  /** Deletes orphaned photos. It compares keys, so an unreadable record keeps its photo. */
  async runMaintenance(): Promise<void> {
    const { keyPrefix } = SIGHTING_COLLECTION;
    const keys = await this.stores.database.listKeys(keyPrefix);
    const savedFileNames = new Set(
      keys.map((key) => getPhotoFileName(key.slice(keyPrefix.length))),
    );
    await this.deletePhotosWhere(
      (fileName) =>
        !savedFileNames.has(fileName) && !this.newFileNames.has(fileName),
    );
  }

  getPhotoUri(sightingId: string): string {
    return this.stores.services.photoFiles.getUri(getPhotoFileName(sightingId));
  }

  /** Moves a temporary file into the photo directory, and returns the id for its sighting. */
  async addPhoto(temporaryPath: string): Promise<string> {
    const { clock, photoFiles } = this.stores.services;
    const sightingId = createRecordId(clock.getNowMs());
    const fileName = getPhotoFileName(sightingId);
    this.newFileNames.add(fileName);
    await photoFiles.addPhoto(temporaryPath, fileName);
    return sightingId;
  }

  deletePhoto(sightingId: string): Promise<void> {
    return this.stores.services.photoFiles.deletePhoto(
      getPhotoFileName(sightingId),
    );
  }

  async deleteSighting(sightingId: string): Promise<void> {
    if (await this.repository.remove(sightingId)) {
      await this.deletePhoto(sightingId);
    }
  }

  async measurePhotoBytes(): Promise<number> {
    const photos = await this.stores.services.photoFiles.listPhotos();
    return photos.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  }

  /** Resolves to the JPEG in base64, or to null when the file is absent. */
  exportPhoto(sighting: Sighting): Promise<string | null> {
    return this.stores.services.photoFiles.readBase64(sighting.photoUri);
  }

  /** Writes the result of `exportPhoto`. Save the record afterwards. */
  restorePhoto(sighting: Sighting, base64: string): Promise<void> {
    this.newFileNames.add(sighting.photoUri);
    return this.stores.services.photoFiles.writeBase64(
      sighting.photoUri,
      base64,
    );
  }

  /** Call it after `Database.eraseAllRecords`. */
  eraseAllPhotos(): Promise<void> {
    return this.deletePhotosWhere(() => true);
  }

  private async deletePhotosWhere(
    predicate: (fileName: string) => boolean,
  ): Promise<void> {
    const { photoFiles } = this.stores.services;
    for (const { fileName } of await photoFiles.listPhotos()) {
      if (predicate(fileName)) {
        await photoFiles.deletePhoto(fileName);
      }
    }
  }
}
