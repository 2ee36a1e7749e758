import { isRefusal } from '@data/api/apiError';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenPlaceholder } from '../components/ScreenPlaceholder';
import { describeError } from '../i18n/describeError';
import type { QueryState } from './queryState';

interface QueryFallbackProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
}

/** The loading or error state of a query that has no data. */
export function QueryFallback<Data>({ query, skeleton }: QueryFallbackProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.error === undefined) {
    return skeleton;
  }
  return (
    <ScreenPlaceholder
      icon={isRefusal(query.error) ? 'alert-circle-outline' : 'cloud-off-outline'}
      title={t('common.loadFailed')}
      message={describeError(query.error)}
      action={{
        label: t('common.retry'),
        isBusy: query.isFetching,
        onPress: () => void query.refetch(),
      }}
    />
  );
}

/** Renders a query's data, unless it has none or the server now refuses it. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryFallbackProps<Data> & { children: (data: Data) => ReactNode }): ReactNode {
  return query.currentData === undefined || isRefusal(query.error) ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    children(query.currentData)
  );
}
