import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
  /** Multiplies `size` by the text scale, for an icon within a line of text. */
  isInline?: boolean;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({ name, color = 'text', size = 24, isInline }: IconProps): ReactNode {
  const { colors, textScale } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      color={colors[color]}
      size={isInline ? size * textScale : size}
      aria-hidden
    />
  );
}
