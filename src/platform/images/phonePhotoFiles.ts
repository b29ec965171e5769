import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { PhotoFiles } from '../../services/PhotoFiles';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/sightings`;

function getPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

function createDirectory(): Promise<void> {
  return mkdir(PHOTO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

export const phonePhotoFiles: PhotoFiles = {
  getUri: (fileName) => `file://${getPath(fileName)}`,

  async addPhoto(temporaryPath, fileName) {
    await createDirectory();
    await moveFile(temporaryPath, getPath(fileName));
  },

  async listPhotos() {
    const entries = (await exists(PHOTO_DIRECTORY))
      ? await readDir(PHOTO_DIRECTORY)
      : [];
    return entries.map(({ name, size }) => ({
      fileName: name,
      sizeBytes: size,
    }));
  },

  async deletePhoto(fileName) {
    if (await exists(getPath(fileName))) {
      await unlink(getPath(fileName));
    }
  },

  async readBase64(fileName) {
    const path = getPath(fileName);
    return (await exists(path)) ? readFile(path, 'base64') : null;
  },

  async writeBase64(fileName, base64) {
    await createDirectory();
    await writeFile(getPath(fileName), base64, 'base64');
  },
};
