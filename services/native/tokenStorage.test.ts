import * as Keychain from 'react-native-keychain';
import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => {
  let storedItem: object | false = false;
  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: async () => storedItem,
    setGenericPassword: jest.fn(async (username, password) => {
      storedItem = { username, password };
      return storedItem;
    }),
    resetGenericPassword: async () => {
      storedItem = false;
    },
  };
});

const CREDENTIALS = { accountId: 'account-1', token: 'token-1' };

describe('tokenStorage', () => {
  it('loads the saved credentials', async () => {
    await tokenStorage.save(CREDENTIALS);

    expect(await tokenStorage.load()).toEqual(CREDENTIALS);
  });

  it('loads nothing after it is cleared', async () => {
    await tokenStorage.save(CREDENTIALS);

    await tokenStorage.clear();

    expect(await tokenStorage.load()).toBeNull();
  });

  it('saves an unsynced item that is readable while the phone is locked', async () => {
    await tokenStorage.save(CREDENTIALS);

    expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith(
      'account-1',
      'token-1',
      {
        service: 'app.stillspin.session',
        cloudSync: false,
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      },
    );
  });

  it('rejects when the keychain saves nothing', async () => {
    jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);

    await expect(tokenStorage.save(CREDENTIALS)).rejects.toThrow(
      'was not saved',
    );
  });
});
