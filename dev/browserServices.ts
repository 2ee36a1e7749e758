import type { KeyValueStorage } from '@data/services/services';

import { createFakeServices, type FakeServices } from './fakes/fakeServices';

const DEFAULT_API_URL = 'http://127.0.0.1:8080';

const storage: KeyValueStorage = {
  getItem: key => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => new Promise(resolve => resolve(localStorage.setItem(key, value))),
  removeItem: key => Promise.resolve(localStorage.removeItem(key)),
};

/** Creates the preview's services: the fakes, connected to the browser's storage and network state. */
export function createBrowserServices(): FakeServices {
  const services = createFakeServices(
    localStorage.getItem('dev:apiUrl') ?? DEFAULT_API_URL,
    storage,
  );
  const updateNetwork = (): void => services.network.setOnline(navigator.onLine);
  addEventListener('online', updateNetwork);
  addEventListener('offline', updateNetwork);
  updateNetwork();
  // Playwright and the browser console control the fakes through this global.
  Object.assign(window, { fakeServices: services });
  return services;
}
