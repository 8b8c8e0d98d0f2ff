import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from '../keychain';

const service = 'app.degchi.session';
const USERNAME = 'session';

export const nativeKeychain: Keychain = {
  async readSecret() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    const result = await setGenericPassword(USERNAME, secret, {
      service,
      // A sync can outlast the screen lock, and a refresh token must not be copied to a new phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain refused to store the secret of ${service}.`);
    }
  },
  async deleteSecret() {
    await resetGenericPassword({ service });
  },
};
