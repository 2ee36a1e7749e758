import type { User } from '@apiTypes';
import { useGetProfileQuery } from '@data/api/accountApi';
import { selectUser } from '@data/store/selectors';
import { selectIsSignedIn } from '@data/store/sessionSlice';
import { skipToken } from '@reduxjs/toolkit/query/react';

import type { QueryState } from '../query/queryState';
import { useAppSelector } from './useRuntime';

/** Fetches the signed-in user. For a guest it has no data. */
export function useProfileQuery(): QueryState<User> {
  return useGetProfileQuery(useAppSelector(selectIsSignedIn) ? undefined : skipToken);
}

/** Reads the signed-in user from the cache, with no request. */
export function useUser(): User | undefined {
  return useAppSelector(selectUser);
}
