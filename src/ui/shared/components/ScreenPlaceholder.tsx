import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonAction, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface ScreenPlaceholderProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonAction & { variant?: ButtonVariant };
}

/** A full-screen empty, error, guest or pending state. */
export function ScreenPlaceholder({
  icon,
  title,
  message,
  action,
  children,
}: ScreenPlaceholderProps): ReactNode {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <PitchIllustration icon={icon} />
      <Column gap="md" align="center" style={styles.text}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
        {action && <Button variant="tonal" style={styles.action} {...action} />}
        {children}
      </Column>
    </ScrollView>
  );
}

function PitchIllustration({ icon }: { icon: IconName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={220} height={140}>
        <Rect width={220} height={140} rx={RADIUS.card} fill={colors.primaryContainer} />
        <G fill="none" stroke={colors.primary} strokeOpacity={0.35} strokeWidth={2}>
          <Rect x={12} y={12} width={196} height={116} rx={8} />
          <Path d="M110 12v116M12 42a28 28 0 0 1 0 56M208 42a28 28 0 0 0 0 56" />
        </G>
        <Circle cx={110} cy={70} r={36} fill={colors.primary} />
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon name={icon} color="onPrimary" size={40} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
    paddingBottom: 2 * SPACING.xl,
  },
  text: { width: '100%', maxWidth: 420 },
  action: { minWidth: 184, maxWidth: '100%', marginTop: SPACING.xs },
});
