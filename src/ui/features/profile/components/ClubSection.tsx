import type { User } from '@apiTypes';
import { useWithdrawMembershipMutation } from '@data/api/accountApi';
import { useOpenJoinClub } from '@ui/features/auth/hooks/useOnboarding';
import { useConfirmEmail } from '@ui/features/auth/hooks/useSendCode';
import { ListGroup } from '@ui/shared/components/Card';
import { ConfirmSheet } from '@ui/shared/components/ConfirmSheet';
import { FieldError } from '@ui/shared/components/FieldError';
import { ListRow } from '@ui/shared/components/ListRow';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The steps that remain before approval. An approved member's club is on the ProfileCard. */
export function ClubSection({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const openJoinClub = useOpenJoinClub(user);
  const confirmation = useConfirmEmail(user);
  const withdrawal = useDisclosure();
  const [withdrawMembership] = useWithdrawMembershipMutation();
  const { membership } = user;
  if (membership?.status === 'approved') {
    return null;
  }
  const isPending = membership?.status === 'pending';
  return (
    <>
      <SectionHeading title={t('auth.joinClub.club')} />
      <ListGroup>
        {membership && (
          <ListRow
            icon={isPending ? 'account-clock-outline' : 'account-cancel-outline'}
            title={membership.clubName}
            subtitle={t(isPending ? 'auth.gate.pendingTitle' : 'auth.gate.rejectedTitle')}
          />
        )}
        {!user.emailVerified && (
          <ListRow
            icon="email-check-outline"
            title={t('auth.confirmEmail')}
            subtitle={confirmation.isRunning ? t('auth.code.sending') : user.email}
            onPress={confirmation.run}
          />
        )}
        {isPending ? (
          <ListRow icon="undo" title={t('profile.withdraw.action')} onPress={withdrawal.open} />
        ) : (
          <ListRow
            icon="shield-plus-outline"
            title={t(membership ? 'auth.gate.applyAgain' : 'auth.joinClub.title')}
            onPress={openJoinClub}
          />
        )}
      </ListGroup>
      <FieldError message={confirmation.errorText} />
      {withdrawal.isOpen && (
        <ConfirmSheet
          title={t('profile.withdraw.title')}
          message={t('profile.withdraw.message')}
          confirmLabel={t('profile.withdraw.action')}
          onConfirm={() => withdrawMembership().unwrap()}
          onClose={withdrawal.close}
        />
      )}
    </>
  );
}
