import { AppState } from 'react-native';

import { runInBackground } from './backgroundTask';
import { combineUnsubscribes } from './emitter';
import { watchAssignments } from './matchEventLog/assignmentSync';
import { watchPushes } from './realtime/pushSync';
import type { Runtime } from './runtime';
import type { Unsubscribe } from './services/services';
import { foregroundChanged, networkChanged, serverDataChanged } from './store/connectionSlice';
import { watchState } from './store/store';
import { watchWidgetSources } from './widget/widgetSync';

/** Starts the work that runs while the UI is mounted, and returns the function that stops it. */
export function startWatchers(runtime: Runtime): Unsubscribe {
  const watchers = [
    watchNetwork,
    watchAppState,
    watchSession,
    watchSessionExpiry,
    watchAssignments,
    watchPushes,
    watchWidgetSources,
  ];
  return combineUnsubscribes([
    runtime.threadSync.start(),
    ...watchers.map(watch => watch(runtime)),
  ]);
}

function resumeNetworkWork({ store, scheduler, socket }: Runtime): void {
  socket.reconnect();
  scheduler.flushAll();
  store.dispatch(serverDataChanged());
}

function watchNetwork(runtime: Runtime): Unsubscribe {
  let isInitialState = true;
  return runtime.services.network.subscribe(isOnline => {
    runtime.store.dispatch(networkChanged(isOnline));
    if (isOnline && !isInitialState) {
      resumeNetworkWork(runtime);
    }
    isInitialState = false;
  });
}

function watchAppState(runtime: Runtime): Unsubscribe {
  // On Android the store outlives the activity, and so can hold an earlier value.
  runtime.store.dispatch(foregroundChanged(AppState.currentState !== 'background'));
  const subscription = AppState.addEventListener('change', appState => {
    runtime.store.dispatch(foregroundChanged(appState === 'active'));
    if (appState === 'active') {
      resumeNetworkWork(runtime);
    } else {
      // Timers stop in the background, so a scheduled flush would wait for the next launch.
      runtime.scheduler.flushAll();
      runInBackground('flush persisted state', runtime.persistor.flush());
    }
  });
  return () => subscription.remove();
}

function watchSession({ store, scheduler, socket }: Runtime): Unsubscribe {
  const applyToken = (token: string | null): void => {
    scheduler.setEnabled(token !== null);
    socket.setToken(token);
  };
  applyToken(store.getState().session.token);
  const unsubscribe = watchState(store, state => state.session.token, applyToken);
  return () => {
    unsubscribe();
    applyToken(null);
  };
}

function watchSessionExpiry({ store, services }: Runtime): Unsubscribe {
  return watchState(
    store,
    state => state.session.hasExpired,
    hasExpired => {
      if (hasExpired) {
        runInBackground('clear revoked token', services.tokenStore.clearToken());
      }
    },
  );
}
