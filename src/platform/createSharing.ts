import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import { saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { SharedFile, Sharing } from '../services/Sharing';
import { logError } from '../utils/logError';
import { encodeBase64Text } from './base64Text';
import { isPickerCancellation } from './isPickerCancellation';
import { sanitizeFileName } from './sanitizeFileName';

/** The library's Android file provider serves only the cache directory. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export function createSharing(): Sharing {
  // A receiver may read its file after the sheet closes, so files last until the next launch.
  const cleanup = deleteExports().catch((error: unknown) =>
    logError(`Deleting ${EXPORT_DIRECTORY}`, error),
  );
  let exportCount = 0;

  async function createExportUri(file: SharedFile): Promise<string> {
    await cleanup;
    exportCount += 1;
    const path = await writeExport(`${EXPORT_DIRECTORY}/${exportCount}`, file);
    return encodeURI(`file://${path}`);
  }

  return {
    copyText: (text) => Clipboard.setString(text),

    async shareText(message) {
      await Share.open({ message, failOnCancel: false });
    },

    async shareFile(file) {
      await Share.open({
        url: await createExportUri(file),
        type: file.mimeType,
        failOnCancel: false,
      });
    },

    async saveFile(file) {
      return saveDocument(await createExportUri(file), file);
    },

    async deleteSharedFiles() {
      await cleanup;
      await deleteExports();
    },
  };
}

function getFileName({ baseName, extension }: SharedFile): string {
  return `${sanitizeFileName(baseName)}.${extension}`;
}

async function saveDocument(
  sourceUri: string,
  file: SharedFile,
): Promise<boolean> {
  try {
    const [response] = await saveDocuments({
      sourceUris: [sourceUri],
      fileName: getFileName(file),
      mimeType: file.mimeType,
      copy: true,
    });
    // Android reports some failed copies in the response.
    if (response.error) {
      throw new Error(`Saving ${sourceUri} failed: ${response.error}`);
    }
    return true;
  } catch (error) {
    if (isPickerCancellation(error)) {
      return false;
    }
    throw error;
  }
}

async function deleteExports(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
}

async function writeExport(
  directory: string,
  file: SharedFile,
): Promise<string> {
  const path = `${directory}/${getFileName(file)}`;
  await mkdir(directory);
  await writeFile(path, '', 'utf8');
  try {
    for await (const chunk of file.chunks) {
      await appendFile(path, encodeBase64Text(chunk), 'base64');
    }
  } catch (error) {
    // A partial file may have filled the disk, which would stop a recording from saving.
    await unlink(path);
    throw error;
  }
  return path;
}
