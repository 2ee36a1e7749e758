import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '../services/services';
import type { AppStore, RootState } from '../store/store';

interface MutationEndpoint<Argument, Result> {
  initiate(
    argument: Argument,
    options: { track: boolean },
  ): ThunkAction<{ unwrap(): Promise<Result> }, RootState, Services, UnknownAction>;
}

/** Calls an endpoint from outside React, and keeps its result out of the store. Rejects with an ErrorBody. */
export function sendMutation<Argument, Result>(
  store: AppStore,
  endpoint: MutationEndpoint<Argument, Result>,
  argument: NoInfer<Argument>,
): Promise<Result> {
  return store.dispatch(endpoint.initiate(argument, { track: false })).unwrap();
}
