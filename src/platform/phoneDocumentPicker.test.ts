import {
  exists,
  read,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { joinChunks } from '../../dev/joinChunks';
import { phoneDocumentPicker, READ_CHUNK_BYTES } from './phoneDocumentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  read: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(async () => undefined),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: jest.fn(async () => [
    { status: 'success', localUri: 'file:///app%20cache/1/import' },
  ]),
  pick: jest.fn(),
}));

function pickDocument(text, reportedSize = Buffer.byteLength(text)) {
  const bytes = Buffer.from(text);
  pick.mockResolvedValue([
    { uri: 'content://hike', name: 'hike.gpx', size: reportedSize },
  ]);
  stat.mockResolvedValue({ size: bytes.length });
  read.mockImplementation(async (_path, length, position, encoding) => {
    if (position >= bytes.length) {
      throw new RangeError(
        `position must be below ${bytes.length}, received ${position}`,
      );
    }
    return bytes.toString(
      encoding === 'ascii' ? 'latin1' : encoding,
      position,
      position + length,
    );
  });
  return phoneDocumentPicker.pickDocument();
}

function readText(document, options) {
  return joinChunks(document.readChunks(options));
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('phoneDocumentPicker', () => {
  it('resolves with null when the user cancels', async () => {
    pick.mockRejectedValue(
      Object.assign(new Error('canceled'), { code: 'OPERATION_CANCELED' }),
    );

    expect(await phoneDocumentPicker.pickDocument()).toBeNull();
  });

  it('reports the size without copying the file', async () => {
    const document = await pickDocument('', 80_000_000);

    expect(document.sizeBytes).toBe(80_000_000);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it.each([null, 0])(
    'measures a file of reported size %p without reading it',
    async (reportedSize) => {
      const document = await pickDocument('<gpx/>', reportedSize);

      expect(document.sizeBytes).toBe(6);
      expect(read).not.toHaveBeenCalled();
    },
  );

  it('copies a file once to measure and read it', async () => {
    await readText(await pickDocument('<gpx/>', null));

    expect(keepLocalCopy).toHaveBeenCalledTimes(1);
  });

  it.each([0, 1, 2, 3, 4])(
    'decodes a character that starts %i bytes before the end of a chunk',
    async (byteCount) => {
      const text = `${'a'.repeat(READ_CHUNK_BYTES - byteCount)}🌲`;

      expect(await readText(await pickDocument(text))).toBe(text);
    },
  );

  it.each([false, true])(
    'decodes several chunks of multi-byte text with isStrict %p',
    async (isStrict) => {
      const text = '富士山é'.repeat(READ_CHUNK_BYTES / 2);

      expect(await readText(await pickDocument(text), { isStrict })).toBe(text);
    },
  );

  it('deletes its copy on release', async () => {
    const document = await pickDocument('<gpx/>');
    await readText(document);

    document.release();

    expect(unlink).toHaveBeenCalledWith('/app cache/1/import');
  });

  it('deletes only its own copies from the cache directory', async () => {
    readDir.mockResolvedValue([
      { path: '/cache/1' },
      { path: '/cache/sounds' },
    ]);
    exists.mockImplementation(async (path) => path === '/cache/1/import');

    await phoneDocumentPicker.deleteCopies();

    expect(unlink.mock.calls).toEqual([['/cache/1/import']]);
  });
});
