import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';

import { openPlatformSocket } from '../realtime/platformSocket';
import type { Services } from '../services/services';
import { createAlarmService } from './alarmService';
import { parseApiUrl } from './apiUrl';
import { clock } from './clock';
import { setKeepAwake } from './keepAwake';
import { keychainTokenStore } from './keychainTokenStore';
import { createNetworkMonitor } from './networkMonitor';
import { createPushService } from './pushService';
import { sharing } from './sharing';
import NativeWidgetSnapshot from './specs/NativeWidgetSnapshot';
import { openSqliteDatabase } from './sqliteDatabase';

export function createNativeServices(): Services {
  const storage = createAsyncStorage('wfsquad');
  return {
    apiUrl: parseApiUrl(Config.API_URL, __DEV__),
    storage,
    tokenStore: keychainTokenStore,
    network: createNetworkMonitor(),
    clock,
    sharing,
    alarms: createAlarmService(),
    push: createPushService(storage),
    widget: NativeWidgetSnapshot,
    openDatabase: openSqliteDatabase,
    openSocket: openPlatformSocket,
    setKeepAwake,
  };
}
