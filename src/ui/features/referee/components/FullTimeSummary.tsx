import { compareKickOffs } from '@domain/fixtures';
import { hasUnsyncedEvents, toLoggedFixture } from '@domain/match/localMatch';
import type { LocalMatch } from '@domain/match/matchState';
import { useAppNavigation } from '@ui/app/navigation/routes';
import { HeroMatchup } from '@ui/features/fixtures/components/HeroMatchup';
import { describeMatchup, describeTimeAndVenue } from '@ui/features/fixtures/fixtureText';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { DatedSummary } from '@ui/shared/components/DatedSummary';
import { Hero } from '@ui/shared/components/Hero';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAssignments } from '../hooks/useAssignments';

export function FullTimeSummary({ match }: { match: LocalMatch }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nextFixture = useAssignments()
    .assignments.map(assignment =>
      assignment.match ? toLoggedFixture(assignment.match) : assignment.fixture,
    )
    .find(
      fixture => fixture.status === 'scheduled' && compareKickOffs(fixture, match.fixture) >= 0,
    );
  return (
    <>
      <Hero variant="card">
        <AppText variant="overline" color="onHeroSecondary" role="heading" align="center">
          {t('fixtures.status.final')}
        </AppText>
        <HeroMatchup fixture={toLoggedFixture(match)} />
        <AppText variant="caption" color="onHeroSecondary" align="center">
          {t(hasUnsyncedEvents(match) ? 'referee.summary.unsynced' : 'referee.summary.synced')}
        </AppText>
      </Hero>
      {nextFixture ? (
        <Card>
          <DatedSummary
            timestamp={nextFixture.startsAt}
            title={describeMatchup(nextFixture)}
            subtitle={describeTimeAndVenue(nextFixture)}
          />
          <Button
            label={t('referee.summary.nextMatch')}
            icon="whistle"
            isLarge
            onPress={() => navigation.replace('Match', { fixtureId: nextFixture.id })}
          />
        </Card>
      ) : (
        <Button label={t('referee.summary.done')} isLarge onPress={() => navigation.goBack()} />
      )}
    </>
  );
}
