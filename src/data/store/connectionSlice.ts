import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectionState {
  isOnline: boolean;
  isForeground: boolean;
  /**
   * Rises whenever the server's data may have changed, so that screens refetch. RTK Query's own
   * refetchOnFocus, refetchOnReconnect and tags delete the offline copy of an unsubscribed query.
   */
  revision: number;
}

const initialState: ConnectionState = { isOnline: true, isForeground: true, revision: 0 };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged: (state, { payload: isOnline }: PayloadAction<boolean>) => ({
      ...state,
      isOnline,
    }),
    foregroundChanged: (state, { payload: isForeground }: PayloadAction<boolean>) => ({
      ...state,
      isForeground,
    }),
    serverDataChanged: state => ({ ...state, revision: state.revision + 1 }),
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
    selectRevision: state => state.revision,
  },
});

export const { networkChanged, foregroundChanged, serverDataChanged } = connectionSlice.actions;
export const { selectIsOnline, selectIsForeground, selectRevision } = connectionSlice.selectors;
