import { flushMicrotasks } from '../../../dev/fakes/FakeClock';
import { FAKE_DOWNLOAD_DURATION_MS } from '../../../dev/fakes/FakeTileStore';
import { SAMPLE_REGION, seedRegion } from '../../../dev/sampleData/seedRegions';
import {
  createTestServices,
  launchStores,
} from '../../../test/support/launchStores';
import { launchRegions } from '../../../test/support/map/launchRegions';
import { MAINTENANCE_DELAY_MS } from '../AppStores';

const HALF_DURATION_MS = FAKE_DOWNLOAD_DURATION_MS / 2;

async function downloadHalf() {
  const app = await launchRegions();
  app.services.network.setOnline(true);
  const id = await app.regions.addRegion('Ridge', SAMPLE_REGION);
  await app.services.clock.advanceBy(HALF_DURATION_MS);
  return { ...app, id };
}

describe('downloads', () => {
  it('records the progress', async () => {
    const { getRegion, id } = await downloadHalf();

    expect(getRegion(id)).toMatchObject({
      state: 'downloading',
      progress: 0.5,
    });
  });

  it('reports the progress in the footer', async () => {
    const { getAlert } = await downloadHalf();

    expect(getAlert()).toMatchObject({
      title: 'Downloading · 50 %',
      detail: 'Ridge',
    });
  });

  it('ends ready with the size of the pack', async () => {
    const { services, getRegion, id } = await downloadHalf();

    await services.clock.advanceBy(HALF_DURATION_MS);

    const [{ sizeBytes }] = await services.tiles.listPacks();
    expect(getRegion(id)).toMatchObject({
      state: 'ready',
      progress: 1,
      sizeBytes,
    });
  });

  it('keeps the screen awake only while it runs', async () => {
    const { services } = await downloadHalf();
    expect(services.device.isKeptAwake).toBe(true);

    await services.clock.advanceBy(HALF_DURATION_MS);

    expect(services.device.isKeptAwake).toBe(false);
  });

  it('starts a second region when the first has finished', async () => {
    const { services, regions, getRegion } = await downloadHalf();
    const secondId = await regions.addRegion('Valley', SAMPLE_REGION);
    await flushMicrotasks();
    expect(getRegion(secondId).state).toBe('queued');

    await services.clock.advanceBy(HALF_DURATION_MS + 1000);

    expect(getRegion(secondId).state).toBe('downloading');
  });

  it('keeps a name that was changed meanwhile', async () => {
    const { services, regions, getRegion, id } = await downloadHalf();

    await regions.renameRegion(id, 'North ridge');
    await services.clock.advanceBy(HALF_DURATION_MS);

    expect(getRegion(id)).toMatchObject({
      name: 'North ridge',
      state: 'ready',
    });
  });

  it('continues after a kill with no screen opened', async () => {
    const { services, id } = await downloadHalf();

    const { stores } = await launchStores(services);
    await services.clock.advanceBy(MAINTENANCE_DELAY_MS);
    await services.clock.advanceBy(HALF_DURATION_MS);

    expect(stores.regions.repository.findById(id).state).toBe('ready');
  });
});

describe('failures', () => {
  it('fails and keeps its progress when the connection is lost', async () => {
    const { services, getRegion, id } = await downloadHalf();

    services.network.setOnline(false);
    await flushMicrotasks();

    expect(getRegion(id)).toMatchObject({
      state: 'failed',
      failureReason: 'network',
      progress: 0.5,
    });
  });

  it('warns in the footer until the failure is acknowledged', async () => {
    const { services, regions, getAlert } = await downloadHalf();
    services.tiles.failureReason = 'refused';
    await services.clock.advanceBy(1000);
    expect(getAlert()).toMatchObject({
      severity: 'warning',
      title: 'Download failed',
    });

    regions.acknowledgeFailure();

    expect(getAlert()).toBeUndefined();
  });

  it('ignores a retry while the download runs', async () => {
    const { services, regions, getRegion, id } = await downloadHalf();

    await regions.retryWithReducedZoom(getRegion(id));

    expect(services.tiles.packs.has(id)).toBe(true);
  });

  it('resumes a failed download from its progress after a relaunch', async () => {
    const { services, id } = await downloadHalf();
    services.tiles.failureReason = 'network';
    await services.clock.advanceBy(1000);
    services.tiles.failureReason = null;
    const { regions, getRegion } = await launchRegions(services);

    await regions.resumeRegion(id);
    await services.clock.advanceBy(HALF_DURATION_MS);

    expect(getRegion(id)).toMatchObject({
      state: 'ready',
      failureReason: null,
    });
  });

  it('holds a queued region until there is a connection', async () => {
    const { services, regions, getRegion } = await launchRegions();
    const id = await regions.addRegion('Ridge', SAMPLE_REGION);
    await services.clock.advanceBy(FAKE_DOWNLOAD_DURATION_MS);
    expect(getRegion(id).state).toBe('queued');

    services.network.setOnline(true);
    await services.clock.advanceBy(FAKE_DOWNLOAD_DURATION_MS);

    expect(getRegion(id).state).toBe('ready');
  });

  it('checks the storage reserve again when a queued region starts', async () => {
    const { services, regions, getRegion } = await launchRegions();
    const id = await regions.addRegion('Ridge', SAMPLE_REGION);
    services.device.freeSpaceBytes = 520e6;

    services.network.setOnline(true);
    await services.clock.advanceBy(1000);

    expect(getRegion(id)).toMatchObject({
      state: 'failed',
      failureReason: 'storage',
    });
  });
});

describe('deletion', () => {
  it('cancels a running download and leaves no pack, record or alert', async () => {
    const { services, regions, getAlert, id } = await downloadHalf();

    await regions.deleteRegion(id);
    await services.clock.advanceBy(FAKE_DOWNLOAD_DURATION_MS);

    expect(services.tiles.packs.size).toBe(0);
    expect(regions.sortedRegions).toEqual([]);
    expect(getAlert()).toBeUndefined();
  });

  it('keeps the record when the pack cannot be deleted', async () => {
    const services = createTestServices();
    const { id } = seedRegion(services);
    const { regions, getRegion } = await launchRegions(services);
    jest
      .spyOn(services.tiles, 'deletePack')
      .mockRejectedValue(new Error('I/O'));

    await expect(regions.deleteRegion(id)).rejects.toThrow('I/O');

    expect(getRegion(id)).not.toBeNull();
  });

  it('starts no queued download while deleting all regions', async () => {
    const { services, regions } = await downloadHalf();
    await regions.addRegion('Valley', SAMPLE_REGION);

    await regions.deleteAllRegions();
    await services.clock.advanceBy(FAKE_DOWNLOAD_DURATION_MS);

    expect(services.tiles.packs.size).toBe(0);
  });
});
