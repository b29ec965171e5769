export interface PickedDocument {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. Check `sizeBytes` first. */
  readText(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
