import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { sessionCleared } from './sessionSlice';

/** An action that failed asynchronously. It shows as a banner until dismissed. */
export interface Notice {
  kind: 'answer' | 'selection' | 'settings' | 'sharing';
  errorCode: string;
  /** The kick-off of the fixture that the action was for. */
  fixtureStartsAt?: string;
}

const initialState: { items: Notice[] } = { items: [] };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeAdded: (state, action: PayloadAction<Notice>) => {
      if (!state.items.some(notice => shallowEqual(notice, action.payload))) {
        state.items.push(action.payload);
      }
    },
    noticeDismissed: state => {
      state.items.shift();
    },
  },
  extraReducers: builder => builder.addCase(sessionCleared, () => initialState),
});

export const { noticeAdded, noticeDismissed } = noticesSlice.actions;
