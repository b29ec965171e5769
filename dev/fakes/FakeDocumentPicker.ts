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

  async deleteCopies(): Promise<void> {
    this.nextDocument = null;
  }

  setNextDocument(name: string, text: string, sizeBytes = text.length): void {
    this.nextDocument = {
      name,
      sizeBytes,
      async *readChunks() {
        yield text;
      },
      release: () => undefined,
    };
  }

  /** Reading stops halfway until the returned function is called. */
  setNextStalledDocument(name: string, text: string): () => void {
    let resumeReading: () => void;
    const resumed = new Promise<void>((resolve) => {
      resumeReading = resolve;
    });
    const halfLength = Math.floor(text.length / 2);
    this.nextDocument = {
      name,
      sizeBytes: text.length,
      async *readChunks() {
        yield text.slice(0, halfLength);
        await resumed;
        yield text.slice(halfLength);
      },
      release: () => undefined,
    };
    return () => resumeReading();
  }
}
