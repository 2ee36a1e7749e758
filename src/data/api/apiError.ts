import type { ErrorBody } from '@apiTypes';
import type { FetchBaseQueryError } from '@reduxjs/toolkit/query/react';

export const NETWORK_ERROR_CODE = 'network_error';
export const UNAUTHENTICATED_CODE = 'unauthenticated';

/** The codes of a failed connection, a 429 and a 5xx. */
const TRANSIENT_CODES = [
  NETWORK_ERROR_CODE,
  'rate_limited',
  'internal_error',
  'mail_unavailable',
  'database_unavailable',
];

export function isErrorBody(value: unknown): value is ErrorBody {
  return (
    typeof value === 'object' &&
    value !== null &&
    !(value instanceof Error) &&
    'code' in value &&
    typeof value.code === 'string' &&
    'message' in value
  );
}

/** Reports whether the server refused a request for a reason that a retry or a sign-in cannot change. */
export function isRefusal(error: unknown): error is ErrorBody {
  return (
    isErrorBody(error) &&
    error.code !== UNAUTHENTICATED_CODE &&
    !TRANSIENT_CODES.includes(error.code)
  );
}

/** Treats any response that is not the API's JSON, such as a captive portal's, as a network error. */
export function toErrorBody({ status, data }: FetchBaseQueryError): ErrorBody {
  const isTransientStatus = typeof status !== 'number' || status === 429 || status >= 500;
  if (!isErrorBody(data) || (isTransientStatus && !TRANSIENT_CODES.includes(data.code))) {
    return { code: NETWORK_ERROR_CODE, message: `request failed with status ${status}` };
  }
  return data;
}

/** A rejection handler for a request that a later sync repeats. */
export function ignoreApiError(error: unknown): void {
  if (!isErrorBody(error)) {
    throw error;
  }
}
