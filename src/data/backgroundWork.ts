import { setupListeners } from '@reduxjs/toolkit/query/react';
import { AppState } from 'react-native';

import { runInBackground } from './logging';
import { watchAssignments } from './matchEventLog/matchDownload';
import type { Runtime } from './runtime';
import type { Unsubscribe } from './services/services';
import { watchState } from './store/store';

/** Starts the work that runs while the UI is mounted, and returns the function that stops it. */
export function startBackgroundWork(runtime: Runtime): Unsubscribe {
  const stopFunctions = [watchNetwork, watchAppState, watchSession, watchAssignments].map(start =>
    start(runtime),
  );
  return () => stopFunctions.forEach(stop => stop());
}

function resumeNetworkWork({ scheduler }: Runtime): void {
  scheduler.flushAll();
}

function watchNetwork(runtime: Runtime): Unsubscribe {
  return setupListeners(runtime.store.dispatch, (dispatch, { onOnline, onOffline }) =>
    runtime.services.network.subscribe(isOnline => {
      dispatch(isOnline ? onOnline() : onOffline());
      if (isOnline) {
        resumeNetworkWork(runtime);
      }
    }),
  );
}

function watchAppState(runtime: Runtime): Unsubscribe {
  return setupListeners(runtime.store.dispatch, (dispatch, { onFocus, onFocusLost }) => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(onFocus());
        resumeNetworkWork(runtime);
      } else {
        dispatch(onFocusLost());
        runInBackground('flush persisted state', runtime.persistor.flush());
      }
    });
    return () => subscription.remove();
  });
}

function watchSession({ store, scheduler }: Runtime): Unsubscribe {
  const applyToken = (token: string | null): void => {
    scheduler.setEnabled(token !== null);
  };
  applyToken(store.getState().session.token);
  const unsubscribe = watchState(store, state => state.session.token, applyToken);
  return () => {
    unsubscribe();
    applyToken(null);
  };
}
