import { LONDON, TENNESSEE } from '../../../test/support/positions';
import { computeDistanceM } from '../geodesy/greatCircle';
import { parseCoordinate, recognizeCoordinate } from './parseCoordinate';

const PATAGONIA = { lat: -50.94, lon: -73.4 };

function expectFailure(reason, text, referencePosition) {
  expect(() => parseCoordinate(text, referencePosition)).toThrow(
    expect.objectContaining({ reason }),
  );
}

describe('parseCoordinate', () => {
  it.each([
    '51.5007, -0.1246',
    '51.5007,-0.1246',
    '  +51.5007\t−0.1246\n',
    '(51.5007, - 0.1246)',
    '51.5007°, –0.1246°.',
    '\u202A51.5007,\u00A0-0.1246\u202C',
    '51.5007/-0.1246',
    '51.5007, -0.1246 (WGS 84)',
    '51.5007N 0.1246W',
    'n51.5007w0.1246',
    '51.5007° N, 0.1246° W',
    '0.1246 W 51.5007 N',
    'lat: 51.5007, lng: -0.1246',
    'Longitude -0.1246 Latitude 51.5007',
    'Lat/Lon: 51.5007, -0.1246',
    '51,5007 -0,1246',
    '51,5007; -0,1246',
    '51,5007,-0,1246',
    '51,5007 N, 0,1246 W',
    "51°30.042'N 0°07.476'W",
    'N 51° 30,042′ W 000° 07,476′',
    '51 30.042 -0 7.476',
    '51-30.042N 000-07.476W',
    '51 degrees 30.042 minutes north, 0 degrees 7.476 minutes west',
    `51°30'02.5"N 0°07'28.6"W`,
    '51º 30’ 2.5” N, 0º 7’ 28.6” W',
    "51°30'2.5''N 0°7'28.6''W",
    '51° 30′ 2.5″, −0° 7′ 28.6″',
    '51:30:02.5N 0:07:28.6W',
    '51d30m02.5sN 0d07m28.6sW',
    'N51 30 2.5 W0 7 28.6',
    '30U XC 99567 09427',
    '30uxc9956709427',
    '3 0 U X C 9 9 5 6 7 0 9 4 2 7',
    'USNG 30 U XC 995 67 094 27',
    '30U 699567 5709427',
    '30u 699567e 5709427n',
    'UTM zone 30N, 699567.5 mE, 5709427.6 mN',
    '30 north 0699567 5709427',
    '30U E 699567 N 5709427',
    '30U6995675709427',
    'geo:51.5007,-0.1246',
    'geo:51.5007,-0.1246,12;crs=wgs84;u=35',
    'geo:0,0?q=51.5007%2C-0.1246(Big%20Ben)',
  ])('reads %j within 2 m', (text) => {
    expect(computeDistanceM(parseCoordinate(text), LONDON)).toBeLessThan(2);
  });

  it.each([
    ['30U XC 99 09', 1000],
    ['30UXC995094', 100],
    ['30U XC 9956 0942', 10],
    ['9C3XGV2G+75', 14],
    ['9c3x gv2g + 75', 14],
    ['9C3XGV2G+75 London', 14],
    ['GV2G+75', 14],
  ])('reads %j as the centre of a %d m cell', (text, expectedSizeM) => {
    const { position, cellSizeM } = recognizeCoordinate(text, {
      lat: 51.3,
      lon: 0.1,
    });

    expect(Math.round(cellSizeM)).toBe(expectedSizeM);
    expect(computeDistanceM(position, LONDON)).toBeLessThan(
      expectedSizeM * Math.SQRT1_2,
    );
  });

  it.each(['8 6 8 Q F P W V + 7 G', '868QFPWV+ 7G', '868QFPWV+7 G'])(
    'ignores the spaces in %j',
    (text) => {
      expect(parseCoordinate(text)).toEqual(parseCoordinate('868QFPWV+7G'));
    },
  );

  it.each([
    ['empty', ' \n'],
    ['unknownFormat', 'by the big oak'],
    ['webLink', 'https://example.com/map/abc'],
    ['missingAxis', '51.5007'],
    ['missingAxis', "51°30.042'"],
    ['ambiguousAxes', '51 30 7'],
    ['ambiguousAxes', '51 30.042'],
    ['ambiguousAxes', '51.5, 7.1, 120'],
    ['ambiguousComma', '51,5'],
    ['ambiguousComma', '51,30,0,12'],
    ['ambiguousDash', '51.5007 - 0.1246'],
    ['swappedAxes', '-122.33, 47.6'],
    ['invalidHemispheres', '51.5N 0.12S'],
    ['invalidHemispheres', '51.5N 0.12'],
    ['signWithHemisphere', '51.5N -0.12W'],
    ['invalidAngle', "51.5°30'N 0°7'W"],
    ['minutesOutOfRange', "51°60.0'N 0°07'W"],
    ['latitudeOutOfRange', '91N 10E'],
    ['longitudeOutOfRange', '10, 181'],
    ['invalidZone', '61U XC 99567 09427'],
    ['invalidBand', '30I 699567 5709427'],
    ['missingBand', '30 699567 5709427'],
    ['missingZone', 'TQ 302 796'],
    ['invalidMgrsDigits', '30U XC 99567 0942'],
    ['invalidMgrsDigits', '30U XC 99567 094'],
    ['invalidMgrsSquare', '30U AC 99567 09427'],
    ['invalidMgrsSquare', '30T XC 99567 09427'],
    ['invalidUtmDigits', '30U 5709427 699567'],
    ['outsideGridZone', '30T 699567 5709427'],
    ['outsideGridZone', '30U 699567 5709427 southern'],
    ['invalidPlusCode', '9C3XGV2A+75'],
    ['missingReference', 'GV2G+75'],
    ['placeName', 'GV2G+75 London'],
    ['placeName', 'geo:0,0?q=Big+Ben'],
    ['invalidGeoUri', 'geo:51.5'],
    ['unsupportedDatum', 'geo:51.5,-0.12;crs=osgb36'],
    ['unsupportedDatum', 'UTM: 30U 699567 5709427\nDatum: ED50'],
    [
      'conflictingPositions',
      'MGRS: 30U XC 99567 09427\nUTM: 30U 699567 5708427',
    ],
  ])('reports %s for %j', (reason, text) => {
    expectFailure(reason, text);
  });

  it('rejects very long text', () => {
    expectFailure('tooLong', '1 '.repeat(500_000));
  });

  it('rejects a distant position whose transpose is nearby', () => {
    expectFailure('swappedAxes', '-84.25, 36.49', TENNESSEE);
  });

  it('accepts a distant position when hemisphere letters name its axes', () => {
    expect(parseCoordinate('84.25S 36.49E', TENNESSEE)).toEqual({
      lat: -84.25,
      lon: 36.49,
    });
  });

  describe('with an S after the UTM zone', () => {
    it.each([undefined, LONDON])(
      'rejects two valid readings with reference %j',
      (reference) => {
        expectFailure('ambiguousBandS', '16S 745763 4042431', reference);
      },
    );

    it.each([
      ['16S 745763 4042431', TENNESSEE, 36.5],
      ['18S 612400 4355800', PATAGONIA, -50.9],
      ['16S 745763 4042431 northern', undefined, 36.5],
      ['16S 745763 4042431 southern', TENNESSEE, -53.7],
      ['56S 334900 6252290', undefined, -33.9],
    ])(
      'resolves %j with reference %j to latitude %d',
      (text, reference, expectedLat) => {
        expect(parseCoordinate(text, reference).lat).toBeCloseTo(
          expectedLat,
          1,
        );
      },
    );
  });
});
