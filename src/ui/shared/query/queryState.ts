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
