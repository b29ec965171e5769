import { readdirSync } from 'node:fs';
import { parseGpx } from '../../src/domain/gpx/parseGpx';
import { hasNewRecords } from '../../src/stores/gpxImport/createImportPlan';
import { importGpx, previewGpx } from '../support/gpx/importGpx';
import { launchStores } from '../support/launchStores';
import {
  getReferencePath,
  readReferenceCsv,
  readReferenceText,
} from './referenceData';

const ROWS = readReferenceCsv('gpx/expected.csv');

/** The reference lengths are on a sphere of 6,378,137 m, and the app's on one of 6,371,000 m. */
const RADIUS_RATIO = 6_371_000 / 6_378_137;
/** The expected lengths and elevations have one decimal place. */
const CSV_ROUNDING_M = 0.051;

const VARIANTS = {
  'a byte order mark': (xml) => `\uFEFF${xml.trimStart()}`,
  'CRLF line ends': (xml) => xml.replace(/\r?\n/g, '\r\n'),
  'CDATA values': (xml) =>
    xml.replace(/<(name|ele|time)>([^<&]+)</g, '<$1><![CDATA[$2]]><'),
  'a namespace prefix': (xml) =>
    xml
      .replace(/<!\[CDATA\[.*?]]>|<(\/?)(?=\w+[\s/>])/gs, (match, slash) =>
        slash === undefined ? match : `<${slash}g:`,
      )
      .replace('xmlns=', 'xmlns:g='),
  'empty elements': (xml) =>
    xml.replace(/<\/(wpt|rtept|trkpt)>/g, '<desc/><extensions></extensions>$&'),
};

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

function listTrackValues({ tracks }, field) {
  return tracks
    .flatMap((track) => track.segments.flat())
    .map((point) => point[field])
    .filter((value) => value !== null);
}

it('has an expected row for every GPX file', () => {
  const fileNames = readdirSync(getReferencePath('gpx')).filter((name) =>
    name.endsWith('.gpx'),
  );

  expect(ROWS.map((row) => row.file).sort()).toEqual(fileNames.sort());
});

it.each(ROWS.filter((row) => row.time_span_s !== ''))(
  'reads the time span of $file',
  async (row) => {
    const timesMs = listTrackValues(
      await parseGpx(readReferenceText(`gpx/${row.file}`)),
      'timeMs',
    );

    expect((Math.max(...timesMs) - Math.min(...timesMs)) / 1000).toBeCloseTo(
      Number(row.time_span_s),
      0,
    );
  },
);

it.each(ROWS.filter((row) => row.min_elevation_m !== ''))(
  'reads the elevation range of $file',
  async (row) => {
    const elevationsM = listTrackValues(
      await parseGpx(readReferenceText(`gpx/${row.file}`)),
      'altM',
    );

    expect(
      Math.abs(Math.min(...elevationsM) - row.min_elevation_m),
    ).toBeLessThan(CSV_ROUNDING_M);
    expect(
      Math.abs(Math.max(...elevationsM) - row.max_elevation_m),
    ).toBeLessThan(CSV_ROUNDING_M);
  },
);

describe.each(ROWS)('$file', (row) => {
  const xml = readReferenceText(`gpx/${row.file}`);

  it('gives the expected counts', async () => {
    const gpx = await parseGpx(xml);

    const counts = {
      waypoint_count: gpx.waypoints.length,
      route_count: gpx.routes.length,
      route_point_count: gpx.routes.flatMap((route) => route.points).length,
      track_count: gpx.tracks.length,
      segment_count: gpx.tracks.flatMap((track) => track.segments).length,
      track_point_count: listTrackValues(gpx, 'lat').length,
      timed_point_count: listTrackValues(gpx, 'timeMs').length,
      elevation_point_count: listTrackValues(gpx, 'altM').length,
    };

    expect(counts).toEqual(
      Object.fromEntries(
        Object.keys(counts).map((column) => [column, Number(row[column])]),
      ),
    );
  });

  it.each(Object.entries(VARIANTS))(
    'gives the same result with %s',
    async (_, createVariant) => {
      expect(await parseGpx(createVariant(xml))).toEqual(await parseGpx(xml));
    },
  );

  describe('once imported', () => {
    let stores;

    beforeAll(async () => {
      ({ stores } = await launchStores());
      await importGpx(stores, xml, row.file);
    });

    it('has every waypoint', () => {
      expect(stores.waypoints.repository.items).toHaveLength(
        Number(row.waypoint_count),
      );
    });

    it('has every point', async () => {
      const { routes } = stores;

      const pointLists = await Promise.all(
        routes.sortedRoutes.map(({ id }) => routes.loadPoints(id)),
      );

      expect(pointLists.flat()).toHaveLength(
        Number(row.route_point_count) + Number(row.track_point_count),
      );
    });

    it('has the expected length within 0.05 %', () => {
      const expectedM =
        (Number(row.track_length_2d_m) + Number(row.route_length_2d_m)) *
        RADIUS_RATIO;

      const lengthM = sumValues(
        stores.routes.sortedRoutes.map((route) => route.distanceM),
      );

      expect(Math.abs(lengthM - expectedM)).toBeLessThan(
        0.0005 * expectedM + CSV_ROUNDING_M,
      );
    });

    it('adds nothing a second time', async () => {
      const { plan } = await previewGpx(stores, xml, row.file);

      expect(hasNewRecords(plan)).toBe(false);
    });
  });
});
