import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** The part of an RTK Query result that screens use. */
export interface QueryState<Data = unknown> {
  currentData?: Data;
  error?: unknown;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => PromiseLike<unknown>;
}

export async function refetchQueries(queries: QueryState[]): Promise<void> {
  await Promise.all(queries.filter(query => !query.isUninitialized).map(query => query.refetch()));
}

/** Revalidates `queries` each time the user returns to the screen. */
export function useRefetchOnReturn(queries: QueryState[]): void {
  const navigation = useNavigation();
  const refetch = useEffectEvent(
    () => void refetchQueries(queries.filter(query => !query.isFetching)),
  );
  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation]);
}
