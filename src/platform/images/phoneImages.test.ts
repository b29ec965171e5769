import { read, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import { phoneImageDecoder } from './phoneImageDecoder';
import { phonePhotoPicker } from './phonePhotoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  read: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));

/** The start of a JPEG file whose EXIF orientation asks for a 90° clockwise rotation. */
const ORIENTATION_6_HEADER =
  'ffd8ffe100224578696600004d4d002a00000008000101120003000000010006000000000000';

/** As on Android, a resize to the same size shares its source's bitmap. */
class FakeImage {
  constructor(width, height, operations, bitmap = { isRecycled: false }) {
    Object.assign(this, { width, height, operations, bitmap });
  }

  dispose() {
    this.bitmap.isRecycled = true;
  }

  recordOperation(operation) {
    if (this.bitmap.isRecycled) {
      throw new Error(`Cannot ${operation}: the bitmap is recycled`);
    }
    this.operations.push(operation);
  }

  async resizeAsync(width, height) {
    this.recordOperation(`resize ${width}x${height}`);
    const isSameSize = width === this.width && height === this.height;
    return new FakeImage(
      width,
      height,
      this.operations,
      isSameSize ? this.bitmap : undefined,
    );
  }

  async rotateAsync(angleDeg) {
    this.recordOperation(`rotate ${angleDeg}`);
    return new FakeImage(this.height, this.width, this.operations);
  }

  async saveToTemporaryFileAsync(format) {
    this.recordOperation(`save ${format}`);
    return '/cache/upright.jpg';
  }

  async toRawPixelDataAsync() {
    this.recordOperation('read');
    const { width, height } = this;
    return {
      buffer: new ArrayBuffer(width * height * 4),
      width,
      height,
      pixelFormat: 'BGRA',
    };
  }
}

function mockImageFile(width, height) {
  const operations = [];
  Images.loadFromFileAsync.mockResolvedValue(
    new FakeImage(width, height, operations),
  );
  return operations;
}

describe('phonePhotoPicker', () => {
  beforeEach(() => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///cache/picked.jpg' }],
    });
    read.mockResolvedValue(
      Buffer.from(ORIENTATION_6_HEADER, 'hex').toString('base64'),
    );
    unlink.mockReset().mockResolvedValue();
  });

  it.each([
    ['android', ['rotate 90', 'resize 960x1280', 'save jpg']],
    ['ios', ['resize 1280x960', 'save jpg']],
  ])(
    'on %s makes a tagged photo upright with %j',
    async (os, expectedOperations) => {
      jest.replaceProperty(Platform, 'OS', os);
      const operations = mockImageFile(1280, 960);

      expect(await phonePhotoPicker.pickPhoto()).toBe('/cache/upright.jpg');
      expect(operations).toEqual(expectedOperations);
    },
  );

  it("deletes the picker's copy when it cannot be decoded", async () => {
    Images.loadFromFileAsync.mockRejectedValue(
      new Error('Failed to load Image'),
    );

    await expect(phonePhotoPicker.pickPhoto()).rejects.toThrow(
      'Failed to load Image',
    );

    expect(unlink).toHaveBeenCalledWith('/cache/picked.jpg');
  });

  it('resolves with null when the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await phonePhotoPicker.pickPhoto()).toBeNull();
  });

  it('rejects when the library resolves with an errorCode', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

    await expect(phonePhotoPicker.pickPhoto()).rejects.toThrow(
      'errorCode=others',
    );
  });
});

describe('phoneImageDecoder', () => {
  it.each([
    [1280, 960, ['resize 640x480', 'resize 341x256', 'read']],
    [100, 100, ['resize 256x256', 'read']],
    [256, 300, ['read']],
  ])('decodes %i × %i with %j', async (width, height, expectedOperations) => {
    const operations = mockImageFile(width, height);

    await phoneImageDecoder.decodeImage('file:///photo.jpg');

    expect(operations).toEqual(expectedOperations);
  });

  it("reports the platform's channel order", async () => {
    mockImageFile(256, 256);

    expect(
      (await phoneImageDecoder.decodeImage('file:///photo.jpg')).pixelFormat,
    ).toBe('BGRA');
  });
});
