import type {
  DocumentPicker,
  PickedDocument,
} from '../../src/services/DocumentPicker';

export class FakeDocumentPicker implements DocumentPicker {
  /** Null simulates the user cancelling. */
  nextDocument: PickedDocument | null = null;

  async pickDocument(): Promise<PickedDocument | null> {
    return this.nextDocument;
  }

  setNextDocument(name: string, text: string, sizeBytes = text.length): void {
    this.nextDocument = { name, sizeBytes, readText: async () => text };
  }
}
