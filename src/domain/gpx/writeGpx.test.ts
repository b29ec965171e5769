import { DOMParser } from '@xmldom/xmldom';
import { writeGpxText } from '../../../test/support/trips/writeGpxText';

const POINT = {
  lat: 36.5,
  lon: -84.25,
  altM: 812.34,
  timeMs: 0,
  accuracyM: 4,
  segmentIndex: 0,
};

async function writeTrackElements(tag, name, pointBatches) {
  const xml = await writeGpxText({ tracks: [{ name, pointBatches }] });
  return Array.from(
    new DOMParser().parseFromString(xml, 'text/xml').getElementsByTagName(tag),
  );
}

describe('writeGpx', () => {
  it.each([
    ['</name><wpt lat="0">', '</name><wpt lat="0">'],
    ['Tom & Jo ]]> &amp;', 'Tom & Jo ]]> &amp;'],
    ['Höhenweg 山 🏕️', 'Höhenweg 山 🏕️'],
    ['a\u0000\u001b\ud83d\uffffb', 'ab'],
  ])('writes the name %j as the text %j', async (name, expected) => {
    const [element] = await writeTrackElements('name', name, [[POINT]]);

    expect(element.textContent).toBe(expected);
  });

  it('splits a track by segmentIndex, not by batch', async () => {
    const segments = await writeTrackElements('trkseg', 'Ridge', [
      [POINT],
      [POINT, { ...POINT, segmentIndex: 1 }],
    ]);

    expect(
      segments.map((segment) => segment.getElementsByTagName('trkpt').length),
    ).toEqual([2, 1]);
  });

  it.each([
    [{ lat: 1e-7, lon: 0 }, '<rtept lat="0.0000001" lon="0.0000000"></rtept>'],
    [
      { lat: 0, lon: 179.99999999 },
      '<rtept lat="0.0000000" lon="-180.0000000"></rtept>',
    ],
  ])('writes the untimed route point %j as %s', async (position, expected) => {
    const point = { ...POINT, ...position, altM: null, timeMs: null };

    const xml = await writeGpxText({
      routes: [{ name: 'Plan', pointBatches: [[point]] }],
    });

    expect(xml).toContain(expected);
  });

  it('writes a waypoint', async () => {
    const xml = await writeGpxText({
      waypoints: [{ ...POINT, name: 'Camp', symbol: 'Campground' }],
    });

    expect(xml).toContain(
      '<wpt lat="36.5000000" lon="-84.2500000"><ele>812.3</ele><time>1970-01-01T00:00:00.000Z</time><name>Camp</name><sym>Campground</sym></wpt>',
    );
  });
});
