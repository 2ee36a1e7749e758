import { loadRuntime, type Runtime } from '@data/runtime';
import { startSession } from '@data/session';
import { startWatchers } from '@data/watchers';

import { createFakeServices } from '../fakes/fakeServices';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { buildSession, buildUser, TEST_NOW_MS } from './builders';
import { FAKE_API_URL, stubRead } from './fakeApi';
import { FakeSocketServer } from './fakeSocketServer';

const cleanups: (() => void)[] = [];

afterEach(() => cleanups.splice(0).forEach(cleanUp => cleanUp()));

// RTK Query leaves a timer of this length that cannot be cleared, and Jest kills a worker that waits for it.
const SUBSCRIPTION_SYNC_DELAY_MS = 500;
afterAll(() => new Promise(resolve => setTimeout(resolve, SUBSCRIPTION_SYNC_DELAY_MS)));

export function createTestServices() {
  const services = createFakeServices(FAKE_API_URL, createMemoryStorage());
  services.clock.getWallTimeMs = () => TEST_NOW_MS;
  const socketServer = new FakeSocketServer();
  return { ...services, socketServer, openSocket: socketServer.openSocket };
}

/** Loads a signed-in Runtime whose watchers have not started. */
export async function createSignedInRuntime(user = buildUser()) {
  const services = createTestServices();
  const runtime = await loadRuntime(services);
  stubRead('/me', user);
  await startSession(runtime, buildSession(user));
  return { ...runtime, services };
}

/** Starts the watchers until the test ends. */
export function startRuntime(runtime: Runtime) {
  cleanups.push(startWatchers(runtime));
}

/** Loads a second Runtime from the storage of the first, as after a kill. */
export async function relaunchRuntime(runtime: Runtime) {
  await runtime.persistor.flush();
  return loadRuntime({ ...runtime.services });
}
