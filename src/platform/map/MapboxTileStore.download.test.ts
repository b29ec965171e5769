import '@rnmapbox/maps/setup-jest';
import Config from 'react-native-config';
import { FakeClock, flushMicrotasks } from '../../../dev/fakes/FakeClock';
import { SAMPLE_REGION } from '../../../dev/sampleData/seedRegions';
import {
  installFakeMapboxModules,
  resetOfflineManager,
} from '../../../test/support/map/mapboxModules';
import NativeTileCache from '../specs/NativeTileCache';
import { IDLE_TIMEOUTS_MS, MapboxTileStore } from './MapboxTileStore';

jest.mock('react-native-config', () => ({}));
jest.mock('../specs/NativeTileCache', () => ({}));

const { id } = SAMPLE_REGION;
const [FIRST_TIMEOUT_MS] = IDLE_TIMEOUTS_MS;
const TOTAL_TIMEOUT_MS = IDLE_TIMEOUTS_MS.reduce((sum, ms) => sum + ms);

let native, tileCache, clock, tileStore;

beforeEach(() => {
  Config.MAPBOX_ACCESS_TOKEN = 'pk.test';
  ({ native, tileCache } = installFakeMapboxModules(NativeTileCache));
  clock = new FakeClock();
  tileStore = new MapboxTileStore(clock);
});

afterEach(resetOfflineManager);

/** `result` resolves with the pack or with the error. */
async function startDownload() {
  const abortController = new AbortController();
  const onProgress = jest.fn();
  const onSettled = jest.fn((outcome) => outcome);
  const result = tileStore
    .downloadPack(SAMPLE_REGION, { onProgress, signal: abortController.signal })
    .then(onSettled, onSettled);
  await flushMicrotasks();
  return { result, onProgress, onSettled, abortController };
}

describe('downloadPack', () => {
  it('creates a pack of the Outdoors style with both zooms', async () => {
    await startDownload();

    expect(native.getPack(id).options).toMatchObject({
      styleURL: 'mapbox://styles/mapbox/outdoors-v12',
      minZoom: 10,
      maxZoom: 16,
    });
  });

  it('passes the north-east and south-west corners, longitude first', async () => {
    await startDownload();

    const { features } = JSON.parse(native.getPack(id).options.bounds);
    expect(features.map(({ geometry }) => geometry.coordinates)).toEqual([
      [-84.2, 36.57],
      [-84.32, 36.46],
    ]);
  });

  it('reports progress as a fraction with the resource size', async () => {
    const { onProgress } = await startDownload();

    native.emitProgress(id, 10, 40);

    expect(onProgress).toHaveBeenCalledWith(
      expect.objectContaining({ progress: 0.25, sizeBytes: 10_000 }),
    );
  });

  it('resolves with the complete pack', async () => {
    const { result } = await startDownload();

    native.emitProgress(id, 40, 40);

    expect(await result).toEqual({
      id,
      progress: 1,
      sizeBytes: 40_000,
      isComplete: true,
    });
  });

  it('keeps listening after a false completion with no required resources', async () => {
    const { onProgress, onSettled } = await startDownload();
    native.emitProgress(id, 0, 0);
    await flushMicrotasks();

    native.emitProgress(id, 10, 40);

    expect(onProgress.mock.calls.map(([pack]) => pack.progress)).toEqual([
      0.25,
    ]);
    expect(onSettled).not.toHaveBeenCalled();
  });

  it('completes when the last event was discarded', async () => {
    const { result } = await startDownload();
    native.setCounts(id, 40, 40);

    await clock.advanceBy(FIRST_TIMEOUT_MS);

    expect(await result).toMatchObject({ isComplete: true });
  });

  it('resumes a pack from an earlier launch', async () => {
    native.addPack(id, { completedCount: 10, requiredCount: 40 });

    await startDownload();

    expect(native.getPack(id)).toMatchObject({
      isRunning: true,
      completedCount: 10,
    });
  });

  it('continues a slow download while events arrive', async () => {
    const { onSettled } = await startDownload();

    for (let count = 1; count < 100; count++) {
      await clock.advanceBy(FIRST_TIMEOUT_MS - 1);
      native.emitProgress(id, count, 100);
    }

    expect(onSettled).not.toHaveBeenCalled();
  });

  it('fails when no attempt receives an event', async () => {
    const { result } = await startDownload();

    await clock.advanceBy(TOTAL_TIMEOUT_MS);

    expect(await result).toMatchObject({ reason: 'network' });
  });

  it('ignores the late cancellation error of an earlier attempt', async () => {
    const { onSettled } = await startDownload();
    await clock.advanceBy(FIRST_TIMEOUT_MS);

    native.emitError(id, 'Load was canceled');
    await flushMicrotasks();

    expect(onSettled).not.toHaveBeenCalled();
  });

  it.each([
    [
      "The tile region can't be loaded because it would increase the number of Maps tiles to 1711, which is beyond the maximum allowed 750 tiles.",
      'packLimit',
    ],
    ['HTTP status code 401', 'refused'],
    ['Disk is full', 'storage'],
    ['The Internet connection appears to be offline.', 'network'],
  ])('classifies "%s" as %s', async (message, reason) => {
    const { result } = await startDownload();

    native.emitError(id, message);

    expect(await result).toMatchObject({ reason, message });
  });

  it('stops the native task on abort, also after its status has been read', async () => {
    const { result, abortController } = await startDownload();
    await clock.advanceBy(FIRST_TIMEOUT_MS);

    abortController.abort();

    expect(await result).toBeInstanceOf(Error);
    expect(native.getPack(id).isRunning).toBe(false);
  });

  it('reports the download error when pausing also rejects', async () => {
    const { result } = await startDownload();
    native.getPack(id).canPause = false;

    native.emitError(id, 'HTTP status code 403');

    expect(await result).toMatchObject({ reason: 'refused' });
  });

  it('waits for a style that completes after the tiles', async () => {
    tileCache.hasStyle = false;
    const { result, onSettled } = await startDownload();
    native.emitProgress(id, 40, 40);
    await clock.advanceBy(3000);
    expect(onSettled).not.toHaveBeenCalled();

    tileCache.hasStyle = true;
    await clock.advanceBy(1000);

    expect(await result).toMatchObject({ isComplete: true });
  });

  it('fails when the tiles complete and the style never does', async () => {
    tileCache.hasStyle = false;
    const { result } = await startDownload();

    native.emitProgress(id, 40, 40);
    await clock.advanceBy(2 * TOTAL_TIMEOUT_MS);

    expect(await result).toMatchObject({ reason: 'network' });
  });
});

describe('deletePack beside a download', () => {
  it('leaves no quota for the next download', async () => {
    await tileStore.deletePack('other');

    await startDownload();

    expect(tileCache.quotaBytes).toBeNull();
  });

  it('defers the eviction until a running download ends', async () => {
    const { result } = await startDownload();
    await tileStore.deletePack('other');
    expect(tileCache.quotaBytes).toBeNull();

    native.emitProgress(id, 40, 40);
    await result;

    expect(tileCache.quotaBytes).toBe(0);
  });
});
