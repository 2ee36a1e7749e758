import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { Linking, Share } from 'react-native';
import Config from 'react-native-config';

import type { Services } from '../services/services';
import { parseApiUrl } from './apiUrl';
import { keychainTokenStore } from './keychainTokenStore';

export function createNativeServices(): Services {
  // The reachability check would call a third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    apiUrl: parseApiUrl(Config.API_URL, __DEV__),
    storage: createAsyncStorage('wfsquad'),
    tokenStore: keychainTokenStore,
    network: {
      subscribe: listener =>
        NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    },
    clock: { getWallTimeMs: () => Date.now() },
    sharing: {
      async openUrl(url) {
        await Linking.openURL(url);
      },
      async shareText(message) {
        await Share.share({ message });
      },
    },
  };
}
