import type { UnknownAction } from '@reduxjs/toolkit';
import type { CombinedState, EndpointDefinitions } from '@reduxjs/toolkit/query';
import { QueryStatus } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

/** Keeps the stored state below Android's limit of 2 MB for one row. */
const MAX_PERSISTED_LENGTH = 600_000;

type ApiState = CombinedState<EndpointDefinitions, never, string>;

const jsonLengths = new WeakMap<object, number>();

function getJsonLength(data: object): number {
  const length = jsonLengths.get(data) ?? JSON.stringify(data).length;
  jsonLengths.set(data, length);
  return length;
}

/**
 * Returns the newest cache entries that have data. Each is marked as fulfilled, because RTK Query
 * drops a pending entry on rehydration. Mutations, which hold passwords and tokens, are left out.
 */
export function toPersistedCache(state: ApiState): Partial<ApiState> {
  const entries = Object.entries(state.queries).sort(
    ([, a], [, b]) => (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0),
  );
  const queries: ApiState['queries'] = {};
  let remainingLength = MAX_PERSISTED_LENGTH;
  for (const [cacheKey, entry] of entries) {
    if (entry?.data === undefined) {
      continue;
    }
    const length = getJsonLength(entry.data as object);
    if (length <= remainingLength) {
      remainingLength -= length;
      queries[cacheKey] = {
        ...entry,
        status: QueryStatus.fulfilled,
        error: undefined,
      } as typeof entry;
    }
  }
  return { queries, mutations: {}, provided: { tags: {}, keys: {} } };
}

export function extractPersistedCache<State>(
  action: UnknownAction,
  { reducerPath }: { reducerPath: string },
): State | undefined {
  if (action.type !== REHYDRATE) {
    return undefined;
  }
  return (action.payload as Record<string, State> | undefined)?.[reducerPath];
}
