import { isErrorBody } from '@data/api/apiError';
import { t } from 'i18next';

import { errors } from './en/errors';

function isKnownCode(code: string): code is keyof typeof errors {
  return code in errors;
}

export function describeErrorCode(code: string): string {
  return t(`errors.${isKnownCode(code) ? code : 'unknown'}`);
}

/** Describes an API error by its code. Any other failure of an action comes from local storage. */
export function describeError(error: unknown): string {
  return describeErrorCode(isErrorBody(error) ? error.code : 'storage_failed');
}
