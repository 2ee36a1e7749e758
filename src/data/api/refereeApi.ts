import type { Fixture, MatchDownload, MatchEventBatch } from '@apiTypes';

import { privateApi } from './privateApi';

export const refereeApi = privateApi.injectEndpoints({
  endpoints: build => ({
    listRefereeMatches: build.query<Fixture[], void>({
      query: () => '/referee/matches',
    }),
    // A mutation, so that rosters go to SQLite and not to the query cache.
    downloadMatch: build.mutation<MatchDownload, string>({
      query: fixtureId => `/referee/matches/${fixtureId}`,
    }),
    uploadMatchEvents: build.mutation<Fixture, MatchEventBatch>({
      query: body => ({ url: '/referee/events', method: 'POST', body }),
    }),
  }),
});

export const { useListRefereeMatchesQuery } = refereeApi;
