import type { Fixture, MatchDownload } from '@apiTypes';
import { hasUnsyncedEvents, type LocalMatch, type LoggedEvent } from '@domain/match/matchState';
import { DAY_MS } from '@domain/time';

import { ignoreApiError } from '../api/apiError';
import { refereeApi } from '../api/refereeApi';
import { runInBackground } from '../logging';
import type { Runtime } from '../runtime';
import type { Unsubscribe } from '../services/services';
import { selectSignedInUserId } from '../store/sessionSlice';
import { watchState } from '../store/store';
import { markSynced } from './matchUpload';

const AUTOMATIC_DOWNLOAD_MS = 7 * DAY_MS;
/** The server lists an assignment for 48 hours after kick-off. The margin covers a wrong device clock. */
const CERTAINLY_LISTED_MS = DAY_MS;

/** Stores a match for offline use, with any events that another device has uploaded. */
export async function downloadMatch(
  { store, matchLog }: Runtime,
  fixtureId: string,
): Promise<void> {
  const userId = selectSignedInUserId(store.getState());
  const download = await store
    .dispatch(refereeApi.endpoints.downloadMatch.initiate(fixtureId, { track: false }))
    .unwrap();
  if (userId !== null && userId === selectSignedInUserId(store.getState())) {
    await matchLog.updateMatch({ userId, fixture: download.fixture }, stored =>
      mergeDownload(userId, stored?.events ?? [], download),
    );
  }
}

function mergeDownload(
  userId: string,
  localEvents: LoggedEvent[],
  download: MatchDownload,
): LocalMatch {
  const { events: serverEvents, isClosed, ...details } = download;
  const hasDiverged = serverEvents
    .slice(0, localEvents.length)
    .some((event, index) => event.id !== localEvents[index]?.id);
  if (hasDiverged) {
    return { ...details, userId, events: localEvents, refusalCode: 'event_log_conflict' };
  }
  const newEvents = serverEvents
    .slice(localEvents.length)
    .map(event => ({ ...event, monotonicMs: null, bootId: null, isSynced: true }));
  return {
    ...details,
    userId,
    events: [...markSynced(localEvents, serverEvents), ...newEvents],
    refusalCode: isClosed ? 'fixture_closed' : null,
  };
}

/** Downloads the assignments of the next 7 days, refreshes stored ones, and retires those that are no longer listed. */
export async function syncAssignments(runtime: Runtime, assignments: Fixture[]): Promise<void> {
  const { store, matchLog, services } = runtime;
  const userId = selectSignedInUserId(store.getState());
  const nowMs = services.clock.getWallTimeMs();
  const isUnlisted = (match: LocalMatch): boolean =>
    match.userId === userId &&
    !hasUnsyncedEvents(match) &&
    !assignments.some(({ id }) => id === match.fixture.id);

  await matchLog.deleteMatches(
    match =>
      isUnlisted(match) &&
      (match.events.length === 0 ||
        Date.parse(match.fixture.startsAt) < nowMs - CERTAINLY_LISTED_MS),
  );
  for (const match of matchLog.getMatches().filter(isUnlisted)) {
    await matchLog.updateMatch(
      match,
      stored => stored && { ...stored, refusalCode: 'fixture_reassigned' },
    );
  }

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

/** Runs syncAssignments after each successful fetch of the referee's list. */
export function watchAssignments(runtime: Runtime): Unsubscribe {
  const selectList = refereeApi.endpoints.listRefereeMatches.select();
  return watchState(
    runtime.store,
    state => selectList(state).fulfilledTimeStamp,
    () => {
      const { data } = selectList(runtime.store.getState());
      if (data) {
        runInBackground('sync assignments', syncAssignments(runtime, data));
      }
    },
  );
}
