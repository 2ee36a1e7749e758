import { useAppNavigation } from '@ui/app/navigation/routes';
import { ListGroup } from '@ui/shared/components/Card';
import { ListRow } from '@ui/shared/components/ListRow';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function SettingsSection({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeading title={t('profile.settings')} />
      <ListGroup>
        {children}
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
