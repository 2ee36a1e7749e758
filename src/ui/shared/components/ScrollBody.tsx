import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { QueryState } from '../query/queryState';
import { useRefreshControl } from '../query/useRefreshControl';
import { SPACING } from '../theme/tokens';
import { Column, layoutStyles } from './Stack';

/** Returns the padding of a screen's scrolling content, which clears the home indicator. */
export function useContentPadding(): ViewStyle {
  return { paddingHorizontal: SPACING.lg, paddingBottom: useSafeAreaInsets().bottom + SPACING.lg };
}

interface ScrollBodyProps extends PropsWithChildren {
  /** Refetched by pull-to-refresh. */
  queries?: QueryState[];
  /** Scrolls with the content, at full width. */
  header?: ReactNode;
}

export function ScrollBody({ queries, header, children }: ScrollBodyProps): ReactNode {
  const refreshControl = useRefreshControl(queries ?? []);
  const padding = useContentPadding();
  return (
    <ScrollView tabIndex={0} refreshControl={queries && refreshControl}>
      {header}
      <Column gap="md" style={[layoutStyles.readable, padding]}>
        {children}
      </Column>
    </ScrollView>
  );
}
