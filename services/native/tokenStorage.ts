import * as Keychain from 'react-native-keychain';
import type { TokenStorage } from '../types';

const KEYCHAIN_ITEM = { service: 'app.stillspin.session', cloudSync: false };

export const tokenStorage: TokenStorage = {
  load: async () => {
    const item = await Keychain.getGenericPassword(KEYCHAIN_ITEM);
    return item ? { accountId: item.username, token: item.password } : null;
  },
  save: async ({ accountId, token }) => {
    const result = await Keychain.setGenericPassword(accountId, token, {
      ...KEYCHAIN_ITEM,
      // Background fetch reads the token while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`keychain item ${KEYCHAIN_ITEM.service} was not saved`);
    }
  },
  clear: async () => {
    await Keychain.resetGenericPassword(KEYCHAIN_ITEM);
  },
};
