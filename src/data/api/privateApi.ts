import { createApi } from '@reduxjs/toolkit/query/react';

import { CACHED_API_OPTIONS, privateBaseQuery } from './baseQuery';
import { extractPersistedCache } from './cachePersistence';

/** One user's data. Each feature injects its endpoints, and sign-out clears the whole cache. */
export const privateApi = createApi({
  ...CACHED_API_OPTIONS,
  baseQuery: privateBaseQuery,
  reducerPath: 'privateApi',
  extractRehydrationInfo: extractPersistedCache,
  // Only queries that every screen subscribes to have a tag; see ConnectionState.revision.
  tagTypes: ['Profile', 'MyGames'],
  endpoints: () => ({}),
});
