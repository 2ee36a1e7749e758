import { buildUser } from '@dev/testing/builders';
import { buildRefusal, stubRoute } from '@dev/testing/fakeApi';
import {
  createSignedInRuntime,
  createTestServices,
  relaunchRuntime,
  startRuntime,
} from '@dev/testing/testRuntime';
import { HttpResponse } from 'msw';

import { accountApi } from './api/accountApi';
import { loadRuntime } from './runtime';
import { endSession } from './session';
import { selectUser } from './store/selectors';
import { selectIsSignedIn, sessionExpired } from './store/sessionSlice';

it('restores the user from storage on a relaunch', async () => {
  const { store } = await relaunchRuntime(await createSignedInRuntime());

  expect(selectUser(store.getState())).toEqual(buildUser());
});

it('restores a cache entry that was being refetched at the kill', async () => {
  const runtime = await createSignedInRuntime();
  const refetch = runtime.store.dispatch(
    accountApi.endpoints.getProfile.initiate(undefined, { forceRefetch: true }),
  );

  const { store } = await relaunchRuntime(runtime);

  expect(selectUser(store.getState())).toEqual(buildUser());
  await refetch;
});

it('persists neither the token nor the password with the state', async () => {
  const { store, persistor, services } = await createSignedInRuntime();
  await store.dispatch(
    accountApi.endpoints.logIn.initiate({ email: 'joan@example.org', password: 'secret password' }),
  );

  await persistor.flush();

  expect(await services.storage.getItem('persist:state')).not.toMatch(/secret password|token-of/);
});

it('discards a token that an earlier installation left behind', async () => {
  const services = createTestServices();
  await services.tokenStore.writeToken('stale-token');

  await loadRuntime(services);

  expect(await services.tokenStore.readToken()).toBeNull();
});

it('signs out while the server is unreachable', async () => {
  const runtime = await createSignedInRuntime();
  stubRoute('post', '/auth/logout', () => HttpResponse.error());

  await endSession(runtime);

  expect(await runtime.services.storage.getItem('persist:state')).not.toContain('Joan');
  expect(await runtime.services.tokenStore.readToken()).toBeNull();
});

it('stays signed out on the relaunch after a 401', async () => {
  const runtime = await createSignedInRuntime();
  startRuntime(runtime);
  runtime.store.dispatch(sessionExpired());

  const { store } = await relaunchRuntime(runtime);

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

it('starts signed out when the token store fails', async () => {
  const runtime = await createSignedInRuntime();
  jest
    .spyOn(runtime.services.tokenStore, 'readToken')
    .mockRejectedValue(new Error('key is unreadable'));
  jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());

  const { store } = await relaunchRuntime(runtime);

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

it('keeps the session when the logout of an earlier token gets a 401', async () => {
  const { store } = await createSignedInRuntime();
  stubRoute('post', '/auth/logout', () => buildRefusal(401, 'unauthenticated'));

  await store.dispatch(accountApi.endpoints.logOut.initiate('earlier-token'));

  expect(selectIsSignedIn(store.getState())).toBe(true);
});
