import type { Fixture } from '@apiTypes';
import { isUpcoming } from '@domain/fixtures';
import { hasUnsyncedEvents } from '@domain/match/localMatch';
import { DAY_MS } from '@domain/time';

import { ignoreApiError } from '../api/apiError';
import { refereeApi } from '../api/refereeApi';
import { runInBackground } from '../backgroundTask';
import type { Runtime } from '../runtime';
import type { Unsubscribe } from '../services/services';
import { selectSignedInUserId } from '../store/sessionSlice';
import { watchState } from '../store/store';
import { downloadMatch } from './matchDownload';

const AUTOMATIC_DOWNLOAD_MS = 7 * DAY_MS;

/** Downloads the assignments of the next 7 days, and refreshes every stored match. */
export async function syncAssignments(runtime: Runtime, assignments: Fixture[]): Promise<void> {
  const { store, matchLog, services } = runtime;
  const userId = selectSignedInUserId(store.getState());
  const nowMs = services.clock.getWallTimeMs();
  const storedIds = matchLog
    .getMatches()
    .filter(match => match.userId === userId)
    .map(match => match.fixture.id);
  const dueIds = assignments
    .filter(({ startsAt }) => Date.parse(startsAt) < nowMs + AUTOMATIC_DOWNLOAD_MS)
    .map(({ id }) => id);
  for (const fixtureId of new Set([...dueIds, ...storedIds])) {
    // After an API error the match keeps its "Download for offline" button, and the next sync retries.
    await downloadMatch(runtime, fixtureId).catch(ignoreApiError);
  }
}

/** Deletes the synced matches that are in the past and no longer among `assignments`. */
function deletePastMatches({ matchLog, services }: Runtime, assignments: Fixture[]): Promise<void> {
  const nowMs = services.clock.getWallTimeMs();
  return matchLog.deleteMatches(
    match =>
      !hasUnsyncedEvents(match) &&
      !isUpcoming(match.fixture, nowMs) &&
      !assignments.some(({ id }) => id === match.fixture.id),
  );
}

/** Runs syncAssignments after each successful fetch of the referee's list. */
export function watchAssignments(runtime: Runtime): Unsubscribe {
  const selectList = refereeApi.endpoints.listRefereeMatches.select();
  let isFirstFetch = true;
  const applyList = async (assignments: Fixture[]): Promise<void> => {
    // Only once per launch, so that a match does not disappear while the referee has it open.
    if (isFirstFetch) {
      isFirstFetch = false;
      await deletePastMatches(runtime, assignments);
    }
    await syncAssignments(runtime, assignments);
  };
  return watchState(
    runtime.store,
    state => selectList(state).fulfilledTimeStamp,
    () => {
      const { data } = selectList(runtime.store.getState());
      if (data) {
        runInBackground('sync assignments', applyList(data));
      }
    },
  );
}
