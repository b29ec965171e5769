import { LONDON } from '../../../test/support/positions';
import { formatDecimalDegrees, formatDecimalMinutes } from './degrees';
import { formatCoordinate, formatPreferredCoordinate } from './notations';

describe('formatCoordinate', () => {
  it.each([
    ['plusCode', '9C3XGV2G+75'],
    ['mgrs', '30U XC 99567 09427'],
    ['utm', '30U 699567 5709427'],
    ['latLon', '51.50070, -0.12460'],
    ['decimalMinutes', "51°30.042'N 0°07.476'W"],
  ])('formats %s as %s', (notation, expected) => {
    expect(formatCoordinate(LONDON, notation).value).toBe(expected);
  });

  it.each([
    ['south-west Norway', 60, 4, '32V'],
    ['Svalbard', 78, 20, '33X'],
    ['the antimeridian', 10, 180, '01P'],
    ['the southern limit', -80, 0, '31C'],
  ])('selects the grid zone of %s', (_, lat, lon, expected) => {
    expect(formatCoordinate({ lat, lon }, 'utm').value.slice(0, 3)).toBe(
      expected,
    );
  });

  it.each([84, -80.0001])('returns null for MGRS at latitude %d', (lat) => {
    expect(formatCoordinate({ lat, lon: 0 }, 'mgrs')).toBeNull();
  });

  it('names the hemisphere of UTM band S', () => {
    expect(formatCoordinate({ lat: 36, lon: -84 }, 'utm').qualifier).toBe(
      'northern hemisphere',
    );
  });
});

describe('formatPreferredCoordinate', () => {
  it('skips the grids in a UPS region', () => {
    const coordinate = formatPreferredCoordinate({ lat: 86, lon: 30 }, [
      'mgrs',
      'utm',
      'latLon',
      'plusCode',
    ]);

    expect(coordinate.value).toBe('86.00000, 30.00000');
  });
});

describe('degree formats', () => {
  it('carries minutes that round to 60', () => {
    expect(formatDecimalMinutes({ lat: 9.9999999, lon: -0.5 })).toBe(
      "10°00.000'N 0°30.000'W",
    );
  });

  it('prints no negative zero', () => {
    expect(formatDecimalDegrees({ lat: 1, lon: -1e-7 })).toBe(
      '1.00000, 0.00000',
    );
  });
});
