import { selectTotalUnreadCount } from '@data/store/selectors';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useToAnswerCount } from '@ui/features/availability/hooks/useMyGames';
import { useAppSelector } from '@ui/shared/hooks/useRuntime';
import { createStylesHook, useTheme } from '@ui/shared/theme/theme';
import { SPACING } from '@ui/shared/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TabButton, type TabName } from './TabButton';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { isWide } = useTheme();
  const styles = useStyles();
  const toAnswerCount = useToAnswerCount();
  const unreadCount = useAppSelector(selectTotalUnreadCount);
  const badgeCounts: Partial<Record<TabName, number>> = {
    MyGames: toAnswerCount,
    Squad: unreadCount,
  };
  const tabNames = state.routes.map(route => route.name as TabName);
  const safeArea = isWide
    ? { paddingTop: insets.top + SPACING.md, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View role="tablist" style={[isWide ? styles.sideBar : styles.bottomBar, safeArea]}>
      {tabNames.map((name, index) => (
        <TabButton
          key={name}
          name={name}
          badgeCount={badgeCounts[name] ?? 0}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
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
}));
