import { useListThreadMembersQuery } from '@data/api/threadApi';
import { useNotificationSettings } from '@ui/features/notifications/hooks/useNotificationSettings';
import { AppText } from '@ui/shared/components/AppText';
import { Avatar } from '@ui/shared/components/Avatar';
import { ListGroup } from '@ui/shared/components/Card';
import { IconButton } from '@ui/shared/components/IconButton';
import { ListRow } from '@ui/shared/components/ListRow';
import { Sheet } from '@ui/shared/components/Sheet';
import { RowsSkeleton } from '@ui/shared/components/Skeleton';
import { layoutStyles } from '@ui/shared/components/Stack';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { QueryContent } from '@ui/shared/query/QueryContent';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The members and mute buttons of a thread's header. */
export function ThreadActions({ squadId }: { squadId: string }): ReactNode {
  const { t } = useTranslation();
  const membersSheet = useDisclosure();
  const { settings, toggleMute } = useNotificationSettings();
  const isMuted = settings?.mutedSquadIds.includes(squadId);
  return (
    <View style={layoutStyles.row}>
      <IconButton
        icon="account-multiple-outline"
        label={t('thread.members')}
        onPress={membersSheet.open}
      />
      <IconButton
        icon={isMuted ? 'bell-off' : 'bell-outline'}
        label={t(isMuted ? 'thread.unmute' : 'thread.mute')}
        onPress={() => toggleMute(squadId)}
      />
      {membersSheet.isOpen && <MembersSheet squadId={squadId} onClose={membersSheet.close} />}
    </View>
  );
}

function MembersSheet({ squadId, onClose }: { squadId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const membersQuery = useListThreadMembersQuery(squadId);
  return (
    <Sheet title={t('thread.members')} onClose={onClose}>
      <AppText variant="caption">{t('thread.adultsOnly')}</AppText>
      <QueryContent query={membersQuery} skeleton={<RowsSkeleton />}>
        {members => (
          <ListGroup>
            {members.map(member => (
              <ListRow
                key={member.id}
                leading={<Avatar name={member.name} />}
                title={member.name}
                subtitle={member.isConvenor && t('profile.roles.convenor')}
              />
            ))}
          </ListGroup>
        )}
      </QueryContent>
    </Sheet>
  );
}
