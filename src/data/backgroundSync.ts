import { loadRuntime } from './runtime';
import type { Services } from './services/services';
import { selectIsSignedIn } from './store/sessionSlice';
import { refreshWidget } from './widget/widgetSync';

/** The system's periodic task: refreshes the widget, and sends what needs no socket. */
export async function runBackgroundSync(services: Services): Promise<void> {
  const { store, queues, matchUploads } = await loadRuntime(services);
  await refreshWidget(services);
  for (const source of [matchUploads, queues.answers]) {
    let hasMoreWork = selectIsSignedIn(store.getState());
    while (hasMoreWork) {
      hasMoreWork = await source.syncNext();
    }
  }
}
