import { getGeoidHeightM } from '../../src/domain/geodesy/geoid';
import { readReferenceCsv } from './referenceData';

describe('getGeoidHeightM against the 15-arcminute EGM96 grid', () => {
  const errorsM = readReferenceCsv('geoid/egm96.csv').map((row) =>
    Math.abs(
      getGeoidHeightM({ lat: Number(row.lat), lon: Number(row.lon) }) -
        Number(row.geoid_height_m),
    ),
  );

  it('has a mean error below 0.5 m', () => {
    const totalErrorM = errorsM.reduce((sum, errorM) => sum + errorM);

    expect(totalErrorM / errorsM.length).toBeLessThan(0.5);
  });

  it('has a maximum error below 3 m', () => {
    expect(Math.max(...errorsM)).toBeLessThan(3);
  });
});
