import { offlineManager } from '@rnmapbox/maps';
import { NativeModules } from 'react-native';
import { FakeMapboxOfflineModule } from './FakeMapboxOfflineModule';

/** Gives behaviour to the mocks of `@rnmapbox/maps/setup-jest` and to a mocked `NativeTileCache`. */
export function installFakeMapboxModules(tileCacheModule) {
  NativeModules.RNMBXModule.setAccessToken.mockResolvedValue(null);
  NativeModules.RNMBXModule.OfflinePackDownloadState.Complete = 'complete';
  const native = new FakeMapboxOfflineModule();
  native.installOn(NativeModules.RNMBXOfflineModule);
  const tileCache = { quotaBytes: null, hasStyle: true };
  Object.assign(tileCacheModule, {
    setZeroDiskQuota: async () => (tileCache.quotaBytes = 0),
    removeDiskQuota: async () => (tileCache.quotaBytes = null),
    hasCompleteStylePack: async () => tileCache.hasStyle,
  });
  return { native, tileCache };
}

/** The library's manager is a singleton that caches packs and listeners. */
export async function resetOfflineManager() {
  for (const { name } of await offlineManager.getPacks()) {
    offlineManager.unsubscribe(name);
    await offlineManager.deletePack(name);
  }
}
