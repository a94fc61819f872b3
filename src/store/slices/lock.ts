import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LockSettings } from '@/lock/lockStorage';

interface LockState {
  status: 'loading' | 'locked' | 'unlocked';
  /** Null without a PIN. */
  settings: LockSettings | null;
}

const initialState: LockState = { status: 'loading', settings: null };

/** Not persisted: the thunks in lock/ synchronize it with secure storage. */
export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    setLockSettings(state, action: PayloadAction<LockSettings | null>) {
      state.settings = action.payload;
    },
    lockAppIfEnabled(state) {
      state.status = state.settings ? 'locked' : 'unlocked';
    },
    unlockApp(state) {
      state.status = 'unlocked';
    },
  },
  selectors: {
    selectIsLocked: (state) => state.status !== 'unlocked',
    selectIsLockLoaded: (state) => state.status !== 'loading',
    selectLockSettings: (state) => state.settings,
  },
});

export const { lockAppIfEnabled, setLockSettings, unlockApp } = lockSlice.actions;
export const { selectIsLocked, selectIsLockLoaded, selectLockSettings } = lockSlice.selectors;
