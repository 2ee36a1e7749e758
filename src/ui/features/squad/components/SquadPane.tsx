import type { UserSquad } from '@apiTypes';
import { useGetSquadQuery } from '@data/api/availabilityApi';
import { formatTimestamp } from '@domain/time';
import { useQueuedAvailability } from '@ui/features/availability/hooks/useQueuedAvailability';
import { describeOpponent } from '@ui/features/fixtures/fixtureText';
import { AppText } from '@ui/shared/components/AppText';
import { Avatar } from '@ui/shared/components/Avatar';
import { Card, ListGroup } from '@ui/shared/components/Card';
import { ListRow } from '@ui/shared/components/ListRow';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import { ListSkeleton } from '@ui/shared/components/Skeleton';
import { Column } from '@ui/shared/components/Stack';
import { QueryContent } from '@ui/shared/query/QueryContent';
import { useRefetchOnReturn } from '@ui/shared/query/queryState';
import { StatusBanner } from '@ui/shared/query/StatusBanner';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReplyCounts, ReplyLabel } from './ReplyCounts';

export function SquadPane({ userSquad }: { userSquad: UserSquad }): ReactNode {
  const { t } = useTranslation();
  const squadQuery = useGetSquadQuery({ squadId: userSquad.id });
  const applyQueued = useQueuedAvailability();
  useRefetchOnReturn([squadQuery]);
  return (
    <Column fill>
      <StatusBanner queries={[squadQuery]} />
      <QueryContent query={squadQuery} skeleton={<ListSkeleton headerHeight={200} />}>
        {({ id, fixture, members: storedMembers }) => {
          const members = storedMembers.map(member => applyQueued(member, fixture?.id));
          return (
            <ScrollBody queries={[squadQuery]}>
              <Card>
                <AppText variant="label">
                  {fixture
                    ? `${describeOpponent(fixture, id)}, ${formatTimestamp(fixture.startsAt, 'dateAndTime')}`
                    : t('availability.emptyTitle')}
                </AppText>
                {fixture && userSquad.isConvenor && <ReplyCounts members={members} />}
              </Card>
              <SectionHeading title={t('squad.memberCount', { count: members.length })} />
              <ListGroup>
                {members.map(member => (
                  <ListRow
                    key={member.person.id}
                    leading={<Avatar name={member.person.name} />}
                    title={member.person.name}
                    subtitle={fixture && <ReplyLabel reply={member.answer ?? 'noReply'} />}
                  />
                ))}
              </ListGroup>
            </ScrollBody>
          );
        }}
      </QueryContent>
    </Column>
  );
}
