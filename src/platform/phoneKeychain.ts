import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../services/Keychain';

/** The library rejects an empty user name. */
const USER_NAME = 'backbearing';

/**
 * On iOS the library deletes an item before it adds the new value. A backup of
 * the previous value covers a failure between the two.
 */
const BACKUP_SUFFIX = '.backup';

export const phoneKeychain: Keychain = {
  async readItem(key) {
    return (await readPassword(key)) ?? readPassword(key + BACKUP_SUFFIX);
  },

  async writeItem(key, value) {
    const previousValue = await readPassword(key);
    if (previousValue !== null) {
      await writePassword(key + BACKUP_SUFFIX, previousValue);
    }
    await writePassword(key, value);
    await resetGenericPassword({ service: key + BACKUP_SUFFIX });
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key + BACKUP_SUFFIX });
    await resetGenericPassword({ service: key });
  },
};

async function readPassword(service: string): Promise<string | null> {
  const credentials = await getGenericPassword({ service });
  return credentials === false ? null : credentials.password;
}

async function writePassword(service: string, value: string): Promise<void> {
  const result = await setGenericPassword(USER_NAME, value, {
    service,
    // Readable while locked, with no prompt, and never restored to another phone.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (result === false) {
    throw new Error(`setGenericPassword returned false for service ${service}`);
  }
}
