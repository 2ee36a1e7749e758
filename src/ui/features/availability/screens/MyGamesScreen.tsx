import { MemberGate } from '@ui/features/auth/components/MemberGate';
import { Badge } from '@ui/shared/components/Badge';
import { TabScreen } from '@ui/shared/components/Screen';
import { AgendaSkeleton } from '@ui/shared/components/Skeleton';
import { QueryContent } from '@ui/shared/query/QueryContent';
import { StatusBanner } from '@ui/shared/query/StatusBanner';
import { useRevalidation } from '@ui/shared/query/useRevalidation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GameList } from '../components/GameList';
import { useMyGames, useToAnswerCount } from '../hooks/useMyGames';

export function MyGamesScreen(): ReactNode {
  const { t } = useTranslation();
  const gamesQuery = useMyGames();
  useRevalidation([gamesQuery]);
  return (
    <TabScreen title={t('common.tabs.MyGames')} accessory={<ToAnswerBadge />}>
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

function ToAnswerBadge(): ReactNode {
  const { t } = useTranslation();
  const count = useToAnswerCount();
  return count > 0 && <Badge tone="warning" label={t('availability.toAnswer', { count })} />;
}
