import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** Stored in the TokenStore only. */
  token: string | null;
  /** The owner of the private caches and queues. It outlives an expired token. */
  userId: string | null;
  /** True from a 401 until the user is sent to Sign in. */
  hasExpired: boolean;
}

const initialState: SessionState = { token: null, userId: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<{ token: string; userId: string }>) => ({
      ...action.payload,
      hasExpired: false,
    }),
    sessionExpired: state => ({ ...state, token: null, hasExpired: true }),
    expiryHandled: state => ({ ...state, hasExpired: false }),
    /** Every private slice also resets on this action. */
    sessionCleared: () => initialState,
  },
  selectors: {
    selectSignedInUserId: state => (state.token === null ? null : state.userId),
    selectIsSignedIn: state => state.token !== null,
  },
});

export const { sessionStarted, sessionExpired, expiryHandled, sessionCleared } =
  sessionSlice.actions;
export const { selectSignedInUserId, selectIsSignedIn } = sessionSlice.selectors;

export function toPersistedSession({ userId }: SessionState): SessionState {
  return { ...initialState, userId };
}
