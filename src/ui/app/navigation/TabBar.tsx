import { selectTotalUnreadCount } from '@data/store/selectors';
import { countGamesToAnswer } from '@domain/availability';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useMyGames } from '@ui/features/availability/hooks/useMyGames';
import { AppText } from '@ui/shared/components/AppText';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Touchable } from '@ui/shared/components/Touchable';
import { useNow } from '@ui/shared/hooks/useNow';
import { useAppSelector } from '@ui/shared/hooks/useRuntime';
import { createStylesHook, useTheme } from '@ui/shared/theme/theme';
import { RADIUS, SPACING } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabParamList } from './routes';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  Fixtures: 'soccer-field',
  MyGames: 'calendar-check',
  Squad: 'account-group',
  Referee: 'whistle',
  Me: 'account-circle',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const styles = useStyles();
  const toAnswerCount = countGamesToAnswer(useMyGames().currentData ?? [], useNow());
  const unreadCount = useAppSelector(selectTotalUnreadCount);
  const badges: Partial<Record<TabName, { count: number; label: string }>> = {
    MyGames: { count: toAnswerCount, label: t('availability.toAnswer', { count: toAnswerCount }) },
    Squad: { count: unreadCount, label: t('thread.newMessages', { count: unreadCount }) },
  };
  const safeArea = isWide
    ? { paddingTop: insets.top + SPACING.md, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View role="tablist" style={[isWide ? styles.sideBar : styles.bottomBar, safeArea]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const label = t(`common.tabs.${name}`);
        const badge = badges[name]?.count ? badges[name] : undefined;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={badge ? `${label}, ${badge.label}` : label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={isWide ? styles.sideTab : styles.bottomTab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={TAB_ICONS[name]} color={color} />
              {badge && (
                <View style={styles.badge}>
                  <AppText variant="tab" color="onPrimary" align="center">
                    {badge.count}
                  </AppText>
                </View>
              )}
            </View>
            <AppText variant="tab" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bottomBar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  sideBar: { backgroundColor: colors.surface, borderRightWidth: 1, borderColor: colors.border },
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
