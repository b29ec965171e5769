import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { FakePhotoFiles } from '../../fakes/FakePhotoFiles';

/** Copies each photo to IndexedDB, without awaiting it, as `BrowserStorage` does with records. */
export class BrowserPhotoFiles extends FakePhotoFiles {
  private readonly asyncStorage = createAsyncStorage('backbearing-photos');

  /** Reads the photos that an earlier page load stored. */
  async loadPhotos(): Promise<void> {
    const uris = await this.asyncStorage.getMany(
      await this.asyncStorage.getAllKeys(),
    );
    for (const [fileName, uri] of Object.entries(uris)) {
      if (uri !== null) {
        this.urisByFileName.set(fileName, uri);
      }
    }
  }

  override async addPhoto(dataUri: string, fileName: string): Promise<void> {
    await super.addPhoto(dataUri, fileName);
    void this.asyncStorage.setItem(fileName, dataUri);
  }

  override async deletePhoto(fileName: string): Promise<void> {
    await super.deletePhoto(fileName);
    void this.asyncStorage.removeItem(fileName);
  }
}
