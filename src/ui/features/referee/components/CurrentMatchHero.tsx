import { toLoggedFixture } from '@domain/match/localMatch';
import { formatClock } from '@domain/match/matchClock';
import { computeMatchState, type LocalMatch, type MatchState } from '@domain/match/matchState';
import { useAppNavigation } from '@ui/app/navigation/routes';
import { HeroMatchup } from '@ui/features/fixtures/components/HeroMatchup';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { Hero } from '@ui/shared/components/Hero';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatchClock } from '../hooks/useMatchClock';

export function CurrentMatchHero({ match }: { match: LocalMatch }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Hero variant="card">
      <RunningHeading state={computeMatchState(match.events)} />
      <HeroMatchup fixture={toLoggedFixture(match)} />
      <Button
        label={t('referee.home.returnToMatch')}
        variant="hero"
        icon="whistle"
        onPress={() => navigation.navigate('Match', { fixtureId: match.fixture.id })}
      />
    </Hero>
  );
}

function RunningHeading({ state }: { state: MatchState }): ReactNode {
  const { t } = useTranslation();
  const { clockMs } = useMatchClock(state);
  return (
    <AppText variant="overline" color="onHeroSecondary" role="heading">
      {t('referee.home.inProgress')} · {formatClock(clockMs)}
    </AppText>
  );
}
