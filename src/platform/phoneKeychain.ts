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

export const phoneKeychain: Keychain = {
  async readItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials === false ? null : credentials.password;
  },

  async writeItem(key, value) {
    const result = await setGenericPassword(USER_NAME, value, {
      service: key,
      // Readable while locked, with no prompt, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error(`setGenericPassword returned false for service ${key}`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
