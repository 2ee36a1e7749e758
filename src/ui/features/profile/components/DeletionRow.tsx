import type { User } from '@apiTypes';
import { useCancelDeletionMutation, useRequestDeletionMutation } from '@data/api/accountApi';
import { formatTimestamp } from '@domain/time';
import { ConfirmSheet } from '@ui/shared/components/ConfirmSheet';
import { ListRow } from '@ui/shared/components/ListRow';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function DeletionRow({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [requestDeletion] = useRequestDeletionMutation();
  const [cancelDeletion] = useCancelDeletionMutation();
  const requestedAt = user.deletionRequestedAt;
  const stage = requestedAt === undefined ? 'request' : 'pending';
  return (
    <>
      <ListRow
        icon={requestedAt ? 'delete-clock-outline' : 'delete-outline'}
        title={t(`profile.deletion.${stage}.action`)}
        subtitle={
          requestedAt &&
          t('profile.deletion.deadline', { date: formatTimestamp(requestedAt, 'dayAndMonth') })
        }
        isDestructive
        trailing={null}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          title={t(`profile.deletion.${stage}.title`)}
          message={t(`profile.deletion.${stage}.message`)}
          confirmLabel={t(`profile.deletion.${stage}.confirm`)}
          cancelLabel={t('common.back')}
          variant={requestedAt ? 'primary' : 'danger'}
          onConfirm={() => (requestedAt ? cancelDeletion() : requestDeletion()).unwrap()}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
