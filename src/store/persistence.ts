import type { Reducer } from '@reduxjs/toolkit';
import { type PersistConfig, persistReducer } from 'redux-persist';

import { chunkedStorage } from './chunkedStorage';

/**
 * Stores the state of `reducer` under `key`. When a released state's shape changes, pass the next
 * `version` and a `migrate` function in `options`.
 */
export function persistSlice<State>(
  key: string,
  reducer: Reducer<State>,
  options?: Partial<PersistConfig<State>>,
): Reducer<State> {
  // With a timeout, a slow read would be replaced by the initial state and then overwritten.
  const config = { key, storage: chunkedStorage, version: 1, timeout: 0, ...options };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}
