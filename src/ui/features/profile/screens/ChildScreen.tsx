import type { Child, ClubSquad } from '@apiTypes';
import { useDeleteChildMutation } from '@data/api/childrenApi';
import { useListClubSquadsQuery } from '@data/api/publicApi';
import { toggleItem } from '@domain/collections';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { type ScreenPropsOf, useAppNavigation } from '@ui/app/navigation/routes';
import { describeSquadGrade } from '@ui/features/squad/squadText';
import { AppText } from '@ui/shared/components/AppText';
import { ListGroup } from '@ui/shared/components/Card';
import { ConfirmSheet } from '@ui/shared/components/ConfirmSheet';
import { Crest } from '@ui/shared/components/Crest';
import { FieldError } from '@ui/shared/components/FieldError';
import { ChoiceRow, ListRow } from '@ui/shared/components/ListRow';
import { StackScreen } from '@ui/shared/components/Screen';
import { ListSkeleton } from '@ui/shared/components/Skeleton';
import { Column } from '@ui/shared/components/Stack';
import { DiscardGuard } from '@ui/shared/forms/DiscardGuard';
import { FormBody, SubmitButton } from '@ui/shared/forms/FormBody';
import { TextField } from '@ui/shared/forms/TextField';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { useUser } from '@ui/shared/hooks/useProfile';
import { QueryContent } from '@ui/shared/query/QueryContent';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useChildForm } from '../hooks/useChildForm';

export function ChildScreen({ route }: ScreenPropsOf<'Child'>): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const child = user?.children.find(({ id }) => id === route.params?.childId);
  const clubId = user?.membership?.clubId;
  const squadsQuery = useListClubSquadsQuery(clubId ?? skipToken);
  const currentSquads = user?.squads.filter(({ id }) => child?.squadIds.includes(id)) ?? [];
  // Next season's squads can exist while this season is still being played.
  const listChoices = (clubSquads: ClubSquad[]): ClubSquad[] => [
    ...currentSquads,
    ...clubSquads.filter(
      ({ id, season }) =>
        !child?.squadIds.includes(id) && season >= (clubSquads[0]?.season ?? 0) - 1,
    ),
  ];
  return (
    <StackScreen title={t(route.params ? 'profile.children.edit' : 'profile.children.add')}>
      {clubId === undefined ? (
        <ChildFields child={child} squads={currentSquads} />
      ) : (
        <QueryContent query={squadsQuery} skeleton={<ListSkeleton headerHeight={160} />}>
          {clubSquads => <ChildFields child={child} squads={listChoices(clubSquads)} />}
        </QueryContent>
      )}
    </StackScreen>
  );
}

function ChildFields({ child, squads }: { child?: Child; squads: ClubSquad[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const removal = useDisclosure();
  const [deleteChild] = useDeleteChildMutation();
  const { control, isDirty, submission } = useChildForm(child);
  const {
    field: { value: squadIds, onChange },
    fieldState,
  } = useController({ control, name: 'squadIds' });
  return (
    <FormBody>
      <AppText color="textSecondary">{t('profile.children.explanation')}</AppText>
      <TextField
        control={control}
        name="name"
        label={t('profile.children.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="birthYear"
        label={t('profile.children.birthYear')}
        hint={t('profile.children.birthYearHint')}
        inputMode="numeric"
        maxLength={4}
      />
      <Column gap="xs">
        <AppText variant="labelSmall">{t('common.tabs.Squad')}</AppText>
        {squads.length === 0 && (
          <AppText variant="caption">{t('profile.children.noSquads')}</AppText>
        )}
        <ListGroup>
          {squads.map(option => (
            <ChoiceRow
              key={option.id}
              role="checkbox"
              leading={<Crest owner={option} />}
              title={option.name}
              subtitle={describeSquadGrade(option)}
              isSelected={squadIds.includes(option.id)}
              onSelect={() => onChange(toggleItem(squadIds, option.id))}
            />
          ))}
        </ListGroup>
        <FieldError message={fieldState.error?.message} />
      </Column>
      <SubmitButton label={t('common.save')} action={submission} />
      {child && (
        <ListGroup>
          <ListRow
            icon="delete-outline"
            title={t('profile.children.remove')}
            isDestructive
            trailing={null}
            onPress={removal.open}
          />
        </ListGroup>
      )}
      {child && removal.isOpen && (
        <ConfirmSheet
          title={t('profile.children.removeTitle', child)}
          message={t('profile.children.removeMessage')}
          confirmLabel={t('profile.children.remove')}
          onConfirm={async () => {
            await deleteChild(child.id).unwrap();
            navigation.goBack();
          }}
          onClose={removal.close}
        />
      )}
      <DiscardGuard hasUnsavedChanges={isDirty && !submission.isRunning && !removal.isOpen} />
    </FormBody>
  );
}
