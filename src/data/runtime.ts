import type { Persistor } from 'redux-persist';

import type { Services } from './services/services';
import { restoreSession } from './session';
import { type AppStore, loadStore } from './store/store';
import { createAnswerQueue, type QueuedAnswer } from './sync/availabilityQueues';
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
  };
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
  const { store, persistor } = await loadStore(services);
  const dependencies = { services, store, persistor, scheduler: new SyncScheduler() };
  const runtime: Runtime = {
    ...dependencies,
    queues: {
      answers: createAnswerQueue(dependencies),
    },
  };
  await Promise.all([
    restoreSession(runtime),
    ...Object.values(runtime.queues).map(queue => queue.loadItems()),
  ]);
  return runtime;
}
