import type { User } from '@apiTypes';
import { ListGroup } from '@ui/shared/components/Card';
import { ListRow } from '@ui/shared/components/ListRow';
import { SubmitButton } from '@ui/shared/forms/FormBody';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmEmail } from '../hooks/useSendCode';

export function ApprovalNotice({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const confirmation = useConfirmEmail(user);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="account-clock"
          title={t('auth.gate.pendingTitle')}
          subtitle={t(
            user.emailVerified ? 'availability.pendingHint' : 'availability.unverifiedHint',
          )}
        />
      </ListGroup>
      {!user.emailVerified && <SubmitButton label={t('auth.confirmEmail')} action={confirmation} />}
    </>
  );
}
