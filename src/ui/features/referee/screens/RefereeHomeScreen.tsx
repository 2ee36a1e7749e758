import { hasUnsyncedEvents, isInProgress, toLoggedFixture } from '@domain/match/localMatch';
import { formatTimestamp } from '@domain/time';
import { useBrowseFixturesAction } from '@ui/features/fixtures/hooks/useBrowseFixturesAction';
import { TabScreen } from '@ui/shared/components/Screen';
import { ScreenPlaceholder } from '@ui/shared/components/ScreenPlaceholder';
import { SectionedList } from '@ui/shared/components/SectionedList';
import { AgendaSkeleton } from '@ui/shared/components/Skeleton';
import { QueryContent } from '@ui/shared/query/QueryContent';
import { StatusBanner } from '@ui/shared/query/StatusBanner';
import { useRevalidation } from '@ui/shared/query/useRevalidation';
import { t } from 'i18next';
import type { ReactNode } from 'react';

import { AssignmentCard } from '../components/AssignmentCard';
import { CurrentMatchHero } from '../components/CurrentMatchHero';
import { type Assignment, useAssignments } from '../hooks/useAssignments';

function isFinished({ fixture, match }: Assignment): boolean {
  return (match ? toLoggedFixture(match) : fixture).status === 'final';
}

function hasUnsyncedMatch({ match }: Assignment): boolean {
  return match !== undefined && hasUnsyncedEvents(match);
}

function getSectionTitle(assignment: Assignment): string {
  if (hasUnsyncedMatch(assignment)) {
    return t('referee.home.unsynced');
  }
  return isFinished(assignment)
    ? t('referee.home.finished')
    : t('referee.home.comingUp', { month: formatTimestamp(assignment.fixture.startsAt, 'month') });
}

function getSectionIndex(assignment: Assignment): number {
  return hasUnsyncedMatch(assignment) ? 0 : 1 + Number(isFinished(assignment));
}

export function RefereeHomeScreen(): ReactNode {
  const { query, assignments } = useAssignments();
  const browseFixtures = useBrowseFixturesAction();
  useRevalidation([query]);
  const currentMatches = assignments.flatMap(({ match }) =>
    match && isInProgress(match) ? match : [],
  );
  // A match that was never ended must not hide the one being played.
  currentMatches.reverse();
  return (
    <TabScreen title={t('common.tabs.Referee')}>
      <StatusBanner queries={[query]} />
      {assignments.length > 0 ? (
        <SectionedList
          items={assignments
            .filter(({ match }) => !match || !isInProgress(match))
            .sort((a, b) => getSectionIndex(a) - getSectionIndex(b))}
          queries={[query]}
          header={
            currentMatches.length > 0 &&
            currentMatches.map(match => <CurrentMatchHero key={match.fixture.id} match={match} />)
          }
          getKey={({ fixture }) => fixture.id}
          getSectionTitle={getSectionTitle}
          renderItem={assignment => <AssignmentCard key={assignment.fixture.id} {...assignment} />}
        />
      ) : (
        <QueryContent query={query} skeleton={<AgendaSkeleton />}>
          {() => (
            <ScreenPlaceholder
              icon="whistle"
              title={t('referee.home.emptyTitle')}
              message={t('referee.home.emptyMessage')}
              action={browseFixtures}
            />
          )}
        </QueryContent>
      )}
    </TabScreen>
  );
}
