import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { type Tone, TONES } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone, icon, message, action, style }: BannerProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const { background, foreground } = TONES[tone];
  useAnnouncement(message);
  return (
    <Row role="alert" style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      {!isLargeText && <Icon name={icon} color={foreground} size={22} />}
      <AppText variant="labelSmall" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          role="button"
          aria-label={action.label}
          aria-busy={action.isBusy}
          onPress={() => action.onPress()}
        >
          {action.isBusy ? (
            <ActivityIndicator color={colors[foreground]} aria-hidden />
          ) : (
            <AppText variant="labelSmall" color={foreground} align="center" style={styles.action}>
              {action.label}
            </AppText>
          )}
        </Touchable>
      )}
    </Row>
  );
}

export function ErrorBanner({ message }: { message?: string }): ReactNode {
  return message ? <Banner tone="danger" icon="alert-circle-outline" message={message} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET.standard,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: { textDecorationLine: 'underline' },
});
