import { getInitials } from '@domain/text';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { TONES } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { getTextStyle, RADIUS } from '../theme/tokens';
import { Column } from './Stack';

export const AVATAR_SIZE = 40;
const LARGE_AVATAR_SIZE = 60;

export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }): ReactNode {
  const { colors } = useTheme();
  const size = isLarge ? LARGE_AVATAR_SIZE : AVATAR_SIZE;
  const { background, foreground } = isLarge ? TONES.positive : TONES.neutral;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.pill,
        backgroundColor: colors[background],
      }}
    >
      <Text
        allowFontScaling={false}
        style={[getTextStyle(isLarge ? 'heading' : 'badge', 1), { color: colors[foreground] }]}
      >
        {getInitials(name)}
      </Text>
    </Column>
  );
}
