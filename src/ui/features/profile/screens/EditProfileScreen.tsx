import type { User } from '@apiTypes';
import { useUpdateProfileMutation } from '@data/api/accountApi';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ScreenPropsOf } from '@ui/app/navigation/routes';
import { useFinishStep } from '@ui/features/auth/hooks/useOnboarding';
import { AppText } from '@ui/shared/components/AppText';
import { StackScreen } from '@ui/shared/components/Screen';
import { DiscardGuard } from '@ui/shared/forms/DiscardGuard';
import { nameRule, phoneRule } from '@ui/shared/forms/fieldRules';
import { FormBody, SubmitButton } from '@ui/shared/forms/FormBody';
import { TextField } from '@ui/shared/forms/TextField';
import { useAction } from '@ui/shared/hooks/useAction';
import { useUser } from '@ui/shared/hooks/useProfile';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

const schema = z.object({ name: nameRule, phone: phoneRule });

export function EditProfileScreen({ route }: ScreenPropsOf<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <StackScreen title={t('profile.details.title')}>
      {user && (
        <ProfileForm
          user={user}
          submitLabel={t(route.params ? 'common.continue' : 'common.save')}
        />
      )}
    </StackScreen>
  );
}

function ProfileForm({ user, submitLabel }: { user: User; submitLabel: string }): ReactNode {
  const { t } = useTranslation();
  const finishStep = useFinishStep();
  const [updateProfile] = useUpdateProfileMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: user.name, phone: user.phone ?? '' },
  });
  const submission = useAction<[]>(
    handleSubmit(async update => {
      await updateProfile(update).unwrap();
      finishStep();
    }),
  );
  return (
    <FormBody>
      <AppText color="textSecondary">
        {t('profile.details.signedInAs', { email: user.email })}
      </AppText>
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        hint={t('profile.details.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        hint={t('fields.phoneHint')}
        autoComplete="tel"
        inputMode="tel"
      />
      <SubmitButton label={submitLabel} action={submission} />
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !submission.isRunning} />
    </FormBody>
  );
}
