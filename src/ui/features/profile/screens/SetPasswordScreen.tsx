import { useSetPasswordMutation } from '@data/api/accountApi';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ScreenPropsOf } from '@ui/app/navigation/routes';
import { useFinishStep } from '@ui/features/auth/hooks/useOnboarding';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { StackScreen } from '@ui/shared/components/Screen';
import { ScreenPlaceholder } from '@ui/shared/components/ScreenPlaceholder';
import { newPasswordRule } from '@ui/shared/forms/fieldRules';
import { FormBody, SubmitButton } from '@ui/shared/forms/FormBody';
import { TextField } from '@ui/shared/forms/TextField';
import { useAction } from '@ui/shared/hooks/useAction';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

const schema = z.object({ password: newPasswordRule });

export function SetPasswordScreen({ route }: ScreenPropsOf<'SetPassword'>): ReactNode {
  const { t } = useTranslation();
  const finishStep = useFinishStep();
  const [setPassword, { isSuccess }] = useSetPasswordMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { password: '' },
  });
  const submission = useAction<[]>(handleSubmit(update => setPassword(update).unwrap()));
  return (
    <StackScreen
      title={t('profile.password.title')}
      accessory={
        route.params &&
        !isSuccess && <Button label={t('common.skip')} variant="text" onPress={finishStep} />
      }
    >
      {isSuccess ? (
        <ScreenPlaceholder
          icon="lock-check"
          title={t('profile.password.savedTitle')}
          message={t('profile.password.savedMessage')}
          action={{ label: t('common.continue'), variant: 'primary', onPress: finishStep }}
        />
      ) : (
        <FormBody>
          <AppText color="textSecondary">
            {t(route.params ? 'profile.password.afterReset' : 'profile.password.instructions')}
          </AppText>
          <TextField
            control={control}
            name="password"
            label={t('fields.newPassword')}
            hint={t('fields.passwordHint')}
            isPassword
            autoComplete="new-password"
            enterKeyHint="done"
            onSubmitEditing={submission.run}
          />
          <SubmitButton label={t('profile.password.submit')} action={submission} />
        </FormBody>
      )}
    </StackScreen>
  );
}
