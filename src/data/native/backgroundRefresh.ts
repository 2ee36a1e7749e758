import BackgroundFetch from 'react-native-background-fetch';

import { logFailure, runInBackground } from '../logging';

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
