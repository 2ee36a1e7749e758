import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...viewProps }: StackProps): ReactNode {
  return (
    <View
      style={[
        { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify },
        fill && layoutStyles.fill,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({ wrap, style, ...stackProps }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      gap="sm"
      align="center"
      style={[layoutStyles.row, wrap && layoutStyles.wrap, style]}
      {...stackProps}
    />
  );
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  /** Centres a single column on a tablet. */
  readable: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
