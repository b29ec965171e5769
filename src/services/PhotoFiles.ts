export interface PhotoFile {
  fileName: string;
  sizeBytes: number;
}

/** The app's private photo directory. */
export interface PhotoFiles {
  /** Valid for this launch only: an iOS update moves the directory. */
  getUri(fileName: string): string;
  /** Moves a file from the camera or the picker into the directory. */
  addPhoto(temporaryPath: string, fileName: string): Promise<void>;
  listPhotos(): Promise<PhotoFile[]>;
  /** Does nothing when the file is absent. */
  deletePhoto(fileName: string): Promise<void>;
  /** Resolves with null when the file is absent. */
  readBase64(fileName: string): Promise<string | null>;
  writeBase64(fileName: string, base64: string): Promise<void>;
}
