import { DeviceEventEmitter } from 'react-native';

/**
 * Stands in for the native half of @rnmapbox/maps, under its real JavaScript.
 * The payloads and the quirks follow RNMBXOfflineModule.kt and .swift.
 */
export class FakeMapboxOfflineModule {
  readonly packs = new Map();

  /** Installs the methods on the object that the library has already captured. */
  installOn(nativeModule) {
    Object.assign(nativeModule, {
      createPack: async (options) => {
        this.addPack(options.name, {
          options,
          isRunning: true,
          canPause: true,
        });
        return { bounds: options.bounds, metadata: options.metadata };
      },
      getPacks: async () =>
        [...this.packs.keys()].map((name) => ({
          metadata: JSON.stringify({ name }),
        })),
      getPackStatus: async (name) => {
        this.getPack(name).canPause = false;
        return this.createStatus(name, 'unkown');
      },
      resumePackDownload: async (name) => {
        Object.assign(this.getPack(name), { isRunning: true, canPause: true });
      },
      pausePackDownload: async (name) => {
        const pack = this.getPack(name);
        if (!pack.canPause) {
          throw new Error(`Offline pack: ${name} already cancelled`);
        }
        Object.assign(pack, { isRunning: false, canPause: false });
      },
      deletePack: async (name) => {
        this.packs.delete(name);
      },
    });
  }

  addPack(name, fields = {}) {
    this.packs.set(name, {
      completedCount: 0,
      requiredCount: 0,
      isRunning: false,
      canPause: false,
      ...fields,
    });
  }

  getPack(name) {
    if (!this.packs.has(name)) {
      throw new Error(`Pack: ${name} not found`);
    }
    return this.packs.get(name);
  }

  setCounts(name, completedCount, requiredCount) {
    Object.assign(this.getPack(name), { completedCount, requiredCount });
  }

  emitProgress(name, completedCount, requiredCount) {
    this.setCounts(name, completedCount, requiredCount);
    DeviceEventEmitter.emit('Progress', {
      type: 'offlinestatus',
      payload: this.createStatus(name, 'active'),
    });
  }

  emitError(name, message) {
    DeviceEventEmitter.emit('Error', {
      type: 'offlineerror',
      payload: { name, message },
    });
  }

  private createStatus(name, incompleteState) {
    const { completedCount, requiredCount } = this.getPack(name);
    return {
      name,
      state: completedCount === requiredCount ? 'complete' : incompleteState,
      percentage: (100 * completedCount) / requiredCount,
      completedResourceCount: completedCount,
      completedResourceSize: 1000 * completedCount,
      erroredResourceCount: 0,
      loadedResourceCount: 0,
      loadedResourceSize: 0,
      requiredResourceCount: requiredCount,
    };
  }
}
