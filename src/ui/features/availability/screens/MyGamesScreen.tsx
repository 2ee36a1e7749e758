import { MemberGate } from '@ui/features/auth/components/MemberGate';
import { TabScreen } from '@ui/shared/components/Screen';
import { AgendaSkeleton } from '@ui/shared/components/Skeleton';
import { QueryContent } from '@ui/shared/query/QueryContent';
import { useRefetchOnReturn } from '@ui/shared/query/queryState';
import { StatusBanner } from '@ui/shared/query/StatusBanner';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GameList } from '../components/GameList';
import { useMyGames } from '../hooks/useMyGames';

export function MyGamesScreen(): ReactNode {
  const { t } = useTranslation();
  const gamesQuery = useMyGames();
  useRefetchOnReturn([gamesQuery]);
  return (
    <TabScreen title={t('common.tabs.MyGames')}>
      <StatusBanner queries={[gamesQuery]} />
      <MemberGate
        icon="calendar-check"
        guestTitle={t('availability.guestTitle')}
        guestMessage={t('availability.guestMessage')}
        skeleton={<AgendaSkeleton />}
      >
        <QueryContent query={gamesQuery} skeleton={<AgendaSkeleton />}>
          {games => <GameList games={games} queries={[gamesQuery]} />}
        </QueryContent>
      </MemberGate>
    </TabScreen>
  );
}
