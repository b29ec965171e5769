import { seedRecords } from '../../../dev/sampleData/seedRecords';
import {
  createGpx,
  createTrackElement,
  createWaypointElement,
} from '../../../test/support/gpx/gpxText';
import { importGpx, previewGpx } from '../../../test/support/gpx/importGpx';
import { launchStores } from '../../../test/support/launchStores';
import { getChunkKey } from '../../storage/records/pointChunk';
import { getRouteKey } from '../../storage/records/route';

/** Plans the import of `body`, after importing `savedBody` if there is one. */
async function planImport(body, savedBody) {
  const { stores } = await launchStores();
  if (savedBody) {
    await importGpx(stores, createGpx(savedBody));
  }
  return (await previewGpx(stores, createGpx(body), 'Ridge walk.GPX')).plan;
}

function getRouteNames(plan) {
  return plan.newRoutes.map(({ route }) => route.name);
}

describe('imported waypoints', () => {
  it.each([
    ['', 'Waypoint 1'],
    ['Upper\n\u00A0 camp', 'Upper camp'],
    ['e\u0301'.repeat(40), '\u00E9'.repeat(40)],
    ['🌲'.repeat(40), '🌲'.repeat(40)],
    ['🌲'.repeat(41), `${'🌲'.repeat(39)}…`],
  ])('turns the name %j into %j', async (name, expected) => {
    const plan = await planImport(createWaypointElement(name));

    expect(plan.newWaypoints[0].name).toBe(expected);
  });

  it('keeps a cut name whole in the description', async () => {
    const name = 'x'.repeat(41);

    const plan = await planImport(
      createWaypointElement(name, '<desc>Dry</desc>'),
    );

    expect(plan.newWaypoints[0].description).toBe(`${name}\nDry`);
  });

  it.each([
    ['drinking water', 'water'],
    ['Flag, Blue', 'pin'],
  ])('gives the symbol %j the icon %s', async (symbol, expected) => {
    const plan = await planImport(
      createWaypointElement('A', `<sym>${symbol}</sym>`),
    );

    expect(plan.newWaypoints[0].icon).toBe(expected);
  });
});

describe('imported routes', () => {
  it.each([
    [['Ridge walk'], createTrackElement('')],
    [
      ['Ridge walk 1', 'Ridge walk 2'],
      createTrackElement('') + createTrackElement('', 5),
    ],
    [
      ['Tour'],
      `<metadata><name>Tour</name></metadata>${createTrackElement('')}`,
    ],
  ])('names unnamed tracks %j', async (expected, body) => {
    expect(getRouteNames(await planImport(body))).toEqual(expected);
  });

  it('omits a track without points', async () => {
    const plan = await planImport(
      createTrackElement('Empty', 0) + createTrackElement('Walk'),
    );

    expect(getRouteNames(plan)).toEqual(['Walk']);
  });

  it('counts no distance between segments', async () => {
    const plan = await planImport(
      '<trk><trkseg><trkpt lat="1" lon="1"/></trkseg><trkseg><trkpt lat="2" lon="2"/></trkseg></trk>',
    );

    expect(plan.newRoutes[0].route).toMatchObject({
      distanceM: 0,
      segmentCount: 2,
    });
  });

  it('has an unknown gain without elevations', async () => {
    const plan = await planImport(createTrackElement('Walk'));

    expect(plan.newRoutes[0].route.gainM).toBeNull();
  });
});

describe('duplicates', () => {
  const CAMP = createWaypointElement('Camp');
  const WALK = createTrackElement('Walk');

  it('skips everything in a file that is imported twice', async () => {
    expect(await planImport(CAMP + WALK, CAMP + WALK)).toMatchObject({
      newRoutes: [],
      newWaypoints: [],
      duplicateRoutes: [{ name: 'Walk' }],
      duplicateWaypointCount: 1,
    });
  });

  it('skips a route that is saved under another name', async () => {
    const plan = await planImport(createTrackElement('Stroll'), WALK);

    expect(plan.newRoutes).toEqual([]);
  });

  it('adds a route of the same name and length at another position', async () => {
    const plan = await planImport(
      createTrackElement('Walk', 3, -84.2501),
      WALK,
    );

    expect(getRouteNames(plan)).toEqual(['Walk']);
  });

  it.each([
    ['name', CAMP.replace('Camp', 'Spring')],
    ['position', CAMP.replace('36.5', '36.50001')],
  ])('adds a waypoint that differs in %s', async (_, body) => {
    expect((await planImport(body, CAMP)).newWaypoints).toHaveLength(1);
  });

  it("recognizes the app's own export of a route", async () => {
    const { services, stores } = await launchStores();
    await importGpx(
      stores,
      createGpx(createTrackElement('Walk', 3, -84.123456789)),
    );
    await stores.routes.exportRoute(stores.routes.sortedRoutes[0]);

    const { plan } = await previewGpx(
      stores,
      services.sharing.sharedFiles[0].text,
    );

    expect(plan.newRoutes).toEqual([]);
  });

  it("recognizes the app's own export of a waypoint", async () => {
    const { services, stores } = await launchStores();
    const { waypoints } = stores;
    await waypoints.addWaypoint({
      name: 'Tom  & <Jo>',
      lat: 36.123456789,
      lon: -84.987654321,
      elevationM: null,
      icon: 'camp',
    });
    await waypoints.exportWaypoints(waypoints.repository.items, 'Waypoints');

    const { plan } = await previewGpx(
      stores,
      services.sharing.sharedFiles[0].text,
    );

    expect(plan.newWaypoints).toEqual([]);
  });

  it('adds a route again when its saved copy is damaged', async () => {
    const { services, stores } = await launchStores();
    await importGpx(stores, createGpx(WALK));
    const routeKey = getRouteKey(stores.routes.sortedRoutes[0].id);
    seedRecords(services, { [getChunkKey(routeKey, 0)]: 'damaged' });

    const { plan } = await previewGpx(stores, createGpx(WALK));

    expect(getRouteNames(plan)).toEqual(['Walk']);
  });
});
