import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { AppText } from '@ui/shared/components/AppText';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Touchable } from '@ui/shared/components/Touchable';
import { createStylesHook, useTheme } from '@ui/shared/theme/theme';
import { RADIUS } from '@ui/shared/theme/tokens';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabParamList } from './routes';

export type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  Fixtures: 'soccer-field',
  MyGames: 'calendar-check',
  Squad: 'account-group',
  Referee: 'whistle',
  Me: 'account-circle',
};

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: TabName;
  badgeCount: number;
  isSelected: boolean;
}

export const TabButton = memo(function TabButton({
  name,
  badgeCount,
  isSelected,
  navigation,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  const badgeLabel = t(name === 'MyGames' ? 'availability.toAnswer' : 'thread.newMessages', {
    count: badgeCount,
  });
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeLabel}` : label}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name)}
      style={isWide ? styles.sideTab : styles.bottomTab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={TAB_ICONS[name]} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="tab" color="onPrimary" align="center">
              {badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="tab" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  bottomTab: { flexGrow: 1, minWidth: 56, alignItems: 'center', gap: 2, paddingVertical: 6 },
  sideTab: { flexShrink: 1, width: 104, height: 74, alignItems: 'center', gap: 2 },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  badge: {
    position: 'absolute',
    top: -3,
    left: 37,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
