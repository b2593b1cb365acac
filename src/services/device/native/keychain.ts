import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeychainService } from '..';

const service = 'com.sunwright.app.session';

export const keychain: KeychainService = {
  async readSecret() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    // A token can rotate just after the screen locks, and must stay out of device backups.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (
      !(await setGenericPassword('session', secret, { service, accessible }))
    ) {
      throw new Error('The keychain refused to store the session');
    }
  },
  async deleteSecret() {
    await resetGenericPassword({ service });
  },
};
