import type { Club, ClubSquad, Fixture, Grade, LadderRow } from '@apiTypes';
import { createApi } from '@reduxjs/toolkit/query/react';

import { CACHED_API_OPTIONS, publicBaseQuery } from './baseQuery';
import { extractPersistedCache } from './cachePersistence';

/** Data that needs no account. Its cache survives sign-out. */
export const publicApi = createApi({
  ...CACHED_API_OPTIONS,
  baseQuery: publicBaseQuery,
  reducerPath: 'publicApi',
  extractRehydrationInfo: extractPersistedCache,
  endpoints: build => ({
    listClubs: build.query<Club[], void>({ query: () => '/clubs' }),
    listClubSquads: build.query<ClubSquad[], string>({
      query: clubId => `/clubs/${clubId}/squads`,
    }),
    listGrades: build.query<Grade[], void>({ query: () => '/grades' }),
    listFixtures: build.query<Fixture[], string>({
      query: gradeId => `/fixtures?gradeId=${gradeId}`,
    }),
    getFixture: build.query<Fixture, string>({
      query: fixtureId => `/fixtures/${fixtureId}`,
    }),
    getLadder: build.query<LadderRow[], string>({
      query: gradeId => `/ladder?gradeId=${gradeId}`,
    }),
  }),
});

export const {
  useListClubsQuery,
  useListClubSquadsQuery,
  useListGradesQuery,
  useListFixturesQuery,
  useGetFixtureQuery,
  useGetLadderQuery,
} = publicApi;
