import sharp from 'sharp';
import { readExifRotationDeg } from './readExifRotationDeg';

function createImage() {
  return sharp({
    create: { width: 8, height: 4, channels: 3, background: 'green' },
  });
}

describe('readExifRotationDeg', () => {
  it.each([
    [1, 0],
    [3, 180],
    [6, 90],
    [8, 270],
  ])('reads orientation %i as %i°', async (orientation, expectedDeg) => {
    const jpeg = await createImage()
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    expect(readExifRotationDeg(jpeg)).toBe(expectedDeg);
  });

  it('reads a big-endian tag that follows a JFIF segment', () => {
    const jfifSegment = 'ffe000104a46494600010100000100010000';
    const exifSegment =
      'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000';

    expect(
      readExifRotationDeg(
        Buffer.from(`ffd8${jfifSegment}${exifSegment}`, 'hex'),
      ),
    ).toBe(90);
  });

  it.each(['jpeg', 'png'])(
    'returns 0 for a %s file without EXIF',
    async (format) => {
      expect(
        readExifRotationDeg(await createImage().toFormat(format).toBuffer()),
      ).toBe(0);
    },
  );

  it('returns 0 for truncated metadata', () => {
    expect(
      readExifRotationDeg(Buffer.from('ffd8ffe10022457869660000', 'hex')),
    ).toBe(0);
  });
});
