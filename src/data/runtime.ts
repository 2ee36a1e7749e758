import type { Persistor } from 'redux-persist';

import { MatchLog } from './matchEventLog/matchLog';
import { uploadNextBatch } from './matchEventLog/matchUpload';
import type { Services } from './services/services';
import { restoreSession } from './session';
import { type AppStore, loadStore } from './store/store';
import {
  createAnswerQueue,
  createSelectionQueue,
  type QueuedAnswer,
  type QueuedSelection,
} from './sync/availabilityQueues';
import type { SyncSource } from './sync/syncScheduler';
import { SyncScheduler } from './sync/syncScheduler';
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
  };
  matchLog: MatchLog;
  matchUploads: SyncSource;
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
  const dependencies = { services, store, persistor, scheduler: new SyncScheduler() };
  const runtime: Runtime = {
    ...dependencies,
    queues: {
      answers: createAnswerQueue(dependencies),
      selections: createSelectionQueue(dependencies),
    },
    matchLog,
    matchUploads: { sendNext: () => uploadNextBatch(runtime) },
  };
  runtime.scheduler.addSource(runtime.matchUploads);
  matchLog.subscribe(() => runtime.scheduler.flushSource(runtime.matchUploads));
  await Promise.all([
    restoreSession(runtime),
    ...Object.values(runtime.queues).map(queue => queue.loadItems()),
  ]);
  return runtime;
}
