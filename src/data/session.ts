import type { Session } from '@apiTypes';
import { hasUnsyncedEvents } from '@domain/match/localMatch';

import { accountApi } from './api/accountApi';
import { privateApi } from './api/privateApi';
import { runInBackground } from './backgroundTask';
import type { Runtime } from './runtime';
import { sessionCleared, sessionStarted } from './store/sessionSlice';
import type { AppStore } from './store/store';

/** Restores the session from the TokenStore. A token whose owner is unknown is discarded. */
export async function restoreSession({ services, store }: Runtime): Promise<void> {
  const { userId } = store.getState().session;
  if (userId === null) {
    // The iOS Keychain keeps a token after the app and its other data are uninstalled.
    await services.tokenStore.clearToken();
    return;
  }
  const token = await services.tokenStore.readToken();
  if (token !== null) {
    store.dispatch(sessionStarted({ token, userId }));
  }
}

/** Stores a new session. Queued writes survive only when the same user signs in again. */
export async function startSession(runtime: Runtime, { token, user }: Session): Promise<void> {
  const { services, store, persistor } = runtime;
  const previous = store.getState().session;
  if (previous.userId !== user.id) {
    await clearPrivateData(runtime);
  }
  await services.tokenStore.writeToken(token);
  await store.dispatch(accountApi.util.upsertQueryData('getProfile', undefined, user));
  store.dispatch(sessionStarted({ token, userId: user.id }));
  await persistor.flush();
  revokeToken(store, previous.token);
}

/** Signs out without waiting for the server. */
export async function endSession(runtime: Runtime): Promise<void> {
  const { token } = runtime.store.getState().session;
  await runtime.services.tokenStore.clearToken();
  await clearPrivateData(runtime);
  revokeToken(runtime.store, token);
}

function revokeToken(store: AppStore, token: string | null): void {
  if (token !== null) {
    void store.dispatch(accountApi.endpoints.logOut.initiate(token, { track: false }));
  }
}

async function clearPrivateData({
  services,
  store,
  persistor,
  queues,
  matchLog,
}: Runtime): Promise<void> {
  store.dispatch(sessionCleared());
  store.dispatch(privateApi.util.resetApiState());
  await Promise.all(Object.values(queues).map(queue => queue.clearItems()));
  await matchLog.deleteMatches(match => !hasUnsyncedEvents(match));
  await persistor.flush();
  runInBackground('clear widget', services.widget.clearSnapshot());
  runInBackground('dismiss notifications', services.push.dismissNotifications());
}
