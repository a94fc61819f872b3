import { combineReducers } from '@reduxjs/toolkit';

import { offlineCacheOptions, reduceApiState } from './api/offlineCache';
import { persistSlice } from './persistence';
import { draftsSlice } from './slices/drafts';
import { lockSlice } from './slices/lock';
import { preferencesSlice } from './slices/preferences';
import { repliesSlice } from './slices/replies';
import { uploadsPersistOptions, uploadsSlice } from './slices/uploads';

/** Account data is stored under `accountKey`, so one account never loads another's. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- RootState is inferred from it.
export function createRootReducer(accountKey: string) {
  return combineReducers({
    api: persistSlice(`${accountKey}:api`, reduceApiState, offlineCacheOptions),
    drafts: persistSlice(`${accountKey}:drafts`, draftsSlice.reducer),
    lock: lockSlice.reducer,
    preferences: persistSlice(`${accountKey}:preferences`, preferencesSlice.reducer),
    replies: persistSlice(`${accountKey}:replies`, repliesSlice.reducer),
    uploads: persistSlice(`${accountKey}:uploads`, uploadsSlice.reducer, uploadsPersistOptions),
  });
}
