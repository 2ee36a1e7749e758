import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAction } from '../hooks/useAction';
import { useTheme } from '../theme/theme';
import { type QueryState, refetchQueries } from './queryState';

/** Returns the pull-to-refresh control of a list. It spins only for a pull, not for a background refetch. */
export function useRefreshControl(queries: QueryState[]): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { run, isRunning } = useAction(() => refetchQueries(queries));
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={run}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
