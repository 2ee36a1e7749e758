import { selectIsSignedIn } from '@data/store/sessionSlice';
import { TabScreen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { ListSkeleton } from '@ui/shared/components/Skeleton';
import { useProfileQuery } from '@ui/shared/hooks/useProfile';
import { useAppSelector } from '@ui/shared/hooks/useRuntime';
import { QueryContent } from '@ui/shared/query/QueryContent';
import { StatusBanner } from '@ui/shared/query/StatusBanner';
import { useRevalidation } from '@ui/shared/query/useRevalidation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '../components/AccountSection';
import { ChildrenSection } from '../components/ChildrenSection';
import { ClubSection } from '../components/ClubSection';
import { GuestCard } from '../components/GuestCard';
import { ProfileCard } from '../components/ProfileCard';
import { SettingsSection } from '../components/SettingsSection';

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const profileQuery = useProfileQuery();
  useRevalidation([profileQuery]);
  return (
    <TabScreen title={t('common.tabs.Me')}>
      <StatusBanner queries={[profileQuery]} />
      {isSignedIn ? (
        <QueryContent query={profileQuery} skeleton={<ListSkeleton headerHeight={88} />}>
          {user => (
            <ScrollBody queries={[profileQuery]}>
              <ProfileCard user={user} />
              <ClubSection user={user} />
              <ChildrenSection user={user} />
              <SettingsSection />
              <AccountSection user={user} />
            </ScrollBody>
          )}
        </QueryContent>
      ) : (
        <ScrollBody>
          <GuestCard />
          <SettingsSection />
        </ScrollBody>
      )}
    </TabScreen>
  );
}
