import type { Child, ChildRequest } from '@apiTypes';

import { privateApi } from './privateApi';

const invalidatesTags = ['Profile', 'MyGames'] as const;

const childrenApi = privateApi.injectEndpoints({
  endpoints: build => ({
    createChild: build.mutation<Child, ChildRequest>({
      query: body => ({ url: '/children', method: 'POST', body }),
      invalidatesTags,
    }),
    updateChild: build.mutation<Child, Child>({
      query: ({ id, ...body }) => ({ url: `/children/${id}`, method: 'PUT', body }),
      invalidatesTags,
    }),
    deleteChild: build.mutation<void, string>({
      query: childId => ({ url: `/children/${childId}`, method: 'DELETE' }),
      invalidatesTags,
    }),
  }),
});

export const { useCreateChildMutation, useUpdateChildMutation, useDeleteChildMutation } =
  childrenApi;
