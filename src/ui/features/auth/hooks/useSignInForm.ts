import type { SignUpRequest } from '@apiTypes';
import { useLogInMutation, useSignUpMutation } from '@data/api/accountApi';
import { selectCachedEmail } from '@data/store/selectors';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  currentPasswordRule,
  emailRule,
  nameRule,
  newPasswordRule,
} from '@ui/shared/forms/fieldRules';
import { type Action, useAction } from '@ui/shared/hooks/useAction';
import { useAppSelector } from '@ui/shared/hooks/useRuntime';
import { useState } from 'react';
import { type Control, type FieldErrors, useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { useCompleteSignIn } from './useOnboarding';
import { useSendCode } from './useSendCode';

export type SignInMode = 'signIn' | 'createAccount';

const SCHEMAS = {
  signIn: z.object({ name: z.string(), email: emailRule, password: currentPasswordRule }),
  createAccount: z.object({ name: nameRule, email: emailRule, password: newPasswordRule }),
};

const FIELD_NAMES = ['name', 'email', 'password'] as const;

interface SignInForm {
  mode: SignInMode;
  changeMode: (mode: SignInMode) => void;
  control: Control<SignUpRequest>;
  focusField: (name: keyof SignUpRequest) => void;
  submission: Action<[]>;
  codeRequest: Action<[]>;
}

export function useSignInForm(): SignInForm {
  const [mode, setMode] = useState<SignInMode>('signIn');
  const [logIn] = useLogInMutation();
  const [signUp] = useSignUpMutation();
  const completeSignIn = useCompleteSignIn();
  const sendCode = useSendCode();
  const cachedEmail = useAppSelector(selectCachedEmail);
  const form = useForm<SignUpRequest>({
    resolver: zodResolver(SCHEMAS[mode]),
    defaultValues: { name: '', email: cachedEmail ?? '', password: '' },
    // The default focuses fields in the order that they mounted, and the name mounts last.
    shouldFocusError: false,
  });

  const focusFirstError = (errors: FieldErrors<SignUpRequest>): void => {
    const invalidName = FIELD_NAMES.find(name => errors[name]);
    if (invalidName) {
      form.setFocus(invalidName);
    }
  };

  const submission = useAction<[]>(
    form.handleSubmit(async ({ name, email, password }) => {
      const isSignUp = mode === 'createAccount';
      const request = isSignUp ? signUp({ name, email, password }) : logIn({ email, password });
      await completeSignIn(await request.unwrap(), { isSignUp });
    }, focusFirstError),
  );
  const codeRequest = useAction(async () => {
    submission.clearError();
    form.clearErrors();
    if (await form.trigger('email', { shouldFocus: true })) {
      await sendCode(form.getValues('email').trim());
    }
  });
  const changeMode = (nextMode: SignInMode): void => {
    setMode(nextMode);
    submission.clearError();
    form.clearErrors();
  };
  return {
    mode,
    changeMode,
    control: form.control,
    focusField: form.setFocus,
    submission,
    codeRequest,
  };
}
