import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { phoneKeychain } from './phoneKeychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const passwords = new Map();
let failingService;

beforeEach(() => {
  passwords.clear();
  failingService = null;
  getGenericPassword.mockImplementation(
    async ({ service }) =>
      passwords.has(service) && { password: passwords.get(service) },
  );
  resetGenericPassword.mockImplementation(async ({ service }) =>
    passwords.delete(service),
  );
  // As in RNKeychainManager: a delete, then an add.
  setGenericPassword.mockImplementation(
    async (_userName, password, { service }) => {
      passwords.delete(service);
      if (service === failingService) {
        throw new Error('SecItemAdd failed');
      }
      passwords.set(service, password);
      return { service };
    },
  );
});

it('reads null for an absent item', async () => {
  expect(await phoneKeychain.readItem('key')).toBeNull();
});

it('rejects when a read fails', async () => {
  getGenericPassword.mockRejectedValue(new Error('Decryption failed'));

  await expect(phoneKeychain.readItem('key')).rejects.toThrow(
    'Decryption failed',
  );
});

it('stores an item for this device only, with no prompt and no cloud sync', async () => {
  await phoneKeychain.writeItem('key', 'value');

  expect(setGenericPassword).toHaveBeenLastCalledWith('backbearing', 'value', {
    service: 'key',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('keeps no copy of a replaced value', async () => {
  await phoneKeychain.writeItem('key', 'first');

  await phoneKeychain.writeItem('key', 'second');

  expect([...passwords.values()]).toEqual(['second']);
});

describe.each(['key', 'key.backup'])(
  'after a failed write of service %s',
  (service) => {
    beforeEach(async () => {
      await phoneKeychain.writeItem('key', 'first');
      failingService = service;
      await expect(phoneKeychain.writeItem('key', 'second')).rejects.toThrow(
        'SecItemAdd failed',
      );
    });

    it('readItem returns the previous value', async () => {
      expect(await phoneKeychain.readItem('key')).toBe('first');
    });

    it('removeItem leaves no copy', async () => {
      await phoneKeychain.removeItem('key');

      expect(passwords.size).toBe(0);
    });
  },
);
