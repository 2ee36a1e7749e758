import type { MatchEvent } from '@apiTypes';
import { hasUnsyncedEvents } from '@domain/match/localMatch';
import type { LoggedEvent } from '@domain/match/matchState';

import { isRefusal } from '../api/apiError';
import { refereeApi } from '../api/refereeApi';
import { sendMutation } from '../api/sendMutation';
import type { Runtime } from '../runtime';
import { selectSignedInUserId } from '../store/sessionSlice';
import { toApiEvent } from './matchSql';

const MAX_BATCH_SIZE = 200;

/** Uploads one batch of the signed-in referee's oldest unsynced events, and reports whether there was one. */
export async function uploadNextBatch({ store, matchLog }: Runtime): Promise<boolean> {
  const userId = selectSignedInUserId(store.getState());
  const match = matchLog
    .getMatches()
    .find(
      candidate =>
        candidate.userId === userId &&
        candidate.refusalCode === null &&
        hasUnsyncedEvents(candidate),
    );
  if (!match) {
    return false;
  }
  const batch = match.events.filter(event => !event.isSynced).slice(0, MAX_BATCH_SIZE);
  const body = {
    fixtureId: match.fixture.id,
    fixtureStartsAt: match.fixture.startsAt,
    events: batch.map(toApiEvent),
  };
  try {
    await sendMutation(store, refereeApi.endpoints.uploadMatchEvents, body);
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    await matchLog.updateMatch(match, stored => stored && { ...stored, refusalCode: error.code });
    return true;
  }
  await matchLog.updateMatch(
    match,
    stored => stored && { ...stored, events: markSynced(stored.events, batch) },
  );
  return true;
}

export function markSynced(events: LoggedEvent[], acknowledged: MatchEvent[]): LoggedEvent[] {
  const acknowledgedIds = new Set(acknowledged.map(event => event.id));
  return events.map(event =>
    !event.isSynced && acknowledgedIds.has(event.id) ? { ...event, isSynced: true } : event,
  );
}
