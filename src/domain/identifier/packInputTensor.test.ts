import { computeDecodedSize, packInputTensor } from './packInputTensor';

/** The outermost columns and rows of the central 224 × 224 pixels of a 250 × 230 image. */
const CROP = { left: 13, top: 3, right: 236, bottom: 226 };
const BLUE = 7;

/** Red is the column, green the row and blue is constant. */
function createImage(pixelFormat, channelOrder = pixelFormat) {
  const [width, height] = [250, 230];
  const bytes = new Uint8Array(width * height * channelOrder.length).map(
    (_value, index) => {
      const pixelIndex = Math.floor(index / channelOrder.length);
      const channels = {
        R: pixelIndex % width,
        G: Math.floor(pixelIndex / width),
        B: BLUE,
      };
      return channels[channelOrder[index % channelOrder.length]] ?? 255;
    },
  );
  return { width, height, bytes, pixelFormat };
}

describe('packInputTensor', () => {
  it.each([
    ['RGB', 'RGB'],
    ['RGBA', 'RGBA'],
    ['BGRA', 'BGRA'],
    ['ARGB', 'ARGB'],
    ['BGR', 'BGRX'],
  ])(
    'packs the centre of a %s image stored as %s',
    (pixelFormat, channelOrder) => {
      const tensor = packInputTensor(createImage(pixelFormat, channelOrder));

      expect(tensor).toHaveLength(224 * 224 * 3);
      expect([...tensor.slice(0, 3)]).toEqual([CROP.left, CROP.top, BLUE]);
      expect([...tensor.slice(-3)]).toEqual([CROP.right, CROP.bottom, BLUE]);
    },
  );

  it('mirrors each row on request', () => {
    const tensor = packInputTensor(createImage('BGRA'), { isMirrored: true });

    expect([...tensor.slice(0, 3)]).toEqual([CROP.right, CROP.top, BLUE]);
    expect([...tensor.slice(-3)]).toEqual([CROP.left, CROP.bottom, BLUE]);
  });

  it('rejects an unknown pixel format', () => {
    expect(() => packInputTensor(createImage('unknown', 'RGBA'))).toThrow(
      'received unknown',
    );
  });

  it('rejects a buffer that does not match the size', () => {
    const image = { ...createImage('RGBA'), width: 249 };

    expect(() => packInputTensor(image)).toThrow('249 × 230 in 230000 bytes');
  });
});

describe('computeDecodedSize', () => {
  it.each([
    [4000, 3000, { width: 341, height: 256 }],
    [50, 100, { width: 256, height: 512 }],
  ])('scales the short side of %i × %i to 256', (width, height, expected) => {
    expect(computeDecodedSize({ width, height })).toEqual(expected);
  });

  it('rejects a thin strip', () => {
    expect(() => computeDecodedSize({ width: 1280, height: 2 })).toThrow(
      'received 1280 × 2',
    );
  });
});
