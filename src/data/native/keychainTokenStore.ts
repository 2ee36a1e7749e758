import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStore } from '../services/services';

const service = 'org.walkingfootballsquad.app.session';

export const keychainTokenStore: TokenStore = {
  async readToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async writeToken(token) {
    // The background refresh reads the token while the device is locked.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword('session', token, { service, accessible }))) {
      throw new Error('setGenericPassword did not store the session token');
    }
  },
  async clearToken() {
    await resetGenericPassword({ service });
  },
};
