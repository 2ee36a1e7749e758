import type { User } from '@apiTypes';
import { endSession } from '@data/session';
import { hasUnsyncedEvents } from '@domain/match/localMatch';
import { useAppNavigation } from '@ui/app/navigation/routes';
import { useLocalMatches } from '@ui/features/referee/hooks/useLocalMatches';
import { ListGroup } from '@ui/shared/components/Card';
import { ConfirmSheet } from '@ui/shared/components/ConfirmSheet';
import { ListRow } from '@ui/shared/components/ListRow';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionRow } from './DeletionRow';

export function AccountSection({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signOut = useDisclosure();
  return (
    <>
      <SectionHeading title={t('profile.account')} />
      <ListGroup>
        <ListRow
          icon="lock-outline"
          title={t(user.hasPassword ? 'profile.password.change' : 'profile.password.set')}
          onPress={() => navigation.navigate('SetPassword')}
        />
        <ListRow
          icon="logout"
          title={t('profile.signOut.action')}
          trailing={null}
          onPress={signOut.open}
        />
        <DeletionRow user={user} />
      </ListGroup>
      {signOut.isOpen && <SignOutSheet onClose={signOut.close} />}
    </>
  );
}

function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const unsentCount = Object.values(runtime.queues).reduce(
    (count, queue) => count + queue.getItems().length,
    0,
  );
  const hasUnsyncedMatch = useLocalMatches().some(hasUnsyncedEvents);
  const warnings = [
    hasUnsyncedMatch && t('profile.signOut.unsyncedMatch'),
    unsentCount > 0 && t('profile.signOut.unsent', { count: unsentCount }),
  ];
  return (
    <ConfirmSheet
      title={t('profile.signOut.title')}
      message={t('profile.signOut.message')}
      warning={warnings.filter(Boolean).join(' ')}
      confirmLabel={t('profile.signOut.action')}
      onConfirm={() => endSession(runtime)}
      onClose={onClose}
    />
  );
}
