import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecretStorage } from './types';

const SERVICE = 'app.aglow.mobile.session';
const ACCOUNT = 'session';

export const secretStorage: SecretStorage = {
  async read() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async write(secret) {
    const result = await setGenericPassword(ACCOUNT, secret, {
      service: SERVICE,
      // A token refresh can finish just after the phone locks, and must still be stored.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain refused to store the secret of ${SERVICE}.`);
    }
  },

  async clear() {
    await resetGenericPassword({ service: SERVICE });
  },
};
