import { useAppNavigation } from '@ui/app/navigation/routes';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { Hero } from '@ui/shared/components/Hero';
import { Column } from '@ui/shared/components/Stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function GuestCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Hero variant="card">
      <AppText variant="heading" color="onHero" role="heading">
        {t('profile.guestTitle')}
      </AppText>
      <Column gap="lg">
        <AppText color="onHeroSecondary">{t('auth.tagline')}</AppText>
        <Button
          label={t('auth.signIn')}
          variant="hero"
          onPress={() => navigation.navigate('SignIn')}
        />
      </Column>
    </Hero>
  );
}
