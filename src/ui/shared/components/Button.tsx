import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorPair } from '../theme/colors';
import { createStylesHook, useTheme } from '../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  outline: { background: 'surface', foreground: 'text' },
  text: { background: 'transparent', foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  inverse: { background: 'text', foreground: 'background' },
  card: { background: 'yellowCard', foreground: 'cardOutline' },
  hero: { background: 'heroYes', foreground: 'heroEnd' },
} satisfies Record<string, ColorPair>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonAction {
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isLarge?: boolean;
  /** Limits the text scale, for a button in a footer that does not scroll. */
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isLarge,
  isCompact,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground } = VARIANTS[variant];
  const labelVariant = isCompact ? 'compactLabel' : 'label';
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        variant === 'outline' && styles.outline,
        variant === 'text' && styles.text,
        isLarge && styles.large,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={foreground} size={22} />}
      <AppText variant={isLarge ? 'largeLabel' : labelVariant} color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.comfortable,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  outline: { borderWidth: 1, borderColor: colors.outline },
  text: { minHeight: TOUCH_TARGET.standard, paddingHorizontal: SPACING.xs },
  large: { minHeight: TOUCH_TARGET.large, paddingHorizontal: SPACING.sm },
}));
