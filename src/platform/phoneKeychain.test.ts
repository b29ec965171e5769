import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { phoneKeychain } from './phoneKeychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

describe('readItem', () => {
  it.each([
    [{ username: 'backbearing', password: 'value' }, 'value'],
    [false, null],
  ])('maps %p to %p', async (result, expected) => {
    getGenericPassword.mockResolvedValue(result);

    expect(await phoneKeychain.readItem('key')).toBe(expected);
  });

  it('rejects when the keychain fails', async () => {
    getGenericPassword.mockRejectedValue(new Error('Decryption failed'));

    await expect(phoneKeychain.readItem('key')).rejects.toThrow(
      'Decryption failed',
    );
  });
});

describe('writeItem', () => {
  it('stores an item for this device only, with no prompt and no cloud sync', async () => {
    setGenericPassword.mockResolvedValue({ service: 'key' });

    await phoneKeychain.writeItem('key', 'value');

    expect(setGenericPassword).toHaveBeenLastCalledWith(
      'backbearing',
      'value',
      {
        service: 'key',
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      },
    );
  });

  it('rejects when the library resolves with false', async () => {
    setGenericPassword.mockResolvedValue(false);

    await expect(phoneKeychain.writeItem('key', 'value')).rejects.toThrow(
      'service key',
    );
  });
});
