import { computeGeomagneticField } from '../../src/domain/compass/geomagneticField';
import { normalizeSignedAngle } from '../../src/domain/geodesy/angles';
import { readReferenceCsv } from './referenceData';

function convertDecimalYearToMs(decimalYear) {
  const year = Math.floor(decimalYear);
  const startMs = Date.UTC(year, 0);
  return startMs + (decimalYear - year) * (Date.UTC(year + 1, 0) - startMs);
}

function computeMaxError(getError) {
  const rows = readReferenceCsv('magnetic/wmm2025.csv');
  expect(rows.length).toBeGreaterThan(0);
  const errors = rows.map((row) => {
    const field = computeGeomagneticField(
      { lat: Number(row.lat), lon: Number(row.lon) },
      convertDecimalYearToMs(Number(row.decimal_year)),
      Number(row.ellipsoid_height_km),
    );
    return Math.abs(getError(field, row));
  });
  return Math.max(...errors);
}

describe('computeGeomagneticField against the WMM2025 test values', () => {
  it('gives declination within 0.1°', () => {
    const maxErrorDeg = computeMaxError((field, row) =>
      normalizeSignedAngle(field.declinationDeg - Number(row.declination_deg)),
    );

    expect(maxErrorDeg).toBeLessThan(0.1);
  });

  it('gives field strength within 0.01 µT', () => {
    const maxErrorUt = computeMaxError(
      (field, row) => field.strengthUt - Number(row.f_nt) / 1000,
    );

    expect(maxErrorUt).toBeLessThan(0.01);
  });
});
