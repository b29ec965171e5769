import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../services/DocumentPicker';
import { logError } from '../utils/logError';

export const phoneDocumentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // No type filter: providers disagree about the MIME type of a GPX file.
      const [{ uri, name, size }] = await pick();
      return {
        name: name ?? '',
        sizeBytes: size ?? 0,
        readText: () => readDocument(uri),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};

async function readDocument(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${uri} failed: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/*/, '/'));
  try {
    return await readFile(path, 'utf8');
  } finally {
    unlink(path).catch((error: unknown) => logError(`Deleting ${path}`, error));
  }
}
