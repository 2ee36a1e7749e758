import type { User } from '@apiTypes';

import { accountApi } from '../api/accountApi';
import { selectIsSignedIn } from './sessionSlice';
import type { RootState } from './store';

const selectProfileEntry = accountApi.endpoints.getProfile.select();

export function selectUser(state: RootState): User | undefined {
  return selectIsSignedIn(state) ? selectProfileEntry(state).data : undefined;
}

export function selectIsOnline(state: RootState): boolean {
  return state.publicApi.config.online;
}

export function selectIsForeground(state: RootState): boolean {
  return state.publicApi.config.focused;
}
