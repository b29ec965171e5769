import { parseCoordinate } from '../../src/domain/coordinates/parseCoordinate';
import {
  encodePlusCode,
  isFullPlusCode,
  isShortPlusCode,
} from '../../src/domain/coordinates/plusCode';
import { readReferenceCsv } from './referenceData';

const EDGE_OFFSETS_DEG = [-1e-9, 1e-9];

/** On a cell edge, the cell on either side is correct. */
function encodeAcceptedCodes(row) {
  const offsetsDeg = row.rounding_sensitive === 'true' ? EDGE_OFFSETS_DEG : [0];
  return offsetsDeg.flatMap((latOffset) =>
    offsetsDeg.map((lonOffset) =>
      encodePlusCode({
        lat: Number(row.lat) + latOffset,
        lon: Number(row.lon) + lonOffset,
      }),
    ),
  );
}

describe('Plus Codes against Open Location Code', () => {
  it('encodes every 10-digit row', () => {
    const rows = [
      ...readReferenceCsv('plus_codes/random_10_digit.csv'),
      ...readReferenceCsv('plus_codes/encoding.csv').filter(
        (row) => row.code_length === '10',
      ),
    ];

    const mismatches = rows.filter(
      (row) => !encodeAcceptedCodes(row).includes(row.code),
    );

    expect(rows.length).toBeGreaterThan(1000);
    expect(mismatches).toEqual([]);
  });

  it.each(readReferenceCsv('plus_codes/decoding.csv'))(
    'parses $code to the centre of its cell',
    (row) => {
      expect(parseCoordinate(row.code)).toEqual({
        lat: expect.closeTo(
          (Number(row.lat_low) + Number(row.lat_high)) / 2,
          9,
        ),
        lon: expect.closeTo(
          (Number(row.lon_low) + Number(row.lon_high)) / 2,
          9,
        ),
      });
    },
  );

  it.each(readReferenceCsv('plus_codes/validity.csv'))(
    'classifies $code',
    (row) => {
      const code = row.code.toUpperCase();

      expect(isFullPlusCode(code)).toBe(row.is_full === 'true');
      expect(isShortPlusCode(code)).toBe(row.is_short === 'true');
    },
  );

  it.each(readReferenceCsv('plus_codes/short_codes.csv'))(
    'recovers $full_code from $short_code',
    (row) => {
      const expected = parseCoordinate(row.full_code);

      const position = parseCoordinate(row.short_code, {
        lat: Number(row.lat),
        lon: Number(row.lon),
      });

      expect(position).toEqual({
        lat: expect.closeTo(expected.lat, 9),
        lon: expect.closeTo(expected.lon, 9),
      });
    },
  );
});
