import { FakePhotoPicker } from '../../fakes/FakePhotoPicker';
import { pickFile } from './pickFile';

function readDataUri(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

/** Opens the browser's file dialog, unless a scenario has set `nextPhotoPath`. */
export class BrowserPhotoPicker extends FakePhotoPicker {
  override async pickPhoto(): Promise<string | null> {
    if (this.nextPhotoPath !== null) {
      return this.nextPhotoPath;
    }
    const file = await pickFile('image/*');
    return file && readDataUri(file);
  }
}
