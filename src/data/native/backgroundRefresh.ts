import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { runInBackground } from '../backgroundTask';
import { logFailure } from '../logging';

const MINIMUM_INTERVAL_MINUTES = 60;

/**
 * Asks the system to call `refresh` periodically. Call it from the entry point: on Android, the
 * headless task runs after the app has been closed, without mounting a component.
 */
export function registerBackgroundRefresh(refresh: () => Promise<void>): void {
  async function runTask(taskId: string): Promise<void> {
    try {
      await refresh();
    } catch (error) {
      logFailure('Background refresh', error);
    }
    BackgroundFetch.finish(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(taskId);
    }
  });

  // iOS has no headless task, so a background launch needs configure to receive its event.
  if (Platform.OS === 'ios' || AppState.currentState === 'active') {
    configureFetch(runTask);
    return;
  }
  // On Android, configure cancels the running job, so a headless start must not call it.
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      subscription.remove();
      configureFetch(runTask);
    }
  });
}

function configureFetch(runTask: (taskId: string) => Promise<void>): void {
  // On iOS, configure rejects when the user has turned off Background App Refresh.
  runInBackground(
    'BackgroundFetch.configure',
    BackgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      taskId => void runTask(taskId),
      taskId => BackgroundFetch.finish(taskId),
    ),
  );
}
