import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionCleared } from './sessionSlice';

export type ThemeMode = 'system' | 'light' | 'dark';
export type TextSize = 'standard' | 'large' | 'larger' | 'largest';

interface Preferences {
  themeMode: ThemeMode;
  textSize: TextSize;
  gradeId: string | null;
  squadId: string | null;
}

const initialState: Preferences = {
  themeMode: 'system',
  textSize: 'standard',
  gradeId: null,
  squadId: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: builder => builder.addCase(sessionCleared, state => ({ ...state, squadId: null })),
});

export const { preferencesChanged } = preferencesSlice.actions;
