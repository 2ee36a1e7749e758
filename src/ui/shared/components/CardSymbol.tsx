import type { CardColour } from '@apiTypes';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/theme';
import { Column } from './Stack';

const WIDTH_RATIO = 0.72;

export function CardSymbol({
  colour,
  size = 24,
}: {
  colour: CardColour;
  size?: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Column align="center" style={{ width: size }}>
      <View
        style={{
          width: size * WIDTH_RATIO,
          height: size,
          borderWidth: 1,
          borderRadius: 3,
          borderColor: colors.cardOutline,
          backgroundColor: colors[`${colour}Card`],
        }}
      />
    </Column>
  );
}
