import { LONDON } from '../../../test/support/positions';
import { formatCoordinate } from './notations';
import { spellCoordinate } from './radioSpelling';

function spellWords(position, notation) {
  return spellCoordinate(formatCoordinate(position, notation), position).map(
    ({ lines }) =>
      lines
        .flat()
        .map(({ word }) => word)
        .join(' '),
  );
}

describe('spellCoordinate', () => {
  it.each([
    [
      'plusCode',
      ['Niner Charlie Tree X-ray', 'Golf Victor Too Golf', 'Plus Seven Fife'],
    ],
    [
      'mgrs',
      [
        'Tree Zero Uniform X-ray Charlie',
        'Niner Niner Fife Six Seven',
        'Zero Niner Fower Too Seven',
      ],
    ],
    [
      'utm',
      [
        'Tree Zero Uniform',
        'Six Niner Niner Fife Six Seven',
        'Fife Seven Zero Niner Fower Too Seven',
      ],
    ],
    [
      'latLon',
      [
        'Fife Wun Decimal Fife Zero Zero Seven Zero Degrees North',
        'Zero Decimal Wun Too Fower Six Zero Degrees West',
      ],
    ],
    [
      'decimalMinutes',
      [
        'Fife Wun Degrees Tree Zero Decimal Zero Fower Too Minutes North',
        'Zero Degrees Zero Seven Decimal Fower Seven Six Minutes West',
      ],
    ],
  ])('spells %s', (notation, expected) => {
    expect(spellWords(LONDON, notation)).toEqual(expected);
  });

  it('spells band S as Sierra, not South', () => {
    expect(spellWords({ lat: 36, lon: -85 }, 'utm')[0]).toBe('Wun Six Sierra');
  });
});
