import { spawnSync } from 'node:child_process';
import { seedTrip } from '../../dev/sampleData/seedTrips';
import { summarizeTrack } from '../../src/domain/track/summarizeTrack';
import { createTestServices, launchStores } from '../support/launchStores';
import { createWalkPoints } from '../support/trips/createWalkPoints';
import { parseGpxFixes } from '../support/trips/parseGpxFixes';
import { replayFixes } from '../support/trips/simulateWalk';
import { writeGpxText } from '../support/trips/writeGpxText';
import { readHikeFixes } from './readHikeFixes';
import { getReferencePath, readReferenceCsv } from './referenceData';

const HIKE_FILE_NAME = 'hike_garmin_gpsmap64s.gpx';
const XMLLINT_SUCCESS = '- validates';

/** Returns the report of xmllint for the GPX 1.1 schema. */
function validateGpx(xml) {
  const { error, stderr } = spawnSync(
    'xmllint',
    [
      '--nonet',
      '--noout',
      '--schema',
      getReferencePath('gpx/gpx_1_1.xsd'),
      '-',
    ],
    {
      input: xml,
      encoding: 'utf8',
    },
  );
  if (error) {
    throw error;
  }
  return stderr.trim();
}

describe('GPX 1.1 schema', () => {
  it.each([
    'Tom & Jo <3',
    '"></name></trk><trk><name>',
    '<![CDATA[ ]]> <!-- &xxe; <?x?>',
    'a\u0000\u0008\u001b\ufffe\uffff',
    'unpaired \ud83d surrogate',
    'Höhenweg 富士山 \u202eשביל 🏕️',
    '../../trip\r\n$& %s',
  ])('accepts the export of a trip named %j', async (name) => {
    const { services, stores } = await launchStores();
    const trip = await seedTrip(
      services,
      { id: 'trip', name },
      createWalkPoints(3),
    );

    await stores.trips.exportTrip(trip.id);

    expect(validateGpx(services.sharing.sharedFiles[0].text)).toBe(
      XMLLINT_SUCCESS,
    );
  });

  it('accepts waypoints, routes and tracks with extreme values', async () => {
    const overrides = [
      { lat: 90, lon: 180, altM: -430.5 },
      { lat: -90, lon: -180, altM: null, timeMs: null },
      { lat: 1e-9, lon: -1e-9, altM: 1e-9, segmentIndex: 1 },
    ];
    const points = createWalkPoints(
      overrides.length,
      (index) => overrides[index],
    );
    const paths = [
      { name: 'Limits', pointBatches: [points] },
      { name: 'Empty', pointBatches: [] },
    ];

    const xml = await writeGpxText({
      waypoints: points.map((point) => ({
        ...point,
        name: '<&>',
        symbol: 'Flag',
      })),
      routes: paths,
      tracks: paths,
    });

    expect(validateGpx(xml)).toBe(XMLLINT_SUCCESS);
  });
});

describe(`${HIKE_FILE_NAME} replayed with a relaunch halfway`, () => {
  let savedTrips;
  let exportedXml;

  beforeAll(async () => {
    const fixes = (await readHikeFixes(HIKE_FILE_NAME)).flat();
    const halfwayIndex = Math.floor(fixes.length / 2);
    const services = createTestServices();
    services.clock.setWallClock(fixes[0].timeMs);

    const firstLaunch = await launchStores(services);
    firstLaunch.stores.recording.startTrip();
    await replayFixes(services, fixes.slice(0, halfwayIndex));
    const { stores } = await launchStores(services);
    await replayFixes(services, fixes.slice(halfwayIndex));
    await stores.recording.stopTrip();

    savedTrips = stores.trips.savedTrips;
    await stores.trips.exportTrip(savedTrips[0].id);
    exportedXml = services.sharing.sharedFiles[0].text;
  });

  it('saves one trip within 5 % of the reference length', () => {
    const row = readReferenceCsv('gpx/expected.csv').find(
      ({ file }) => file === HIKE_FILE_NAME,
    );

    expect(savedTrips).toHaveLength(1);
    expect(
      Math.abs(savedTrips[0].distanceM / Number(row.track_length_2d_m) - 1),
    ).toBeLessThan(0.05);
  });

  it('exports a valid file', () => {
    expect(validateGpx(exportedXml)).toBe(XMLLINT_SUCCESS);
  });

  it('exports the saved distance', async () => {
    const points = (await parseGpxFixes(exportedXml)).flatMap(
      (fixes, segmentIndex) => fixes.map((fix) => ({ ...fix, segmentIndex })),
    );

    const { distanceM } = await summarizeTrack(points);

    expect(distanceM).toBeCloseTo(savedTrips[0].distanceM, 3);
  });
});
