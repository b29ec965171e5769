import {
  createGpx,
  createTrackElement,
  createWaypointElement,
} from '../../../test/support/gpx/gpxText';
import { GpxParseError, parseGpx } from './parseGpx';

const SAMPLE = createGpx(`<metadata><name>Weekend</name></metadata>
<wpt lat="36.5" lon="-84.25"><ele>812.5</ele><name>Hütte</name><desc>Open</desc><sym>Lodge</sym></wpt>
<rte><name>Plan</name><rtept lat="1" lon="2"><name>Turn left</name></rtept></rte>
<trk><name>Walk</name>
<trkseg><trkpt lat="3" lon="4"><ele>0</ele><time>2027-06-01T10:00:00Z</time></trkpt></trkseg>
<trkseg><trkpt lat="-5" lon="-6"/></trkseg>
</trk>`);

async function parseWaypoint(children) {
  const xml = createGpx(createWaypointElement('Camp', children));
  return (await parseGpx(xml)).waypoints[0];
}

function decodeAsUtf8(text, encoding) {
  return Buffer.from(text, encoding).toString('utf8');
}

describe('parseGpx', () => {
  it('reads waypoints, routes and tracks', async () => {
    const blank = { altM: null, timeMs: null, accuracyM: null };
    const timeMs = Date.UTC(2027, 5, 1, 10);

    expect(await parseGpx(SAMPLE)).toEqual({
      name: 'Weekend',
      waypoints: [
        {
          lat: 36.5,
          lon: -84.25,
          altM: 812.5,
          timeMs: null,
          name: 'Hütte',
          description: 'Open',
          symbol: 'Lodge',
        },
      ],
      routes: [
        {
          name: 'Plan',
          points: [{ ...blank, lat: 1, lon: 2, segmentIndex: 0 }],
        },
      ],
      tracks: [
        {
          name: 'Walk',
          segments: [
            [{ ...blank, lat: 3, lon: 4, altM: 0, timeMs, segmentIndex: 0 }],
            [{ ...blank, lat: -5, lon: -6, segmentIndex: 1 }],
          ],
        },
      ],
    });
  });

  it.each([
    ['a byte order mark', `\uFEFF${SAMPLE}`],
    ['blank lines before the declaration', `\n \n${SAMPLE}`],
    ['CRLF line ends', SAMPLE.replaceAll('\n', '\r\n')],
    ['CR line ends', SAMPLE.replaceAll('\n', '\r')],
    ['single quotes', SAMPLE.replaceAll('"', "'")],
    ['CDATA', SAMPLE.replace('Hütte', 'H<![CDATA[ütt]]>e')],
    ['a character reference', SAMPLE.replace('ü', '&#252;')],
    ['a comment inside a value', SAMPLE.replace('812.5', '81<!-- m -->2.5')],
    ['indented values', SAMPLE.replace(/>([^<\n]+)<\//g, '>\n  $1\n</')],
    [
      'a namespace prefix',
      SAMPLE.replace(/<(\/?)(?=\w)/g, '<$1g:').replace('xmlns', 'xmlns:g'),
    ],
    [
      'empty elements',
      SAMPLE.replace('"-6"/>', '"-6"><ele/><time></time></trkpt>'),
    ],
    [
      'names in extensions',
      SAMPLE.replace(
        '<trk>',
        '<trk><extensions><name>x</name><wpt/></extensions>',
      ),
    ],
    [
      'an author',
      SAMPLE.replace(
        '<metadata>',
        '<metadata><author><name>Jo</name></author>',
      ),
    ],
    [
      'a foreign name element',
      SAMPLE.replace('</wpt>', '<x:name>Other</x:name></wpt>'),
    ],
  ])('gives the same result with %s', async (_, xml) => {
    expect(await parseGpx(xml)).toEqual(await parseGpx(SAMPLE));
  });

  it.each([
    '2027-06-01T10:00:00.000Z',
    '2027-06-01T10:00:00',
    '2027-06-01 10:00:00',
    '2027-06-01T12:00:00+02:00',
    '2027-06-01T15:30:00+0530',
    '2027-06-01T06:00:00-04',
  ])('reads the time %s as 10:00 UTC', async (text) => {
    const { timeMs } = await parseWaypoint(`<time>${text}</time>`);

    expect(timeMs).toBe(Date.UTC(2027, 5, 1, 10));
  });

  it('does not guess a time that is not ISO 8601', async () => {
    const { timeMs } = await parseWaypoint('<time>01/02/2027 10:00</time>');

    expect(timeMs).toBeNull();
  });

  it.each([' ', 'NaN', '1e25'])(
    'reads the elevation %j as unknown',
    async (text) => {
      const { altM } = await parseWaypoint(`<ele>${text}</ele>`);

      expect(altM).toBeNull();
    },
  );

  it.each([
    ['<cmt>Dry</cmt><desc>Dry</desc>', 'Dry'],
    ['<cmt>Dry</cmt><desc>Sheltered</desc>', 'Dry\nSheltered'],
  ])('merges %s into one description', async (children, expected) => {
    expect((await parseWaypoint(children)).description).toBe(expected);
  });

  it('reports progress up to the length of the text', async () => {
    const xml = createGpx(createTrackElement('Long', 1000));
    const onProgress = jest.fn();

    await parseGpx(xml, { onProgress });

    expect(onProgress.mock.calls.length).toBeGreaterThan(1);
    expect(onProgress).toHaveBeenLastCalledWith(xml.length);
  });

  it('stops at the next chunk when the signal is aborted', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const result = parseGpx(createGpx(createTrackElement('Long', 1000)), {
      signal: controller.signal,
      onProgress,
    });

    await expect(result).rejects.toThrow('aborted');
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});

describe('parseGpx errors', () => {
  it.each([
    ['blank text', ' \n', 'emptyFile'],
    ['CSV', 'lat,lon\n36.5,-84.25', 'notGpx'],
    ['KML', '<?xml version="1.0"?><kml/>', 'notGpx'],
    ['a zip archive', 'PK\u0003\u0004\u0014\0\0\0', 'notGpx'],
    ['UTF-16 LE', decodeAsUtf8(`\uFEFF${SAMPLE}`, 'utf16le'), 'utf16'],
    ['UTF-16 BE', Buffer.from(SAMPLE, 'utf16le').swap16().toString(), 'utf16'],
    ['a Latin-1 name', decodeAsUtf8(SAMPLE, 'latin1'), 'invalidUtf8'],
    ['a missing end tag', SAMPLE.replace('</gpx>', ''), 'truncated'],
    ['a stray ampersand', SAMPLE.replace('Open', 'B & B'), 'malformed'],
    ['two joined files', SAMPLE + SAMPLE, 'malformed'],
    [
      'a trkpt outside a trkseg',
      SAMPLE.replace(/<\/?trkseg>/g, ''),
      'malformed',
    ],
    [
      '200 levels of nesting',
      createGpx('<a>'.repeat(200) + '</a>'.repeat(200)),
      'malformed',
    ],
    [
      'a custom entity',
      '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx><name>&a;</name></gpx>',
      'malformed',
    ],
    ['a missing latitude', SAMPLE.replace('lat="36.5"', ''), 'invalidLatitude'],
    ['a blank latitude', SAMPLE.replace('36.5', ' '), 'invalidLatitude'],
    ['a latitude above 90', SAMPLE.replace('36.5', '90.1'), 'invalidLatitude'],
    ['a decimal comma', SAMPLE.replace('-84.25', '-84,25'), 'invalidLongitude'],
    [
      'a longitude below -180',
      SAMPLE.replace('-84.25', '-181'),
      'invalidLongitude',
    ],
    [
      'an elevation with a unit',
      SAMPLE.replace('812.5', '2665 ft'),
      'invalidElevation',
    ],
  ])('rejects %s', async (_, xml, reason) => {
    const result = parseGpx(xml);

    await expect(result).rejects.toThrow(GpxParseError);
    await expect(result).rejects.toMatchObject({ reason });
  });

  it('names the line and value of an invalid coordinate', async () => {
    await expect(
      parseGpx(SAMPLE.replace('36.5', '36,5')),
    ).rejects.toMatchObject({ line: 4, value: '36,5' });
  });

  it('names the line of a stray ampersand', async () => {
    await expect(
      parseGpx(SAMPLE.replace('Open', 'B & B')),
    ).rejects.toMatchObject({ line: 4 });
  });
});
