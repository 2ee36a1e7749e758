import type { Squad, SquadFixture, SquadMember } from '@apiTypes';
import { queueSelection } from '@data/sync/availabilityQueues';
import { isAvailabilityOpen } from '@domain/availability';
import { DelayedSyncStatus } from '@ui/features/availability/components/SyncStatus';
import {
  useQueuedAvailability,
  type WithSyncState,
} from '@ui/features/availability/hooks/useQueuedAvailability';
import { AppText } from '@ui/shared/components/AppText';
import { Avatar } from '@ui/shared/components/Avatar';
import { Badge } from '@ui/shared/components/Badge';
import { ListGroup } from '@ui/shared/components/Card';
import { IconButton } from '@ui/shared/components/IconButton';
import { ListRow } from '@ui/shared/components/ListRow';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import { Column, layoutStyles, Row } from '@ui/shared/components/Stack';
import { Toggle } from '@ui/shared/components/Toggle';
import { useNow } from '@ui/shared/hooks/useNow';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import { useSharing } from '@ui/shared/hooks/useSharing';
import { useTheme } from '@ui/shared/theme/theme';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReplyLabel } from './ReplyCounts';

export function MemberList({
  squad,
  isConvenor,
}: {
  squad: Squad;
  isConvenor: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const applyQueued = useQueuedAvailability();
  const { fixture } = squad;
  const members = squad.members.map(member => applyQueued(member, fixture?.id));
  const pickedCount = members.filter(member => member.selected).length;
  const isOpen = fixture !== undefined && isAvailabilityOpen(fixture, nowMs);
  return (
    <>
      <SectionHeading
        title={t('squad.memberCount', { count: members.length })}
        detail={fixture && t(isConvenor ? 'squad.pickSquad' : 'squad.pickedCount', { pickedCount })}
      />
      <ListGroup>
        {members.map(member => (
          <MemberRow
            key={member.person.id}
            {...member}
            squadId={squad.id}
            fixture={fixture}
            canPick={isConvenor}
            isOpen={isOpen}
          />
        ))}
      </ListGroup>
    </>
  );
}

interface MemberRowProps extends WithSyncState<SquadMember> {
  squadId: string;
  fixture?: SquadFixture;
  canPick: boolean;
  isOpen: boolean;
}

const MemberRow = memo(function MemberRow({
  person,
  phone,
  squadId,
  fixture,
  canPick,
  isOpen,
  ...member
}: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const runtime = useRuntime();
  const { openUrl } = useSharing();
  return (
    <ListRow
      leading={!isLargeText && <Avatar name={person.name} />}
      title={person.name}
      subtitle={
        <Row wrap gap="xs">
          {fixture && <ReplyLabel reply={member.answer ?? 'noReply'} />}
          {member.isConvenor && (
            <AppText variant="caption">
              {fixture && '· '}
              {t('profile.roles.convenor')}
            </AppText>
          )}
          {member.isQueued && <DelayedSyncStatus />}
        </Row>
      }
      trailing={
        <Column align="center" style={!isLargeText && layoutStyles.row}>
          {phone !== undefined && (
            <IconButton
              icon="phone-outline"
              color="primary"
              label={t('squad.call', person)}
              onPress={() => openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`)}
            />
          )}
          {canPick && fixture && (
            <Toggle
              label={t('squad.pick', person)}
              isOn={member.selected}
              isDisabled={!isOpen}
              onChange={isOn =>
                queueSelection(runtime, fixture, person, { squadId, selected: isOn })
              }
            />
          )}
          {!canPick && member.selected && (
            <Badge tone="positive" icon="star" label={t('availability.picked')} />
          )}
        </Column>
      }
    />
  );
});
