import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Column, layoutStyles, Row } from './Stack';
import { StackHeader } from './StackHeader';

interface ScreenProps extends PropsWithChildren {
  /** The screen starts with a Hero, which extends under the status bar. */
  hasHero?: boolean;
  /** The side tab bar covers the left inset. */
  hasSideBar?: boolean;
}

/** The root of every screen: background, safe area and status bar. */
export function Screen({ hasHero, hasSideBar, children }: ScreenProps): ReactNode {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Column fill style={{ backgroundColor: colors.background }}>
      <FocusedStatusBar isOnDarkBackground={isDark || hasHero} />
      <View
        style={{
          height: insets.top,
          backgroundColor: hasHero ? colors.heroStart : colors.background,
        }}
      />
      <Column
        fill
        style={{ paddingLeft: hasSideBar ? 0 : insets.left, paddingRight: insets.right }}
      >
        {children}
      </Column>
    </Column>
  );
}

function FocusedStatusBar({ isOnDarkBackground }: { isOnDarkBackground?: boolean }): ReactNode {
  return (
    useIsFocused() && <StatusBar barStyle={isOnDarkBackground ? 'light-content' : 'dark-content'} />
  );
}

interface TitledScreenProps extends PropsWithChildren {
  title: string;
  /** A control or badge at the end of the header. */
  accessory?: ReactNode;
  /** Uses a tablet's whole width, for two panes. */
  isFullWidth?: boolean;
}

export function TabScreen({
  title,
  accessory,
  isFullWidth,
  children,
}: TitledScreenProps): ReactNode {
  const { isWide } = useTheme();
  return (
    <Screen hasSideBar={isWide}>
      <Column fill style={!isFullWidth && layoutStyles.readable}>
        <Row wrap justify="space-between" style={styles.tabHeader}>
          <AppText variant="title" role="heading" style={styles.tabTitle}>
            {title}
          </AppText>
          {accessory}
        </Row>
        {children}
      </Column>
    </Screen>
  );
}

export function StackScreen({
  isFullWidth,
  children,
  ...headerProps
}: TitledScreenProps & { subtitle?: string }): ReactNode {
  return (
    <Screen>
      <Column fill style={!isFullWidth && layoutStyles.readable}>
        <StackHeader {...headerProps} />
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabHeader: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  tabTitle: { paddingVertical: 5 },
});
