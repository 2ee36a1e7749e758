import '@ui/shared/i18n/i18n';

import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { fakeApi } from './fakeApi';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
configure({ asyncUtilTimeout: 10_000 });

// The store, socket and queues run for real, so they update components outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeAll(() => fakeApi.listen({ onUnhandledRequest: 'error' }));
afterEach(() => fakeApi.resetHandlers());
afterAll(() => fakeApi.close());
