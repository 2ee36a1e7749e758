import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services/services';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability check would call a third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
