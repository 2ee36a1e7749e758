import { Emitter } from '@data/emitter';
import { openPlatformSocket } from '@data/realtime/platformSocket';
import type {
  KeyValueStorage,
  NetworkMonitor,
  Services,
  Sharing,
  Unsubscribe,
} from '@data/services/services';

import { FakeAlarmService } from './fakeAlarmService';
import { openFakeDatabase } from './fakeDatabase';
import { FakePushService } from './fakePushService';

const TOKEN_KEY = 'dev:token';
export const WIDGET_SNAPSHOT_KEY = 'dev:widgetSnapshot';

export interface FakeServices extends Services {
  network: FakeNetworkMonitor;
  sharing: FakeSharing;
  alarms: FakeAlarmService;
  push: FakePushService;
  isKeptAwake: boolean;
}

class FakeNetworkMonitor implements NetworkMonitor {
  private isOnline = true;
  private readonly changes = new Emitter<boolean>();

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}

class FakeSharing implements Sharing {
  readonly openedUrls: string[] = [];
  readonly sharedTexts: string[] = [];

  openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    return Promise.resolve();
  }

  shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    return Promise.resolve();
  }
}

/** Creates the services of one app launch. Launches that share `storage` are the same installation. */
export function createFakeServices(apiUrl: string, storage: KeyValueStorage): FakeServices {
  return {
    apiUrl,
    storage,
    tokenStore: {
      readToken: () => storage.getItem(TOKEN_KEY),
      writeToken: token => storage.setItem(TOKEN_KEY, token),
      clearToken: () => storage.removeItem(TOKEN_KEY),
    },
    network: new FakeNetworkMonitor(),
    clock: {
      getWallTimeMs: () => Date.now(),
      // Unlike performance.now(), this survives a page reload, as uptime survives a kill.
      getMonotonicTime: () => ({ monotonicMs: Date.now(), bootId: 'fake-boot' }),
    },
    sharing: new FakeSharing(),
    alarms: new FakeAlarmService(),
    push: new FakePushService(storage),
    widget: {
      writeSnapshot: json => storage.setItem(WIDGET_SNAPSHOT_KEY, json),
      clearSnapshot: () => storage.removeItem(WIDGET_SNAPSHOT_KEY),
    },
    openDatabase: () => openFakeDatabase(storage),
    openSocket: openPlatformSocket,
    isKeptAwake: false,
    setKeepAwake(isEnabled) {
      this.isKeptAwake = isEnabled;
    },
  };
}
