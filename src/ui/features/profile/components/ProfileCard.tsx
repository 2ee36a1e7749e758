import type { User } from '@apiTypes';
import { useAppNavigation } from '@ui/app/navigation/routes';
import { AppText } from '@ui/shared/components/AppText';
import { Avatar } from '@ui/shared/components/Avatar';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { Column, layoutStyles } from '@ui/shared/components/Stack';
import { useTheme } from '@ui/shared/theme/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ProfileCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  const clubNames = user.membership?.status === 'approved' ? [user.membership.clubName] : [];
  const roles = user.roles
    .filter(role => role === 'convenor' || role === 'referee')
    .map(role => t(`profile.roles.${role}`));
  return (
    <Card>
      <Column
        gap="md"
        align={isLargeText ? 'flex-start' : 'center'}
        style={!isLargeText && layoutStyles.row}
      >
        <Avatar name={user.name || user.email} isLarge />
        <Column fill={!isLargeText}>
          <AppText variant="heading">{user.name || t('profile.noName')}</AppText>
          <AppText variant="caption">{[...clubNames, ...roles].join(' · ') || user.email}</AppText>
        </Column>
        <Button
          label={t('common.edit')}
          accessibilityLabel={t('profile.details.edit')}
          variant="text"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Column>
    </Card>
  );
}
