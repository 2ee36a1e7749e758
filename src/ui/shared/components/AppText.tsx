import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { getTextStyle, type TextVariant } from '../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color,
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, textScale } = useTheme();
  const defaultColor = variant === 'caption' || variant === 'overline' ? 'textSecondary' : 'text';
  return (
    <Text
      // textScale already includes the system font scale.
      allowFontScaling={false}
      style={[
        getTextStyle(variant, textScale),
        { color: colors[color ?? defaultColor], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
