import type {
  EmailCodeRequest,
  EmailCodeVerification,
  LogInRequest,
  Membership,
  MembershipRequest,
  PasswordUpdate,
  ProfileUpdate,
  Session,
  SignUpRequest,
  User,
} from '@apiTypes';

import { privateApi } from './privateApi';

export const accountApi = privateApi.injectEndpoints({
  endpoints: build => ({
    signUp: build.mutation<Session, SignUpRequest>({
      query: body => ({ url: '/auth/signup', method: 'POST', body }),
    }),
    logIn: build.mutation<Session, LogInRequest>({
      query: body => ({ url: '/auth/login', method: 'POST', body }),
    }),
    requestEmailCode: build.mutation<void, EmailCodeRequest>({
      query: body => ({ url: '/auth/code/request', method: 'POST', body }),
    }),
    verifyEmailCode: build.mutation<Session, EmailCodeVerification>({
      query: body => ({ url: '/auth/code/verify', method: 'POST', body }),
    }),
    logOut: build.mutation<void, string>({
      query: token => ({
        url: '/auth/logout',
        method: 'POST',
        headers: { Authorization: `Bearer ${token}` },
      }),
    }),
    getProfile: build.query<User, void>({ query: () => '/me', providesTags: ['Profile'] }),
    updateProfile: build.mutation<User, ProfileUpdate>({
      query: body => ({ url: '/me', method: 'PATCH', body }),
      invalidatesTags: ['Profile', 'MyGames'],
    }),
    setPassword: build.mutation<void, PasswordUpdate>({
      query: body => ({ url: '/me/password', method: 'PUT', body }),
      invalidatesTags: ['Profile'],
    }),
    requestMembership: build.mutation<Membership, MembershipRequest>({
      query: body => ({ url: '/me/memberships', method: 'POST', body }),
      invalidatesTags: ['Profile'],
    }),
    withdrawMembership: build.mutation<void, void>({
      query: () => ({ url: '/me/memberships', method: 'DELETE' }),
      invalidatesTags: ['Profile'],
    }),
    requestDeletion: build.mutation<void, void>({
      query: () => ({ url: '/me/deletion', method: 'POST' }),
      invalidatesTags: ['Profile'],
    }),
    cancelDeletion: build.mutation<void, void>({
      query: () => ({ url: '/me/deletion', method: 'DELETE' }),
      invalidatesTags: ['Profile'],
    }),
  }),
});

export const {
  useSignUpMutation,
  useLogInMutation,
  useRequestEmailCodeMutation,
  useVerifyEmailCodeMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useSetPasswordMutation,
  useRequestMembershipMutation,
  useWithdrawMembershipMutation,
  useRequestDeletionMutation,
  useCancelDeletionMutation,
} = accountApi;
