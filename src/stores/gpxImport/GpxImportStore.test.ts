import { flushMicrotasks } from '../../../dev/fakes/FakeClock';
import {
  createGpx,
  createTrackElement,
  createWaypointElement,
} from '../../../test/support/gpx/gpxText';
import { importGpx, previewGpx } from '../../../test/support/gpx/importGpx';
import { launchStores } from '../../../test/support/launchStores';
import {
  MAX_FILE_BYTES,
  MAX_ROUTE_COUNT,
  MAX_WAYPOINT_COUNT,
} from './GpxImportError';

/** Takes four writes: two chunks, one chunk, and the records. */
const HIKE = createGpx(
  createWaypointElement('Camp') +
    createTrackElement('Day 1', 300) +
    createTrackElement('Day 2', 10),
);
const WRITE_INDEXES = [0, 1, 2, 3];

function listImportedKeys({ storage }) {
  return [...storage.entries.keys()].filter((key) =>
    /^(waypoint|route|points):/.test(key),
  );
}

/** Calls `replacement` instead of the write numbered `writeIndex`, counting from now. */
function replaceWrite({ storage }, writeIndex, replacement) {
  const setMany = storage.setMany.bind(storage);
  let writeCount = 0;
  storage.setMany = (entries) =>
    writeCount++ === writeIndex ? replacement() : setMany(entries);
}

describe('GpxImportStore', () => {
  it('saves nothing for a preview', async () => {
    const { services, stores } = await launchStores();

    const state = await previewGpx(stores, HIKE);

    expect(state.phase).toBe('preview');
    expect(listImportedKeys(services)).toEqual([]);
  });

  it('keeps the imported routes and waypoints across a relaunch', async () => {
    const { services, stores: firstStores } = await launchStores();
    await importGpx(firstStores, HIKE);

    const { routes, waypoints } = (await launchStores(services)).stores;
    await routes.repository.load();
    await waypoints.repository.load();

    expect(routes.sortedRoutes).toMatchObject([
      { name: 'Day 1' },
      { name: 'Day 2' },
    ]);
    expect(await routes.loadPoints(routes.sortedRoutes[0].id)).toHaveLength(
      300,
    );
    expect(waypoints.repository.items).toMatchObject([{ name: 'Camp' }]);
  });

  it.each(WRITE_INDEXES)(
    'leaves nothing after a kill at write %i',
    async (writeIndex) => {
      const { services, stores } = await launchStores();
      await previewGpx(stores, HIKE);
      await new Promise((onWriteReached) => {
        replaceWrite(
          services,
          writeIndex,
          () => new Promise(() => onWriteReached()),
        );
        void stores.gpxImport.savePreview();
      });

      const relaunch = await launchStores(services);
      await relaunch.stores.pointChunks.runMaintenance();

      expect(listImportedKeys(services)).toEqual([]);
    },
  );

  it.each(WRITE_INDEXES)(
    'leaves nothing when write %i fails',
    async (writeIndex) => {
      const { services, stores } = await launchStores();
      replaceWrite(services, writeIndex, () =>
        Promise.reject(new Error('disk is full')),
      );

      const didSave = await importGpx(stores, HIKE);

      expect(didSave).toBe(false);
      expect(listImportedKeys(services)).toEqual([]);
    },
  );

  it('finishes a save that is reset midway', async () => {
    const { stores } = await launchStores();
    await previewGpx(stores, HIKE);

    const saving = stores.gpxImport.savePreview();
    stores.gpxImport.resetImport();
    await saving;

    expect(stores.routes.sortedRoutes).toHaveLength(2);
  });

  it('stays idle when reading is cancelled', async () => {
    const { services, stores } = await launchStores();
    const resumeReading = services.documentPicker.setNextStalledDocument(
      'hike.gpx',
      HIKE,
    );
    const reading = stores.gpxImport.chooseFile();
    await flushMicrotasks();

    stores.gpxImport.resetImport();
    resumeReading();
    await reading;

    expect(stores.gpxImport.state).toEqual({ phase: 'idle' });
  });

  it('stays idle when the picker is cancelled', async () => {
    const { stores } = await launchStores();

    await stores.gpxImport.chooseFile();

    expect(stores.gpxImport.state).toEqual({ phase: 'idle' });
  });

  it('refuses an oversized file without reading it', async () => {
    const { services, stores } = await launchStores();
    services.documentPicker.setNextDocument(
      'big.gpx',
      HIKE,
      MAX_FILE_BYTES + 1,
    );
    const readChunks = jest.spyOn(
      services.documentPicker.nextDocument,
      'readChunks',
    );

    await stores.gpxImport.chooseFile();

    expect(stores.gpxImport.state.error.reason).toBe('tooLarge');
    expect(readChunks).not.toHaveBeenCalled();
  });

  it('releases a file that fails to parse', async () => {
    const { services, stores } = await launchStores();
    services.documentPicker.setNextDocument('notes.txt', 'notes');
    const release = jest.spyOn(services.documentPicker.nextDocument, 'release');

    await stores.gpxImport.chooseFile();

    expect(release).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['noContent', '<trk><trkseg/></trk><rte/>'],
    [
      'tooManyWaypoints',
      createWaypointElement('Camp').repeat(MAX_WAYPOINT_COUNT + 1),
    ],
    ['tooManyRoutes', createTrackElement('Walk').repeat(MAX_ROUTE_COUNT + 1)],
  ])('fails with %s', async (reason, body) => {
    const { stores } = await launchStores();

    const state = await previewGpx(stores, createGpx(body));

    expect(state.error.reason).toBe(reason);
  });

  it('fails rather than risk duplicates when storage cannot be listed', async () => {
    const { services, stores } = await launchStores();
    jest
      .spyOn(services.storage, 'getAllKeys')
      .mockRejectedValue(new Error('database is locked'));

    const state = await previewGpx(stores, HIKE);

    expect(state.error.reason).toBe('storageUnreadable');
  });
});
