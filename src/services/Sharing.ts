export interface SharedFile {
  /** May contain the user's text. The implementation makes it a safe name. */
  baseName: string;
  extension: string;
  mimeType: string;
  /** Each is encoded as UTF-8 separately, so it must have no unpaired surrogate. */
  chunks: AsyncIterable<string> | Iterable<string>;
}

/** Dismissing the share sheet resolves; only a failure rejects. */
export interface Sharing {
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Asks the user for a location. Resolves with false when they cancel. */
  saveFile(file: SharedFile): Promise<boolean>;
  /** Deletes the app's temporary copies, which otherwise last until the next launch. */
  deleteSharedFiles(): Promise<void>;
}
