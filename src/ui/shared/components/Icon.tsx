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
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({ name, color = 'text', size = 24 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
