import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStylesHook } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

interface CardProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

export function Card({ style, children }: CardProps): ReactNode {
  const styles = useCardStyles();
  return <View style={[styles.surface, styles.padded, style]}>{children}</View>;
}

/** A card of rows with a divider between each pair. */
export function ListGroup({ style, children }: CardProps): ReactNode {
  const styles = useCardStyles();
  return (
    <View style={[styles.surface, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </View>
  );
}

export const useCardStyles = createStylesHook(({ colors }) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.md, gap: SPACING.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
