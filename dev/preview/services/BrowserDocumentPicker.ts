import type { PickedDocument } from '../../../src/services/DocumentPicker';
import { FakeDocumentPicker } from '../../fakes/FakeDocumentPicker';
import { pickFile } from './pickFile';

/** Opens the browser's file dialog, unless a scenario has set `nextDocument`. */
export class BrowserDocumentPicker extends FakeDocumentPicker {
  override async pickDocument(): Promise<PickedDocument | null> {
    if (this.nextDocument) {
      return this.nextDocument;
    }
    const file = await pickFile();
    return (
      file && {
        name: file.name,
        sizeBytes: file.size,
        async *readChunks() {
          yield await file.text();
        },
        release: () => undefined,
      }
    );
  }
}
