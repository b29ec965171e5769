import '@rnmapbox/maps/setup-jest';
import { NativeModules } from 'react-native';
import Config from 'react-native-config';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { SAMPLE_REGION } from '../../../dev/sampleData/seedRegions';
import {
  installFakeMapboxModules,
  resetOfflineManager,
} from '../../../test/support/map/mapboxModules';
import NativeTileCache from '../specs/NativeTileCache';
import { MapboxTileStore } from './MapboxTileStore';

jest.mock('react-native-config', () => ({}));
jest.mock('../specs/NativeTileCache', () => ({}));

const { id } = SAMPLE_REGION;

let native, tileCache, clock, tileStore;

beforeEach(() => {
  Config.MAPBOX_ACCESS_TOKEN = 'pk.test';
  ({ native, tileCache } = installFakeMapboxModules(NativeTileCache));
  clock = new FakeClock();
  tileStore = new MapboxTileStore(clock);
});

afterEach(resetOfflineManager);

describe('isConfigured', () => {
  it.each([
    [' pk.abc ', true],
    ['sk.secret', false],
    ['', false],
    [undefined, false],
  ])('for the token %p is %p', (token, expected) => {
    Config.MAPBOX_ACCESS_TOKEN = token;

    expect(new MapboxTileStore(clock).isConfigured).toBe(expected);
  });
});

describe('listPacks', () => {
  it.each([
    [40, 40, true],
    [10, 40, false],
    [0, 0, false],
  ])(
    'reads %i of %i resources as complete: %p',
    async (completedCount, requiredCount, isComplete) => {
      native.addPack(id, { completedCount, requiredCount });

      expect(await tileStore.listPacks()).toMatchObject([{ id, isComplete }]);
    },
  );

  it('reads a pack without the style as incomplete', async () => {
    native.addPack(id, { completedCount: 40, requiredCount: 40 });
    tileCache.hasStyle = false;

    expect(await tileStore.listPacks()).toMatchObject([{ isComplete: false }]);
  });
});

describe('deletePack', () => {
  it('removes the pack and evicts its tiles', async () => {
    native.addPack(id);
    await tileStore.listPacks();

    await tileStore.deletePack(id);

    expect(native.packs.size).toBe(0);
    expect(tileCache.quotaBytes).toBe(0);
  });
});

describe('clearCache', () => {
  it("clears the SDK's temporary map data", async () => {
    await tileStore.clearCache();

    expect(NativeModules.RNMBXModule.clearData).toHaveBeenCalled();
  });
});
