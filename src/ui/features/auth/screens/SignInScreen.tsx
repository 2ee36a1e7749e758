import type { ScreenPropsOf } from '@ui/app/navigation/routes';
import { AppText } from '@ui/shared/components/AppText';
import { ErrorBanner } from '@ui/shared/components/Banner';
import { Button } from '@ui/shared/components/Button';
import { Screen } from '@ui/shared/components/Screen';
import { SegmentedControl } from '@ui/shared/components/SegmentedControl';
import { Column } from '@ui/shared/components/Stack';
import { FormBody, SubmitButton } from '@ui/shared/forms/FormBody';
import { TextField } from '@ui/shared/forms/TextField';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInHero } from '../components/SignInHero';
import { type SignInMode, useSignInForm } from '../hooks/useSignInForm';

const MODES: SignInMode[] = ['signIn', 'createAccount'];

export function SignInScreen({ route }: ScreenPropsOf<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { mode, changeMode, control, focusField, submission, codeRequest } = useSignInForm();
  const isSignUp = mode === 'createAccount';
  return (
    <Screen hasHero>
      <FormBody
        header={
          <SignInHero message={t(route.params?.hasExpired ? 'auth.expired' : 'auth.tagline')} />
        }
      >
        <SegmentedControl
          options={MODES.map(value => ({ value, label: t(`auth.${value}`) }))}
          value={mode}
          onChange={changeMode}
        />
        {isSignUp && (
          <TextField
            control={control}
            name="name"
            label={t('fields.name')}
            autoComplete="name"
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => focusField('email')}
          />
        )}
        <TextField
          control={control}
          name="email"
          label={t('fields.email')}
          autoComplete="email"
          inputMode="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => focusField('password')}
        />
        <TextField
          control={control}
          name="password"
          label={t('fields.password')}
          hint={isSignUp ? t('fields.passwordHint') : undefined}
          isPassword
          autoComplete={isSignUp ? 'new-password' : 'current-password'}
          enterKeyHint="done"
          onSubmitEditing={submission.run}
        />
        <Column gap="md">
          <SubmitButton label={t(`auth.${mode}`)} action={submission} />
          {!submission.errorText && <ErrorBanner message={codeRequest.errorText} />}
          <Button
            label={t('auth.emailMeCode')}
            variant="tonal"
            icon="email-outline"
            isBusy={codeRequest.isRunning}
            onPress={codeRequest.run}
          />
          {!isSignUp && (
            <AppText variant="caption" align="center">
              {t('auth.forgotPassword')}
            </AppText>
          )}
        </Column>
      </FormBody>
    </Screen>
  );
}
