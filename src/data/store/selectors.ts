import type { User } from '@apiTypes';
import { createSelector } from '@reduxjs/toolkit';

import { accountApi } from '../api/accountApi';
import { selectIsSignedIn, selectSignedInUserId } from './sessionSlice';
import type { RootState } from './store';

const selectProfileEntry = accountApi.endpoints.getProfile.select();

export function selectUser(state: RootState): User | undefined {
  return selectIsSignedIn(state) ? selectProfileEntry(state).data : undefined;
}

/** The cached profile outlives an expired token, and is cleared by a sign-out. */
export function selectCachedEmail(state: RootState): string | undefined {
  return selectProfileEntry(state).data?.email;
}

export const selectUnreadCount = createSelector(
  [(state: RootState, squadId: string) => state.threads.bySquadId[squadId], selectSignedInUserId],
  (thread, userId) =>
    thread && userId !== null
      ? thread.messages.filter(
          message =>
            message.position > thread.readPosition &&
            !message.deleted &&
            message.authorUserId !== userId,
        ).length
      : 0,
);

export function selectTotalUnreadCount(state: RootState): number {
  return Object.keys(state.threads.bySquadId).reduce(
    (total, squadId) => total + selectUnreadCount(state, squadId),
    0,
  );
}
