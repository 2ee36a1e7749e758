import { countCodePoints, countUtf8Bytes } from '@domain/text';
import { t } from 'i18next';
import * as z from 'zod/mini';

const MAX_NAME_LENGTH = 100;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

const trimmedText = z.string().check(z.trim());

export const shortTextRule = trimmedText.check(
  z.refine(text => countCodePoints(text) <= MAX_NAME_LENGTH, {
    error: () => t('fields.tooLong', { max: MAX_NAME_LENGTH }),
  }),
);

export const nameRule = shortTextRule.check(
  z.minLength(1, { error: () => t('fields.nameRequired') }),
);

export const emailRule = trimmedText.check(
  z.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, { error: () => t('fields.emailInvalid') }),
);

export const currentPasswordRule = z
  .string()
  .check(z.minLength(1, { error: () => t('fields.passwordRequired') }));

export const newPasswordRule = z.string().check(
  z.refine(text => countCodePoints(text) >= MIN_PASSWORD_LENGTH, {
    error: () => t('fields.passwordTooShort'),
  }),
  z.refine(text => countUtf8Bytes(text) <= MAX_PASSWORD_BYTES, {
    error: () => t('fields.passwordTooLong'),
  }),
);

export const phoneRule = trimmedText.check(
  z.regex(/^(\+?([ ().-]{0,3}\d){6,15})?$/, { error: () => t('fields.phoneInvalid') }),
);

export const emailCodeRule = z.string().check(
  z.overwrite(text => text.replace(/\s/g, '')),
  z.regex(/^\d{6}$/, { error: () => t('fields.codeInvalid') }),
);
