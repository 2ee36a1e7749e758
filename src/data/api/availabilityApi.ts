import type {
  Availability,
  AvailabilityRequest,
  Game,
  ReminderRequest,
  SelectionRequest,
  Squad,
  SquadRef,
} from '@apiTypes';

import { privateApi } from './privateApi';

interface SquadQuery {
  squadId: string;
  /** Defaults to the squad's next game. */
  fixtureId?: string;
}

export const availabilityApi = privateApi.injectEndpoints({
  endpoints: build => ({
    listMyGames: build.query<Game[], void>({
      query: () => '/me/games',
      providesTags: ['MyGames'],
    }),
    getSquad: build.query<Squad, SquadQuery>({
      query: ({ squadId, fixtureId }) =>
        `/squads/${squadId}${fixtureId ? `?fixtureId=${fixtureId}` : ''}`,
    }),
    setAvailability: build.mutation<Availability, AvailabilityRequest>({
      query: body => ({ url: '/availability', method: 'PUT', body }),
    }),
    setSelection: build.mutation<Availability, SelectionRequest>({
      query: body => ({ url: '/selection', method: 'PUT', body }),
    }),
    remindSquad: build.mutation<void, SquadRef & ReminderRequest>({
      query: ({ squadId, ...body }) => ({
        url: `/squads/${squadId}/reminders`,
        method: 'POST',
        body,
      }),
    }),
  }),
});

export const { useListMyGamesQuery, useGetSquadQuery, useRemindSquadMutation } = availabilityApi;
