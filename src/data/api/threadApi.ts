import type { Message, MessagePage, ReadMarker, SquadRef, ThreadMember } from '@apiTypes';

import { privateApi } from './privateApi';

export const threadApi = privateApi.injectEndpoints({
  endpoints: build => ({
    // Both page reads are mutations, because threadsSlice holds the messages.
    listMessages: build.mutation<MessagePage, SquadRef & { before?: number }>({
      query: ({ squadId, before }) =>
        `/squads/${squadId}/messages${before ? `?before=${before}` : ''}`,
    }),
    listMessageChanges: build.mutation<MessagePage, SquadRef & { after: number }>({
      query: ({ squadId, after }) => `/squads/${squadId}/message-changes?after=${after}`,
    }),
    listThreadMembers: build.query<ThreadMember[], string>({
      query: squadId => `/squads/${squadId}/thread-members`,
    }),
    advanceReadMarker: build.mutation<void, SquadRef & ReadMarker>({
      query: ({ squadId, ...body }) => ({
        url: `/squads/${squadId}/read-marker`,
        method: 'PUT',
        body,
      }),
    }),
    removeMessage: build.mutation<Message, string>({
      query: messageId => ({ url: `/messages/${messageId}`, method: 'DELETE' }),
    }),
  }),
});

export const { useListThreadMembersQuery, useRemoveMessageMutation } = threadApi;
