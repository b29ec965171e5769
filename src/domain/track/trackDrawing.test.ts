import { createWalkPoints } from '../../../test/support/trips/createWalkPoints';
import { createThumbnailPath, decimateLines } from './trackDrawing';

describe('createThumbnailPath', () => {
  it.each([
    [
      'north at the top',
      [
        { lat: 10, lon: 20 },
        { lat: 10.1, lon: 20 },
      ],
      'M50 86L50 14',
    ],
    [
      'an eastward crossing of 180°',
      [
        { lat: 0, lon: 179.9 },
        { lat: 0, lon: -179.9 },
      ],
      'M14 50L86 50',
    ],
    ['a single point at the centre', [{ lat: 10, lon: 20 }], 'M50 50'],
    ['nothing for no points', [], ''],
  ])('draws %s', (_, line, expected) => {
    expect(createThumbnailPath([line])).toBe(expected);
  });
});

describe('decimateLines', () => {
  it('keeps vertexCount vertices and the last one', () => {
    const points = createWalkPoints(1000);

    const [line] = decimateLines([points], 100);

    expect(line).toHaveLength(101);
    expect(line.at(-1)).toBe(points.at(-1));
  });
});
