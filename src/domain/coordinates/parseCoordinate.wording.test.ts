import {
  createFix,
  DEFAULT_POSITION,
} from '../../../dev/fakes/FakeLocationSource';
import { Formatter } from '../../utils/Formatter';
import { formatDistressText } from '../emergency/distressText';
import { computeDistanceM } from '../geodesy/greatCircle';
import { COORDINATE_FORMATS } from './CoordinateFormat';
import { formatAllCoordinates } from './notations';
import { recognizeCoordinate } from './parseCoordinate';
import { spellCoordinate } from './radioSpelling';

const LANDING_SITE = { lat: 36.50417, lon: -84.24667 };

function measureErrorM(text) {
  const { position } = recognizeCoordinate(text, DEFAULT_POSITION);
  return computeDistanceM(position, LANDING_SITE);
}

describe('a position that was heard', () => {
  it.each([
    '36 degrees 30 decimal 25 minutes north, 84 degrees 14 decimal 8 minutes west',
    '36 point 5042 north 84 point 2467 west',
    'three six point five zero four two, minus eight four point two four six seven',
    '36.5042 negative 84.2467',
    '36.5042 N by 84.2467 W',
    '3630.25N 08414.80W',
    '363015N 0841448W',
    '16 Sierra Golf Foxtrot 4659 4339',
    'golf foxtrot 4659 4339',
    'GF46594339',
  ])('is read from %j within 10 m', (text) => {
    expect(measureErrorM(text)).toBeLessThan(10);
  });

  it.each(formatAllCoordinates(LANDING_SITE, COORDINATE_FORMATS))(
    'is read from the words of the $name read-out',
    (coordinate) => {
      const words = spellCoordinate(coordinate, LANDING_SITE)
        .flatMap(({ lines }) => lines.flat())
        .map(({ word }) => word);

      expect(measureErrorM(words.join(' '))).toBeLessThan(10);
    },
  );
});

describe('a position within a message', () => {
  it.each([
    'Meet us at 36.5042, -84.2467 at 18:30. Call +1 865 555 0142.',
    `It's N36°30.25' W84°14.80', over`,
    'Lat 36.504200 Lon -84.246700 sent by satellite',
    'Latitude: 36.5042 Longitude: -84.2467 Elevation: 812 m',
    'Lat. 36.5042, Long. -84.2467',
    '"36.5042","-84.2467"',
    'She wrote “36.5042, -84.2467” today',
    'Treffpunkt 36,5042 -84,2467',
    'grid 16S GF 4659 4339 over',
    'Go to 16S 0746590 4043394 now',
    'Meet at 868QGQ33+M8',
    'https://maps.google.com/?q=36.5042,-84.2467',
    'Here: https://maps.apple.com/?ll=36.5042%2C-84.2467&q=Dropped%20Pin',
  ])('is read from %j within 10 m', (text) => {
    expect(measureErrorM(text)).toBeLessThan(10);
  });

  it('is read from the text that Get help composes', () => {
    const fix = createFix(LANDING_SITE);
    const text = formatDistressText(
      fix,
      0.12,
      new Formatter('metric', true),
      fix.timeMs,
    );

    expect(measureErrorM(text)).toBeLessThan(1);
  });
});

it.each([
  ['missingSign', '36.5042, 84.2467'],
  ['missingSign', '36 30.25 84 14.80'],
  ['missingSign', 'lat 36.5042 long 84.2467'],
  ['missingZone', '4659 4339'],
  ['missingZone', 'CF 4659 4339'],
  ['placeName', 'GQ33+M8 Quebec'],
  ['webLink', 'https://www.google.com/maps/place/Camp/@36.5042,-84.2467,15z'],
  ['conflictingPositions', 'Not 36.5042, -84.2467 but 36.5142, -84.2467'],
  ['ambiguousAxes', 'Camp 2 36.5042, -84.2467'],
  ['ambiguousLeadingDash', 'Hut—36.5042, -84.2467'],
  ['ambiguousLeadingDash', '- 36.5042, -84.2467'],
  ['letterInNumber', '36.5042, -84.24t7'],
  ['letterInNumber', 'l6.5042, -84.2467'],
  ['swappedAxes', 'Hut at lon/lat 7.6586, 45.9763'],
  ['unsupportedDatum', '36.5042, -84.2467 NAD27'],
  ['unknownFormat', 'Walk 1.5, 2.5 km at most'],
  ['unknownFormat', 'Two of us, leaving at 16:42, 3 km north'],
])('reports %s for %j', (reason, text) => {
  expect(() => recognizeCoordinate(text, DEFAULT_POSITION)).toThrow(
    expect.objectContaining({ reason }),
  );
});
