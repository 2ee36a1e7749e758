import type { MatchDownload } from '@apiTypes';
import { hasUnsyncedEvents } from '@domain/match/localMatch';
import type { LocalMatch } from '@domain/match/matchState';
import { getDatePart } from '@domain/time';

import { isRefusal } from '../api/apiError';
import { refereeApi } from '../api/refereeApi';
import { sendMutation } from '../api/sendMutation';
import type { Runtime } from '../runtime';
import { selectSignedInUserId } from '../store/sessionSlice';
import { markSynced } from './matchUpload';

/** Stores a match for offline use, with any events that another device has uploaded. */
export async function downloadMatch(
  { store, matchLog }: Runtime,
  fixtureId: string,
): Promise<void> {
  const { userId } = store.getState().session;
  const key = { userId: userId ?? '', fixture: { id: fixtureId } };
  try {
    const download = await sendMutation(store, refereeApi.endpoints.downloadMatch, fixtureId);
    if (key.userId === selectSignedInUserId(store.getState())) {
      await matchLog.updateMatch(key, stored => mergeDownload(key.userId, stored, download));
    }
  } catch (error) {
    if (isRefusal(error)) {
      await matchLog.updateMatch(key, stored => stored && { ...stored, refusalCode: error.code });
    }
    throw error;
  }
}

function mergeDownload(
  userId: string,
  stored: LocalMatch | undefined,
  download: MatchDownload,
): LocalMatch {
  const { events: serverEvents, isClosed, ...details } = download;
  // An unsynced log keeps the kick-off that it was recorded for, so the server can refuse it for a moved fixture.
  if (
    stored &&
    hasUnsyncedEvents(stored) &&
    getDatePart(stored.fixture.startsAt) !== getDatePart(details.fixture.startsAt)
  ) {
    return stored;
  }
  const localEvents = stored?.events ?? [];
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
