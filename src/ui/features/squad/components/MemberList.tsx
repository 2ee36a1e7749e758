import type { Squad } from '@apiTypes';
import { isAvailabilityOpen } from '@domain/availability';
import { useQueueOverlay } from '@ui/features/availability/hooks/useQueuedAvailability';
import { ListGroup } from '@ui/shared/components/Card';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import { useNow } from '@ui/shared/hooks/useNow';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberRow } from './MemberRow';

interface MemberListProps {
  squad: Squad;
  isConvenor: boolean;
}

export function MemberList({ squad, isConvenor }: MemberListProps): ReactNode {
  const nowMs = useNow();
  const { fixture } = squad;
  const isOpen = fixture !== undefined && isAvailabilityOpen(fixture, nowMs);

  return (
    <>
      <MembersHeading squad={squad} isConvenor={isConvenor} />
      <ListGroup>
        {squad.members.map(member => (
          <MemberRow
            key={member.person.id}
            storedMember={member}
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

function MembersHeading({ squad: { members, fixture }, isConvenor }: MemberListProps): ReactNode {
  const { t } = useTranslation();
  const applyQueued = useQueueOverlay();
  const pickedCount = members.filter(member => applyQueued(member, fixture?.id).selected).length;

  return (
    <SectionHeading
      title={t('squad.memberCount', { count: members.length })}
      detail={fixture && t(isConvenor ? 'squad.pickSquad' : 'squad.pickedCount', { pickedCount })}
    />
  );
}
