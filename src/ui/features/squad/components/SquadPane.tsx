import type { UserSquad } from '@apiTypes';
import { useGetSquadQuery } from '@data/api/availabilityApi';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { Card } from '@ui/shared/components/Card';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { ListSkeleton, RowsSkeleton } from '@ui/shared/components/Skeleton';
import { Column } from '@ui/shared/components/Stack';
import { QueryContent, QueryFallback } from '@ui/shared/query/QueryContent';
import { QueryPoller } from '@ui/shared/query/QueryPoller';
import { StatusBanner } from '@ui/shared/query/StatusBanner';
import { useRevalidation } from '@ui/shared/query/useRevalidation';
import { SPACING } from '@ui/shared/theme/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ConvenorSummary } from './ConvenorSummary';
import { GamePicker } from './GamePicker';
import { MemberList } from './MemberList';

interface SquadPaneProps extends PropsWithChildren {
  userSquad: UserSquad;
  /** Defaults to the next game. */
  fixtureId?: string;
  onSelectFixture: (fixtureId: string) => void;
}

/** A squad's members with their answers for one game, below `children`. */
export function SquadPane({
  userSquad,
  fixtureId,
  onSelectFixture,
  children,
}: SquadPaneProps): ReactNode {
  const nextGameQuery = useGetSquadQuery({ squadId: userSquad.id });
  const laterFixture = nextGameQuery.currentData?.upcomingFixtures
    .slice(1)
    .find(({ id }) => id === fixtureId);
  const laterGameQuery = useGetSquadQuery(
    laterFixture ? { squadId: userSquad.id, fixtureId } : skipToken,
  );
  const queries = [nextGameQuery, laterGameQuery];
  useRevalidation(queries);
  const hasFailedToLoad = !nextGameQuery.currentData && nextGameQuery.error !== undefined;
  return (
    <Column fill>
      <StatusBanner queries={queries} />
      <QueryPoller queries={queries} />
      {hasFailedToLoad && (
        <Column gap="md" style={styles.gutter}>
          {children}
        </Column>
      )}
      <QueryContent query={nextGameQuery} skeleton={<ListSkeleton headerHeight={200} />}>
        {nextGameSquad => {
          const squad = laterFixture ? laterGameQuery.currentData : nextGameSquad;
          return (
            <ScrollBody queries={queries}>
              {children}
              <Card>
                <GamePicker
                  squad={nextGameSquad}
                  fixture={laterFixture ?? nextGameSquad.fixture}
                  onChange={onSelectFixture}
                />
                {userSquad.isConvenor && squad?.fixture && (
                  <ConvenorSummary squad={squad} fixture={squad.fixture} />
                )}
              </Card>
              {squad ? (
                <MemberList squad={squad} isConvenor={userSquad.isConvenor} />
              ) : (
                <QueryFallback query={laterGameQuery} skeleton={<RowsSkeleton />} />
              )}
            </ScrollBody>
          );
        }}
      </QueryContent>
    </Column>
  );
}

const styles = StyleSheet.create({ gutter: { paddingHorizontal: SPACING.lg } });
