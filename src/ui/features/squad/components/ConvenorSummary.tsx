import type { Squad, SquadFixture } from '@apiTypes';
import { countReplies } from '@domain/availability';
import { getDatePart } from '@domain/time';
import { useQueueOverlay } from '@ui/features/availability/hooks/useQueuedAvailability';
import { Badge } from '@ui/shared/components/Badge';
import { Row } from '@ui/shared/components/Stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RemindButton } from './RemindButton';
import { ReplyCounts } from './ReplyCounts';

export function ConvenorSummary({
  squad,
  fixture,
}: {
  squad: Squad;
  fixture: SquadFixture;
}): ReactNode {
  const { t } = useTranslation();
  const applyQueued = useQueueOverlay();
  const members = squad.members.map(member => applyQueued(member, fixture.id));
  const counts = countReplies(members);
  const shortfall = squad.playersPerSide - counts.yes;
  return (
    <>
      <ReplyCounts counts={counts} />
      <Row justify="center">
        {shortfall > 0 ? (
          <Badge tone="warning" icon="account-alert" label={t('squad.moreNeeded', { shortfall })} />
        ) : (
          <Badge tone="positive" icon="check-circle" label={t('squad.enoughPlayers')} />
        )}
      </Row>
      <RemindButton
        key={fixture.id + getDatePart(fixture.startsAt)}
        squad={squad}
        fixture={fixture}
      />
    </>
  );
}
