import { useListThreadMembersQuery } from '@data/api/threadApi';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ScreenPropsOf } from '@ui/app/navigation/routes';
import { MemberGate } from '@ui/features/auth/components/MemberGate';
import { useBrowseFixturesAction } from '@ui/features/fixtures/hooks/useBrowseFixturesAction';
import { StackScreen } from '@ui/shared/components/Screen';
import { ScreenPlaceholder } from '@ui/shared/components/ScreenPlaceholder';
import { ListSkeleton } from '@ui/shared/components/Skeleton';
import { useUser } from '@ui/shared/hooks/useProfile';
import { StatusBanner } from '@ui/shared/query/StatusBanner';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RefusedPostCard } from '../components/RefusedPostCard';
import { ThreadActions } from '../components/ThreadActions';
import { ThreadPane } from '../components/ThreadPane';

export function ThreadScreen({ route }: ScreenPropsOf<'Thread'>): ReactNode {
  const { t } = useTranslation();
  const browseFixtures = useBrowseFixturesAction();
  const userSquad = useUser()?.squads.find(
    ({ id, isMember }) => isMember && id === route.params.squadId,
  );
  const membersQuery = useListThreadMembersQuery(userSquad?.id ?? skipToken);
  const memberCount = membersQuery.currentData?.length;
  return (
    <StackScreen
      title={userSquad?.name ?? t('thread.title')}
      subtitle={
        memberCount === undefined ? undefined : t('squad.memberCount', { count: memberCount })
      }
      accessory={userSquad && <ThreadActions squadId={userSquad.id} />}
    >
      <StatusBanner queries={[membersQuery]} />
      <RefusedPostCard />
      <MemberGate
        icon="forum"
        guestTitle={t('squad.guestTitle')}
        guestMessage={t('squad.guestMessage')}
        skeleton={<ListSkeleton />}
      >
        {userSquad ? (
          <ThreadPane key={userSquad.id} userSquad={userSquad} />
        ) : (
          <ScreenPlaceholder
            icon="lock"
            title={t('thread.noAccessTitle')}
            message={t('thread.adultsOnly')}
            action={browseFixtures}
          />
        )}
      </MemberGate>
    </StackScreen>
  );
}
