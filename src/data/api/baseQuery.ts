import type { ErrorBody } from '@apiTypes';
import { type BaseQueryFn, type FetchArgs, fetchBaseQuery } from '@reduxjs/toolkit/query/react';

import type { Services } from '../services/services';
import { sessionExpired, type SessionState } from '../store/sessionSlice';
import { toErrorBody, UNAUTHENTICATED_CODE } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

type BaseQuery = BaseQueryFn<string | FetchArgs, unknown, ErrorBody>;

async function sendRequest(
  usesSession: boolean,
  ...[args, api, options]: Parameters<BaseQuery>
): Promise<{ data: unknown } | { error: ErrorBody }> {
  const getToken = (): string | null => (api.getState() as { session: SessionState }).session.token;
  const token = usesSession ? getToken() : null;
  const result = await fetchBaseQuery({
    baseUrl: (api.extra as Services).apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : undefined,
    // An empty 200 comes from a proxy, never from the API.
    validateStatus: (response, body) => response.status === 204 || (response.ok && body !== null),
  })(args, api, options);
  if (!result.error) {
    return { data: result.data };
  }
  const error = toErrorBody(result.error);
  // A late 401 for an earlier token must not end the current session.
  if (error.code === UNAUTHENTICATED_CODE && token !== null && token === getToken()) {
    api.dispatch(sessionExpired());
  }
  return { error };
}

/** Sends no token, because the system's HTTP cache can store a public read with its request headers. */
export const publicBaseQuery: BaseQuery = (...parameters) => sendRequest(false, ...parameters);

/** logOut sets the header itself, for a token that is no longer the session's. */
export const privateBaseQuery: BaseQuery = (args, api, options) =>
  sendRequest(api.endpoint !== 'logOut', args, api, options);

/** The options that both APIs share: render the cache first, then revalidate it. */
export const CACHED_API_OPTIONS = {
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
};
