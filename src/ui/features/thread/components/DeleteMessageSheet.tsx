import type { Message } from '@apiTypes';
import { useRemoveMessageMutation } from '@data/api/threadApi';
import { messageReceived } from '@data/store/threadsSlice';
import { ConfirmSheet } from '@ui/shared/components/ConfirmSheet';
import { useAppDispatch } from '@ui/shared/hooks/useRuntime';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function DeleteMessageSheet({
  message,
  onClose,
}: {
  message: Message;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [removeMessage] = useRemoveMessageMutation();
  return (
    <ConfirmSheet
      title={t('thread.delete.title')}
      message={`${message.authorName}: “${message.text}”\n\n${t('thread.delete.consequence')}`}
      confirmLabel={t('thread.delete.action')}
      onConfirm={async () => dispatch(messageReceived(await removeMessage(message.id).unwrap()))}
      onClose={onClose}
    />
  );
}
