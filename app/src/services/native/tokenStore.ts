import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStore } from '../types';

const KEYCHAIN_SERVICE = 'com.towboard.app.session';
const KEYCHAIN_USERNAME = 'session';

export const tokenStore: TokenStore = {
  async getToken() {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await setGenericPassword(KEYCHAIN_USERNAME, token, {
      service: KEYCHAIN_SERVICE,
      // A backup that is restored to another iPhone must not carry the session.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // The Android manifest removes the biometric permissions that other storage types need.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error('The keychain did not store the session token.');
  },

  async clearToken() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
