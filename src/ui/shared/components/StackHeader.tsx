import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
  isOnHero?: boolean;
}

export function StackHeader({ title, subtitle, accessory, isOnHero }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { textScale } = useTheme();
  const color = isOnHero ? 'onHero' : 'text';
  return (
    <Row wrap gap="xs" justify="flex-end" style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        color={color}
        onPress={() => navigation.goBack()}
      />
      <Column fill style={{ minWidth: MIN_TITLE_WIDTH * textScale }}>
        <AppText variant={subtitle ? 'label' : 'heading'} role="heading" color={color}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={isOnHero ? 'onHeroSecondary' : 'textSecondary'}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {accessory}
    </Row>
  );
}

/** The accessory wraps below a title that would be narrower than this. */
const MIN_TITLE_WIDTH = 90;

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.xs, paddingRight: SPACING.md, paddingVertical: SPACING.sm },
});
