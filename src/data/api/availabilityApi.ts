import type { Availability, AvailabilityRequest, Game, SelectionRequest, Squad } from '@apiTypes';

import { privateApi } from './privateApi';

export interface SquadQuery {
  squadId: string;
  /** Defaults to the squad's next game. */
  fixtureId?: string;
}

export const availabilityApi = privateApi.injectEndpoints({
  endpoints: build => ({
    listMyGames: build.query<Game[], void>({
      query: () => '/me/games',
      providesTags: ['Availability'],
    }),
    getSquad: build.query<Squad, SquadQuery>({
      query: ({ squadId, fixtureId }) =>
        `/squads/${squadId}${fixtureId ? `?fixtureId=${fixtureId}` : ''}`,
      providesTags: ['Availability'],
    }),
    setAvailability: build.mutation<Availability, AvailabilityRequest>({
      query: body => ({ url: '/availability', method: 'PUT', body }),
    }),
    setSelection: build.mutation<Availability, SelectionRequest>({
      query: body => ({ url: '/selection', method: 'PUT', body }),
    }),
  }),
});

export const { useListMyGamesQuery, useGetSquadQuery } = availabilityApi;
