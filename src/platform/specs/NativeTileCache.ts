import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The calls of the Mapbox SDK that @rnmapbox/maps does not expose. */
export interface Spec extends TurboModule {
  /** Sets the disk quota to 0, which evicts the tiles of no region and blocks downloads. */
  setZeroDiskQuota(): Promise<void>;
  removeDiskQuota(): Promise<void>;
  /** Whether a style, with its fonts and sprites, is stored in full. */
  hasCompleteStylePack(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeTileCache');
