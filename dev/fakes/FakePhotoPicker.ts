import type { PhotoPicker } from '../../src/services/PhotoPicker';

export class FakePhotoPicker implements PhotoPicker {
  /** Null simulates the user cancelling. */
  nextPhotoPath: string | null = null;

  async pickPhoto(): Promise<string | null> {
    return this.nextPhotoPath;
  }
}
