import { saveDocuments } from '@react-native-documents/picker';
import { createSharing } from './createSharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-share', () => ({}));

const FILE = {
  baseName: 'My backup',
  extension: 'jsonl',
  mimeType: 'application/octet-stream',
  chunks: ['{}'],
};

describe('saveFile', () => {
  it('passes an encoded URI and a plain file name', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);

    await createSharing().saveFile(FILE);

    expect(saveDocuments).toHaveBeenLastCalledWith(
      expect.objectContaining({
        sourceUris: ['file:///cache/exports/1/My%20backup.jsonl'],
        fileName: 'My backup.jsonl',
      }),
    );
  });

  it('resolves with false when the user cancels', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await createSharing().saveFile(FILE)).toBe(false);
  });

  it('rejects when the response holds an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No data was copied' }]);

    await expect(createSharing().saveFile(FILE)).rejects.toThrow(
      'No data was copied',
    );
  });
});
