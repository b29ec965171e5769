import { formatMgrs } from '../../src/domain/coordinates/mgrs';
import { parseCoordinate } from '../../src/domain/coordinates/parseCoordinate';
import {
  convertFromUtm,
  convertToUtm,
  formatUtm,
} from '../../src/domain/coordinates/utm';
import { computeDistanceM } from '../../src/domain/geodesy/greatCircle';
import { readReferenceCsv } from './referenceData';

const rows = readReferenceCsv('utm_mgrs/points.csv').map((row) => ({
  ...row,
  lat: Number(row.lat),
  lon: Number(row.lon),
}));
const utmRows = rows.filter((row) => row.system === 'UTM');
const upsRows = rows.filter((row) => row.system === 'UPS');

describe('UTM and MGRS against GeographicLib', () => {
  it('has reference rows in the UTM zones', () => {
    expect(utmRows.length).toBeGreaterThan(0);
  });

  it('formats every MGRS reference', () => {
    const references = utmRows.map((row) =>
      formatMgrs(row).replaceAll(' ', ''),
    );

    expect(references).toEqual(utmRows.map((row) => row.mgrs));
  });

  it('converts every position to UTM', () => {
    expect(utmRows.map(convertToUtm)).toEqual(
      utmRows.map((row) => ({
        zone: Number(row.zone),
        band: row.band,
        eastingM: Math.floor(row.easting_m),
        northingM: Math.floor(row.northing_m),
      })),
    );
  });

  it('formats no grid in the UPS regions', () => {
    const values = upsRows.flatMap((row) => [formatMgrs(row), formatUtm(row)]);

    expect(new Set(values)).toEqual(new Set([null]));
  });

  it('inverts every UTM coordinate within 1 cm', () => {
    const errorsM = utmRows.map((row) =>
      computeDistanceM(
        row,
        convertFromUtm(
          Number(row.zone),
          row.hemisphere === 'N',
          Number(row.easting_m),
          Number(row.northing_m),
        ),
      ),
    );

    expect(Math.max(...errorsM)).toBeLessThan(0.01);
  });

  it('parses every MGRS reference within half the diagonal of its cell', () => {
    const errorsM = utmRows.map((row) =>
      computeDistanceM(row, parseCoordinate(row.mgrs)),
    );

    expect(Math.max(...errorsM)).toBeLessThan(0.72);
  });
});
