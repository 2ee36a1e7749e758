import { useRequestEmailCodeMutation, useVerifyEmailCodeMutation } from '@data/api/accountApi';
import { endSession } from '@data/session';
import { selectIsSignedIn } from '@data/store/sessionSlice';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ScreenPropsOf } from '@ui/app/navigation/routes';
import { AppText } from '@ui/shared/components/AppText';
import { Banner, ErrorBanner } from '@ui/shared/components/Banner';
import { Button } from '@ui/shared/components/Button';
import { FieldError } from '@ui/shared/components/FieldError';
import { StackScreen } from '@ui/shared/components/Screen';
import { emailCodeRule } from '@ui/shared/forms/fieldRules';
import { FormBody, SubmitButton } from '@ui/shared/forms/FormBody';
import { TextField } from '@ui/shared/forms/TextField';
import { useAction } from '@ui/shared/hooks/useAction';
import { useAppSelector, useRuntime } from '@ui/shared/hooks/useRuntime';
import { SPACING } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod/mini';

import { useCompleteSignIn } from '../hooks/useOnboarding';

const schema = z.object({ code: emailCodeRule });

export function EmailCodeScreen({ navigation, route }: ScreenPropsOf<'EmailCode'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const [verifyEmailCode] = useVerifyEmailCodeMutation();
  const [requestEmailCode, { isSuccess: hasResent }] = useRequestEmailCodeMutation();
  const runtime = useRuntime();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const completeSignIn = useCompleteSignIn();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '' },
  });

  const submission = useAction<[]>(
    handleSubmit(async ({ code }) =>
      completeSignIn(await verifyEmailCode({ email, code }).unwrap()),
    ),
  );
  const resend = useAction(async () => {
    submission.clearError();
    await requestEmailCode({ email }).unwrap();
    reset();
  });
  const restart = useAction(async () => {
    if (isSignedIn) {
      await endSession(runtime);
      navigation.replace('SignIn');
    } else {
      navigation.goBack();
    }
  });

  return (
    <StackScreen title={t('auth.code.title')}>
      <FormBody>
        <AppText color="textSecondary">{t('auth.code.instructions', { email })}</AppText>
        <TextField
          control={control}
          name="code"
          label={t('fields.code')}
          hint={t('auth.code.hint')}
          variant="display"
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          onSubmitEditing={submission.run}
          style={styles.code}
        />
        <SubmitButton label={t('common.continue')} action={submission} />
        {!submission.errorText && <ErrorBanner message={resend.errorText} />}
        {!submission.errorText && hasResent && (
          <Banner tone="positive" icon="email-check-outline" message={t('auth.code.resent')} />
        )}
        <Button
          label={t('auth.code.resend')}
          variant="text"
          isBusy={resend.isRunning}
          onPress={resend.run}
        />
        <Button label={t('auth.code.wrongEmail')} variant="text" onPress={restart.run} />
        <FieldError message={restart.errorText} />
      </FormBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 72, letterSpacing: SPACING.md, textAlign: 'center' },
});
