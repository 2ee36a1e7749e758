import type { Game } from '@apiTypes';
import { getAvailabilityKey, isAvailabilityOpen } from '@domain/availability';
import { compareKickOffs, isUpcoming } from '@domain/fixtures';
import { countDaysUntil, formatTimestamp } from '@domain/time';
import { useBrowseFixturesAction } from '@ui/features/fixtures/hooks/useBrowseFixturesAction';
import { ScreenPlaceholder } from '@ui/shared/components/ScreenPlaceholder';
import { SectionedList } from '@ui/shared/components/SectionedList';
import { useNow } from '@ui/shared/hooks/useNow';
import type { QueryState } from '@ui/shared/query/queryState';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GameCard } from './GameCard';
import { NextGameHero } from './NextGameHero';

interface GameListProps {
  games: Game[];
  queries: QueryState[];
}

function getGameKey(game: Game): string {
  return getAvailabilityKey(game.fixture.id, game.person.id);
}

export function GameList({ games, queries }: GameListProps): ReactNode {
  const { t } = useTranslation();
  const browseFixtures = useBrowseFixturesAction();
  const nowMs = useNow();
  // A cached list can hold games that have since been played.
  const upcomingGames = games.filter(game => isUpcoming(game.fixture, nowMs));
  const nextGame = upcomingGames.find(game => isAvailabilityOpen(game.fixture, nowMs));

  if (upcomingGames.length === 0) {
    return (
      <ScreenPlaceholder
        icon="calendar-blank"
        title={t('availability.emptyTitle')}
        message={t('availability.emptyMessage')}
        action={browseFixtures}
      />
    );
  }
  const getSectionTitle = (game: Game): string | undefined => {
    const month = formatTimestamp(game.fixture.startsAt, 'month');
    if (game === nextGame) {
      return undefined;
    }
    if (countDaysUntil(game.fixture.startsAt, nowMs) <= 0) {
      return t('fixtures.today');
    }
    const followsNextGame = nextGame && compareKickOffs(game.fixture, nextGame.fixture) >= 0;
    return followsNextGame && month === formatTimestamp(nextGame.fixture.startsAt, 'month')
      ? t('availability.alsoIn', { month })
      : month;
  };

  return (
    <SectionedList
      items={upcomingGames}
      queries={queries}
      getKey={getGameKey}
      getSectionTitle={getSectionTitle}
      renderItem={game =>
        game === nextGame ? (
          <NextGameHero storedGame={game} nowMs={nowMs} />
        ) : (
          <GameCard storedGame={game} />
        )
      }
    />
  );
}
