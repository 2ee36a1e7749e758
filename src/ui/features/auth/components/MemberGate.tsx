import type { User } from '@apiTypes';
import { selectIsSignedIn } from '@data/store/sessionSlice';
import { useAppNavigation } from '@ui/app/navigation/routes';
import { useBrowseFixturesAction } from '@ui/features/fixtures/hooks/useBrowseFixturesAction';
import { ErrorBanner } from '@ui/shared/components/Banner';
import type { IconName } from '@ui/shared/components/Icon';
import { ScreenPlaceholder } from '@ui/shared/components/ScreenPlaceholder';
import { useProfileQuery } from '@ui/shared/hooks/useProfile';
import { useAppSelector } from '@ui/shared/hooks/useRuntime';
import { QueryContent } from '@ui/shared/query/QueryContent';
import { useRevalidation } from '@ui/shared/query/useRevalidation';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenJoinClub } from '../hooks/useOnboarding';
import { useConfirmEmail } from '../hooks/useSendCode';

interface MemberGateProps extends PropsWithChildren {
  icon: IconName;
  guestTitle: string;
  guestMessage: string;
  skeleton: ReactNode;
}

/** Renders `children` for an approved member with a squad, and the next step for anyone else. */
export function MemberGate({
  icon,
  guestTitle,
  guestMessage,
  skeleton,
  children,
}: MemberGateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const profileQuery = useProfileQuery();
  useRevalidation([profileQuery]);

  if (!isSignedIn) {
    return (
      <ScreenPlaceholder
        icon={icon}
        title={guestTitle}
        message={guestMessage}
        action={{
          label: t('auth.signIn'),
          variant: 'primary',
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    );
  }
  return (
    <QueryContent query={profileQuery} skeleton={skeleton}>
      {user => (user.squads.length > 0 ? children : <MembershipPlaceholder user={user} />)}
    </QueryContent>
  );
}

function MembershipPlaceholder({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const openJoinClub = useOpenJoinClub(user);
  const browseFixtures = useBrowseFixturesAction();
  const confirmation = useConfirmEmail(user);
  const joinClub = {
    label: t('auth.joinClub.title'),
    variant: 'primary',
    onPress: openJoinClub,
  } as const;
  const club = user.membership?.clubName;

  switch (user.membership?.status) {
    case undefined:
      return (
        <ScreenPlaceholder
          icon="shield-plus"
          title={t('auth.gate.noClubTitle')}
          message={t('auth.gate.noClubMessage')}
          action={joinClub}
        />
      );
    case 'rejected':
      return (
        <ScreenPlaceholder
          icon="account-cancel"
          title={t('auth.gate.rejectedTitle')}
          message={t('auth.gate.rejectedMessage', { club })}
          action={{ ...joinClub, label: t('auth.gate.applyAgain') }}
        />
      );
    case 'approved':
      return (
        <ScreenPlaceholder
          icon="account-check"
          title={t('auth.gate.noSquadTitle')}
          message={t('auth.gate.noSquadMessage', { club })}
          action={browseFixtures}
        />
      );
    case 'pending':
      return (
        <ScreenPlaceholder
          icon="account-clock"
          title={t('auth.gate.pendingTitle')}
          message={t(
            user.emailVerified ? 'auth.gate.pendingMessage' : 'auth.gate.unverifiedMessage',
            { club },
          )}
          action={
            user.emailVerified
              ? browseFixtures
              : {
                  label: t('auth.confirmEmail'),
                  variant: 'primary',
                  isBusy: confirmation.isRunning,
                  onPress: confirmation.run,
                }
          }
        >
          <ErrorBanner message={confirmation.errorText} />
        </ScreenPlaceholder>
      );
  }
}
