import { exists, mkdir, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { phonePhotoFiles } from './phonePhotoFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/container/Documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));

describe('phonePhotoFiles', () => {
  beforeEach(() => jest.clearAllMocks());

  it('moves a photo out of the cache', async () => {
    await phonePhotoFiles.addPhoto('/cache/capture.jpg', 'a.jpg');

    expect(moveFile).toHaveBeenCalledWith(
      '/cache/capture.jpg',
      '/container/Documents/sightings/a.jpg',
    );
  });

  it('excludes the directory from cloud backup', async () => {
    await phonePhotoFiles.addPhoto('/cache/capture.jpg', 'a.jpg');

    expect(mkdir).toHaveBeenCalledWith('/container/Documents/sightings', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('resolves a file name in the current container', () => {
    expect(phonePhotoFiles.getUri('a.jpg')).toBe(
      'file:///container/Documents/sightings/a.jpg',
    );
  });

  it('lists nothing before the directory exists', async () => {
    exists.mockResolvedValue(false);

    expect(await phonePhotoFiles.listPhotos()).toEqual([]);
  });

  it('deletes the file of a photo', async () => {
    exists.mockResolvedValue(true);

    await phonePhotoFiles.deletePhoto('a.jpg');

    expect(unlink.mock.calls).toEqual([
      ['/container/Documents/sightings/a.jpg'],
    ]);
  });

  it('does not unlink a missing file', async () => {
    exists.mockResolvedValue(false);

    await phonePhotoFiles.deletePhoto('a.jpg');

    expect(unlink).not.toHaveBeenCalled();
  });
});
