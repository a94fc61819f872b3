import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Appearance = 'system' | 'light' | 'dark';

interface PreferencesState {
  appearance: Appearance;
}

const initialState: PreferencesState = { appearance: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setAppearance(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
  },
  selectors: {
    selectAppearance: (state) => state.appearance,
  },
});

export const { setAppearance } = preferencesSlice.actions;
export const { selectAppearance } = preferencesSlice.selectors;
