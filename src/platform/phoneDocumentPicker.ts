import {
  CachesDirectoryPath,
  exists,
  read,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type {
  DocumentPicker,
  PickedDocument,
} from '../services/DocumentPicker';
import { logError } from '../utils/logError';
import { decodeBase64Text } from './base64Text';
import { isPickerCancellation } from './isPickerCancellation';

/** react-native-fs decodes in JavaScript, so one large read would block the JS thread. */
export const READ_CHUNK_BYTES = 32_768;
const MAX_CONTINUATION_BYTES = 3;
const COPY_FILE_NAME = 'import';

export const phoneDocumentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // No type filter: providers disagree about the MIME type of a GPX file.
      const [response] = await pick();
      return await createDocument(response);
    } catch (error) {
      if (isPickerCancellation(error)) {
        return null;
      }
      throw error;
    }
  },

  async deleteCopies() {
    // keepLocalCopy puts each copy in a new directory with a random name.
    for (const { path } of await readDir(CachesDirectoryPath)) {
      const copyPath = `${path}/${COPY_FILE_NAME}`;
      if (await exists(copyPath)) {
        await unlink(copyPath);
      }
    }
  },
};

async function createDocument({
  uri,
  name,
  size,
}: DocumentPickerResponse): Promise<PickedDocument> {
  // On iOS, keepLocalCopy moves the file, so it can be called only once.
  let copyPath: string | null = null;
  const getCopyPath = async () => (copyPath ??= await copyToCache(uri));

  return {
    name: name ?? '',
    // A provider that does not know the size reports null or 0.
    sizeBytes: size || (await stat(await getCopyPath())).size,
    async *readChunks({ isStrict } = { isStrict: false }) {
      yield* readFileChunks(await getCopyPath(), isStrict);
    },
    release() {
      if (copyPath !== null) {
        unlink(copyPath).catch((error: unknown) =>
          logError(`Deleting ${copyPath}`, error),
        );
      }
    },
  };
}

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${uri} failed: ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri.replace(/^file:\/*/, '/'));
}

/** The bytes from `position` that belong to the preceding UTF-8 character. */
async function countContinuationBytes(
  path: string,
  position: number,
): Promise<number> {
  // The library's "ascii" gives one character per byte.
  const bytes = await read(path, MAX_CONTINUATION_BYTES, position, 'ascii');
  return bytes.search(/[^\x80-\xBF]|$/);
}

async function* readFileChunks(
  path: string,
  isStrict: boolean,
): AsyncGenerator<string> {
  const { size } = await stat(path);
  let start = 0;
  // On Android, a read that starts at the end of the file rejects.
  while (start < size) {
    let end = start + READ_CHUNK_BYTES;
    if (end < size) {
      end += await countContinuationBytes(path, end);
    }
    yield isStrict
      ? decodeBase64Text(await read(path, end - start, start, 'base64'))
      : await read(path, end - start, start, 'utf8');
    start = end;
  }
}
