import type { SquadFixture, SquadMember } from '@apiTypes';
import { queueSelection } from '@data/sync/availabilityQueues';
import { DelayedSyncStatus } from '@ui/features/availability/components/SyncStatus';
import { useQueuedAvailability } from '@ui/features/availability/hooks/useQueuedAvailability';
import { AppText } from '@ui/shared/components/AppText';
import { Avatar } from '@ui/shared/components/Avatar';
import { Badge } from '@ui/shared/components/Badge';
import { IconButton } from '@ui/shared/components/IconButton';
import { ListRow } from '@ui/shared/components/ListRow';
import { Column, layoutStyles, Row } from '@ui/shared/components/Stack';
import { Toggle } from '@ui/shared/components/Toggle';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import { useSharing } from '@ui/shared/hooks/useSharing';
import { useTheme } from '@ui/shared/theme/theme';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReplyLabel } from './ReplyCounts';

interface MemberRowProps {
  storedMember: SquadMember;
  squadId: string;
  fixture?: SquadFixture;
  canPick: boolean;
  isOpen: boolean;
}

export const MemberRow = memo(function MemberRow({
  storedMember,
  squadId,
  fixture,
  canPick,
  isOpen,
}: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const runtime = useRuntime();
  const { openUrl } = useSharing();
  const { person, phone } = storedMember;
  const member = useQueuedAvailability(storedMember, fixture?.id);
  return (
    <ListRow
      leading={!isLargeText && <Avatar name={person.name} />}
      title={person.name}
      subtitle={
        <Row wrap style={styles.details}>
          {fixture && <ReplyLabel reply={member.answer ?? 'noReply'} />}
          {member.isConvenor && <AppText variant="caption">{t('profile.roles.convenor')}</AppText>}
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

const styles = StyleSheet.create({ details: { rowGap: 0 } });
