import { mapRecord } from '@domain/collections';
import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStylesHook } from '../theme/theme';
import { getTextStyle, type TextVariant, TYPE_STYLES } from '../theme/tokens';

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
  const variantStyles = useVariantStyles();
  const colorStyles = useColorStyles();
  const defaultColor = variant === 'caption' || variant === 'overline' ? 'textSecondary' : 'text';
  return (
    <Text
      // textScale already includes the system font scale.
      allowFontScaling={false}
      style={[
        variantStyles[variant],
        colorStyles[color ?? defaultColor],
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const useVariantStyles = createStylesHook(({ textScale }) =>
  mapRecord(TYPE_STYLES, variant => ({ ...getTextStyle(variant, textScale), flexShrink: 1 })),
);

const useColorStyles = createStylesHook(({ colors }) =>
  mapRecord(colors, name => ({ color: colors[name] })),
);
