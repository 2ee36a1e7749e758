import type { NotificationSettings } from '@apiTypes';
import type { Persistor } from 'redux-persist';

import { logFailure } from './logging';
import { MatchLog } from './matchEventLog/matchLog';
import { uploadNextBatch } from './matchEventLog/matchUpload';
import { createPostQueue } from './realtime/postQueue';
import { createPushRegistration } from './realtime/pushSync';
import { SocketClient } from './realtime/socketClient';
import { ThreadSync } from './realtime/threadSync';
import type { Services } from './services/services';
import { restoreSession } from './session';
import { type AppStore, loadStore } from './store/store';
import type { QueuedPost } from './store/threadsSlice';
import {
  createAnswerQueue,
  createSelectionQueue,
  type QueuedAnswer,
  type QueuedSelection,
} from './sync/availabilityQueues';
import { createSettingsQueue } from './sync/settingsQueue';
import { SyncScheduler, type SyncSource } from './sync/syncScheduler';
import type { WriteQueue } from './sync/writeQueue';

/** The app's state and background work. It exists outside React. */
export interface Runtime {
  services: Services;
  store: AppStore;
  persistor: Persistor;
  scheduler: SyncScheduler;
  queues: {
    answers: WriteQueue<QueuedAnswer>;
    selections: WriteQueue<QueuedSelection>;
    posts: WriteQueue<QueuedPost>;
    settings: WriteQueue<NotificationSettings>;
  };
  matchLog: MatchLog;
  matchUploads: SyncSource;
  socket: SocketClient;
  threadSync: ThreadSync;
}

const runtimes = new WeakMap<Services, Promise<Runtime>>();

/** Returns the one Runtime of `services`, loaded from local storage with no network call. */
export function loadRuntime(services: Services): Promise<Runtime> {
  const runtime =
    runtimes.get(services) ??
    createRuntime(services).catch((error: unknown) => {
      runtimes.delete(services);
      throw error;
    });
  runtimes.set(services, runtime);
  return runtime;
}

async function createRuntime(services: Services): Promise<Runtime> {
  const [{ store, persistor }, matchLog] = await Promise.all([
    loadStore(services),
    MatchLog.openLog(services),
  ]);
  const scheduler = new SyncScheduler();
  const socket = new SocketClient(services);
  const dependencies = { services, store, persistor, scheduler };
  const runtime: Runtime = {
    ...dependencies,
    queues: {
      answers: createAnswerQueue(dependencies),
      selections: createSelectionQueue(dependencies),
      posts: createPostQueue(dependencies, socket),
      settings: createSettingsQueue(dependencies),
    },
    matchLog,
    matchUploads: { syncNext: () => uploadNextBatch(runtime) },
    socket,
    threadSync: new ThreadSync(store, socket, scheduler),
  };
  scheduler.addSource(createPushRegistration(dependencies));
  scheduler.addSource(runtime.matchUploads);
  matchLog.subscribe(() => scheduler.scheduleFlush(runtime.matchUploads));
  // An open socket also shows that the server is reachable again.
  socket.subscribe(event => event.type === 'open' && scheduler.flushAll());
  await Promise.all([
    // An unreadable Keychain leaves the user signed out, with their queues and matches intact.
    restoreSession(runtime).catch((error: unknown) => logFailure('restore session', error)),
    ...Object.values(runtime.queues).map(queue => queue.loadItems()),
  ]);
  return runtime;
}
