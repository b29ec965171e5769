import { computeScaleBar } from './computeScaleBar';

describe('computeScaleBar', () => {
  it.each([
    ['metric', 8, '500 m', 62.5],
    ['metric', 25, '2 km', 80],
    ['imperial', 4, '1,000 ft', 76.2],
    ['imperial', 20, '1 mi', 80.47],
  ])(
    'in %s units at %i m per pixel is %s',
    (units, metresPerPixel, label, lengthPx) => {
      expect(computeScaleBar(units, metresPerPixel, 100)).toEqual({
        label,
        lengthPx: expect.closeTo(lengthPx),
      });
    },
  );
});
