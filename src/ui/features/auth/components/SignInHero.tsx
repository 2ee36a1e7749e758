import { useAppNavigation } from '@ui/app/navigation/routes';
import { AppText } from '@ui/shared/components/AppText';
import { Hero } from '@ui/shared/components/Hero';
import { Icon } from '@ui/shared/components/Icon';
import { IconButton } from '@ui/shared/components/IconButton';
import { Column } from '@ui/shared/components/Stack';
import { createStylesHook } from '@ui/shared/theme/theme';
import { RADIUS, SPACING } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function SignInHero({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  return (
    <Hero variant="header">
      <IconButton
        icon="close"
        label={t('common.close')}
        color="onHero"
        onPress={() => navigation.goBack()}
        style={styles.close}
      />
      <Column gap="sm" style={styles.content}>
        <View style={styles.logo}>
          <Icon name="walk" color="onHero" size={50} />
          <View style={styles.ball}>
            <Icon name="soccer" color="onHeroSecondary" size={18} />
          </View>
        </View>
        <AppText variant="title" color="onHero" role="heading">
          {t('common.appName')}
        </AppText>
        <AppText color="onHeroSecondary">{message}</AppText>
      </Column>
    </Hero>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  close: { alignSelf: 'flex-start', marginTop: SPACING.sm, marginLeft: SPACING.xs },
  content: { paddingHorizontal: SPACING.lg },
  logo: {
    width: 64,
    height: 64,
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: RADIUS.card,
    backgroundColor: colors.brand,
  },
  ball: { position: 'absolute', right: 8, bottom: 9 },
}));
