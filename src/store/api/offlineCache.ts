import type { UnknownAction } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform } from 'redux-persist';

import { emptyApi } from './base';

/** The endpoints whose responses survive a restart. Each also spreads `KEEP_CACHED`. */
const OFFLINE_ENDPOINT_NAMES = [
  'getProfile',
  'getDrop',
  'listDropPages',
  'listFavorites',
  'listRecentRecipients',
  'listAllBirthdays',
  'getMapCoverage',
];

export const KEEP_CACHED = { keepUnusedDataFor: Infinity };

type CacheEntries = Record<string, { endpointName: string; data?: unknown }>;

/** Keeps the last data of each offline endpoint, whatever the status of its latest request. */
function selectOfflineEntries(entries: CacheEntries): CacheEntries {
  return Object.fromEntries(
    Object.entries(entries)
      .filter(([, entry]) => entry.data && OFFLINE_ENDPOINT_NAMES.includes(entry.endpointName))
      .map(([key, entry]) => [key, { ...entry, status: QueryStatus.fulfilled, error: undefined }]),
  );
}

type ApiState = ReturnType<typeof emptyApi.reducer>;

/**
 * RTK Query evicts an invalidated entry that has no subscriber. This reducer keeps the entries of
 * offline endpoints, which are refetched when a screen next subscribes.
 */
export function reduceApiState(state: ApiState | undefined, action: UnknownAction): ApiState {
  if (state && emptyApi.internalActions.removeQueryResult.match(action)) {
    const endpointName = state.queries[action.payload.queryCacheKey]?.endpointName;
    if (endpointName && OFFLINE_ENDPOINT_NAMES.includes(endpointName)) {
      return state;
    }
  }
  return emptyApi.reducer(state, action);
}

export const offlineCacheOptions = {
  whitelist: ['queries'],
  transforms: [createTransform(selectOfflineEntries, null, { whitelist: ['queries'] })],
};
