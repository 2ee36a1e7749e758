import { useAppNavigation } from '@ui/app/navigation/routes';
import { ListGroup } from '@ui/shared/components/Card';
import { ListRow } from '@ui/shared/components/ListRow';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import { useUser } from '@ui/shared/hooks/useProfile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function SettingsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useUser();
  return (
    <>
      <SectionHeading title={t('profile.settings')} />
      <ListGroup>
        {user && (
          <ListRow
            icon="bell-outline"
            title={t('notifications.title')}
            onPress={() => navigation.navigate('Notifications')}
          />
        )}
        {user && user.squads.length > 0 && (
          <ListRow
            icon="calendar-sync"
            title={t('calendar.title')}
            onPress={() => navigation.navigate('Calendar')}
          />
        )}
        <ListRow
          icon="theme-light-dark"
          title={t('profile.appearance.title')}
          onPress={() => navigation.navigate('Appearance')}
        />
        <ListRow
          icon="shield-account-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
    </>
  );
}
