import type { Snapshot } from '@apiTypes';
import { buildWidgetSnapshot } from '@domain/widgetSnapshot';

import { availabilityApi } from '../api/availabilityApi';
import { privateApi } from '../api/privateApi';
import { refereeApi } from '../api/refereeApi';
import { runInBackground } from '../backgroundTask';
import { Mutex } from '../mutex';
import { loadRuntime, type Runtime } from '../runtime';
import type { Services, Unsubscribe } from '../services/services';
import { selectSignedInUserId } from '../store/sessionSlice';
import { watchState } from '../store/store';

const snapshotApi = privateApi.injectEndpoints({
  endpoints: build => ({
    // A mutation, because the snapshot file is its only cache.
    getSnapshot: build.mutation<Snapshot, void>({ query: () => '/me/snapshot' }),
  }),
});

/** Keeps a slow response from replacing a newer snapshot. */
const mutex = new Mutex();

/** Rewrites the widget's snapshot file, with or without the UI. A failed request keeps the old file. */
export function refreshWidget(services: Services): Promise<void> {
  return mutex.runExclusive(async () => {
    const { store } = await loadRuntime(services);
    const userId = selectSignedInUserId(store.getState());
    if (userId === null) {
      return;
    }
    const { data } = await store.dispatch(
      snapshotApi.endpoints.getSnapshot.initiate(undefined, { track: false }),
    );
    if (data && userId === selectSignedInUserId(store.getState())) {
      await services.widget.writeSnapshot(JSON.stringify(buildWidgetSnapshot(data)));
    }
  });
}

/** Refreshes the widget after each fetch of the user's games or assignments. */
export function watchWidgetSources({ store, services }: Runtime): Unsubscribe {
  const selectors = [
    availabilityApi.endpoints.listMyGames.select(),
    refereeApi.endpoints.listRefereeMatches.select(),
  ];
  return watchState(
    store,
    state => Math.max(...selectors.map(selectEntry => selectEntry(state).fulfilledTimeStamp ?? 0)),
    () => runInBackground('refresh widget', refreshWidget(services)),
  );
}
