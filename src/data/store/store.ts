import type { Store, ThunkDispatch } from '@reduxjs/toolkit';
import { combineReducers, configureStore, type UnknownAction } from '@reduxjs/toolkit';
import { createTransform, type Persistor, persistReducer, persistStore } from 'redux-persist';

import { toPersistedCache } from '../api/cachePersistence';
import { privateApi } from '../api/privateApi';
import { publicApi } from '../api/publicApi';
import { logFailure } from '../logging';
import type { Services, Unsubscribe } from '../services/services';
import { connectionSlice } from './connectionSlice';
import { noticesSlice } from './noticesSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice, toPersistedSession } from './sessionSlice';
import { threadsSlice, toPersistedThreads } from './threadsSlice';

/** A change to the shape of persisted state needs a new version and a `migrate` step. */
const PERSISTED_STATE_VERSION = 1;
const PERSIST_THROTTLE_MS = 50;

const rootReducer = combineReducers({
  session: sessionSlice.reducer,
  preferences: preferencesSlice.reducer,
  notices: noticesSlice.reducer,
  connection: connectionSlice.reducer,
  threads: threadsSlice.reducer,
  publicApi: publicApi.reducer,
  privateApi: privateApi.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** Creates the store, and resolves once it holds the persisted state. */
export async function loadStore(
  services: Services,
): Promise<{ store: AppStore; persistor: Persistor }> {
  const reducer = persistReducer<RootState>(
    {
      key: 'state',
      version: PERSISTED_STATE_VERSION,
      blacklist: ['connection'],
      storage: services.storage,
      // After a timeout, redux-persist would overwrite the stored state with the initial one.
      timeout: 0,
      throttle: PERSIST_THROTTLE_MS,
      transforms: [
        createTransform(toPersistedSession, null, { whitelist: ['session'] }),
        createTransform(toPersistedThreads, null, { whitelist: ['threads'] }),
        createTransform(toPersistedCache, null, { whitelist: ['publicApi', 'privateApi'] }),
      ],
      writeFailHandler: error => logFailure('persist state', error),
    },
    rootReducer,
  );
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(publicApi.middleware, privateApi.middleware),
    // The default waits for an animation frame, which never comes in the background.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const created: Persistor = persistStore(store, null, () => resolve(created));
  });
  return { store, persistor };
}

/** Calls `listener` whenever the result of `selector` changes. */
export function watchState<Value>(
  store: AppStore,
  selector: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let previous = selector(store.getState());
  return store.subscribe(() => {
    const current = selector(store.getState());
    if (current !== previous) {
      previous = current;
      listener(current);
    }
  });
}
