import { describeSquadGrade } from '@ui/features/squad/squadText';
import { AppText } from '@ui/shared/components/AppText';
import { ListGroup } from '@ui/shared/components/Card';
import { Crest } from '@ui/shared/components/Crest';
import { ListRow } from '@ui/shared/components/ListRow';
import { StackScreen } from '@ui/shared/components/Screen';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import { Toggle } from '@ui/shared/components/Toggle';
import { useUser } from '@ui/shared/hooks/useProfile';
import { StatusBanner } from '@ui/shared/query/StatusBanner';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionRow } from '../components/PermissionRow';
import { useNotificationSettings } from '../hooks/useNotificationSettings';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings, toggleMute } = useNotificationSettings();
  const memberSquads = useUser()?.squads.filter(userSquad => userSquad.isMember) ?? [];
  return (
    <StackScreen title={t('notifications.title')}>
      <StatusBanner queries={[]} />
      {settings && (
        <ScrollBody>
          <PermissionRow />
          <SectionHeading title={t('notifications.games')} />
          <ListGroup>
            <ListRow
              title={t('notifications.reminders')}
              subtitle={t('notifications.remindersHint')}
              trailing={
                <Toggle
                  label={t('notifications.reminders')}
                  isOn={settings.remindersEnabled}
                  onChange={remindersEnabled => updateSettings({ remindersEnabled })}
                />
              }
            />
          </ListGroup>
          {memberSquads.length > 0 && (
            <>
              <SectionHeading title={t('notifications.threads')} />
              <ListGroup>
                {memberSquads.map(userSquad => {
                  const isMuted = settings.mutedSquadIds.includes(userSquad.id);
                  return (
                    <ListRow
                      key={userSquad.id}
                      leading={<Crest owner={userSquad} />}
                      title={userSquad.name}
                      subtitle={`${describeSquadGrade(userSquad)} · ${t(isMuted ? 'notifications.muted' : 'notifications.unmuted')}`}
                      trailing={
                        <Toggle
                          label={userSquad.name}
                          isOn={!isMuted}
                          onChange={() => toggleMute(userSquad.id)}
                        />
                      }
                    />
                  );
                })}
              </ListGroup>
            </>
          )}
          <AppText variant="caption">{t('notifications.explanation')}</AppText>
        </ScrollBody>
      )}
    </StackScreen>
  );
}
