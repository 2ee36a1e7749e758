import type { Club } from '@apiTypes';
import { useRequestMembershipMutation } from '@data/api/accountApi';
import { useListClubsQuery } from '@data/api/publicApi';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ScreenPropsOf } from '@ui/app/navigation/routes';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { Crest } from '@ui/shared/components/Crest';
import { FieldError } from '@ui/shared/components/FieldError';
import { OptionList } from '@ui/shared/components/OptionPicker';
import { StackScreen } from '@ui/shared/components/Screen';
import { ScreenPlaceholder } from '@ui/shared/components/ScreenPlaceholder';
import { ListSkeleton } from '@ui/shared/components/Skeleton';
import { shortTextRule } from '@ui/shared/forms/fieldRules';
import { FormBody, SubmitButton } from '@ui/shared/forms/FormBody';
import { TextField } from '@ui/shared/forms/TextField';
import { useAction } from '@ui/shared/hooks/useAction';
import { QueryContent } from '@ui/shared/query/QueryContent';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { useFinishStep } from '../hooks/useOnboarding';

const schema = z.object({
  clubId: z.string().check(z.minLength(1, { error: () => t('auth.joinClub.clubRequired') })),
  memberNumber: shortTextRule,
});

export function JoinClubScreen({ route }: ScreenPropsOf<'JoinClub'>): ReactNode {
  const clubsQuery = useListClubsQuery();
  const finishStep = useFinishStep();
  return (
    <StackScreen
      title={t('auth.joinClub.title')}
      accessory={
        route.params && <Button label={t('common.skip')} variant="text" onPress={finishStep} />
      }
    >
      <QueryContent query={clubsQuery} skeleton={<ListSkeleton />}>
        {clubs =>
          clubs.length > 0 ? (
            <JoinClubForm clubs={clubs} onDone={finishStep} />
          ) : (
            <ScreenPlaceholder
              icon="shield-outline"
              title={t('auth.joinClub.emptyTitle')}
              message={t('auth.joinClub.emptyMessage')}
              action={{ label: t('common.continue'), onPress: finishStep }}
            />
          )
        }
      </QueryContent>
    </StackScreen>
  );
}

function JoinClubForm({ clubs, onDone }: { clubs: Club[]; onDone: () => void }): ReactNode {
  const [requestMembership] = useRequestMembershipMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { clubId: '', memberNumber: '' },
  });
  const { field, fieldState } = useController({ control, name: 'clubId' });
  // Hiding the other clubs brings the submit button into view.
  const selectedClub = clubs.find(club => club.id === field.value);
  const submission = useAction<[]>(
    handleSubmit(async request => {
      await requestMembership(request).unwrap();
      onDone();
    }),
  );
  return (
    <FormBody>
      <AppText color="textSecondary">{t('auth.joinClub.instructions')}</AppText>
      <OptionList
        title={t('auth.joinClub.club')}
        options={(selectedClub ? [selectedClub] : clubs).map(club => ({
          value: club.id,
          label: club.name,
          leading: <Crest owner={club} />,
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      {selectedClub && (
        <Button
          label={t('auth.joinClub.chooseAnother')}
          variant="text"
          onPress={() => field.onChange('')}
        />
      )}
      <FieldError message={fieldState.error?.message} />
      <TextField
        control={control}
        name="memberNumber"
        label={t('auth.joinClub.memberNumber')}
        hint={t('auth.joinClub.memberNumberHint')}
        autoCapitalize="characters"
        enterKeyHint="done"
      />
      <SubmitButton label={t('auth.joinClub.submit')} action={submission} />
    </FormBody>
  );
}
