import { launchPopulatedStores } from '../../../test/support/backup';
import { measureStorageUse } from './measureStorageUse';

it.each(['trip', 'route'])(
  'estimates the stored size of the %ss within 25 %%',
  async (type) => {
    const { services, stores } = await launchPopulatedStores();
    const storedBytes = [...services.storage.entries]
      .filter(([key]) => key.includes(`${type}:`))
      .reduce((sum, [, json]) => sum + json.length, 0);

    const storageUse = await measureStorageUse(stores);

    expect(Math.abs(storageUse[type].sizeBytes / storedBytes - 1)).toBeLessThan(
      0.25,
    );
  },
);
