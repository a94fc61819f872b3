import { type UnknownAction, weakMapMemoize } from '@reduxjs/toolkit';
import { type InfiniteData, QueryStatus } from '@reduxjs/toolkit/query/react';
import { createTransform } from 'redux-persist';

import { emptyApi } from './base';

/**
 * The endpoints whose responses survive a restart. Each also spreads `KEEP_CACHED`. The limits
 * leave most of Android's 6 MB of AsyncStorage to drafts.
 */
const MAX_BYTES_BY_OFFLINE_ENDPOINT = {
  getProfile: 10_000,
  getDrop: 800_000,
  listDropPages: 400_000,
  listFavorites: 350_000,
  listRecentRecipients: 40_000,
  listAllBirthdays: 250_000,
  getMapCoverage: 50_000,
};
const MAX_STORED_PAGE_COUNT = 3;

export const KEEP_CACHED = { keepUnusedDataFor: Infinity };

interface CacheEntry {
  endpointName: string;
  fulfilledTimeStamp?: number;
  data?: object;
}

type CacheEntries = Record<string, CacheEntry>;

function limitPages(data: object | undefined): object | undefined {
  if (!data || !('pageParams' in data)) {
    return data;
  }
  const { pages, pageParams } = data as InfiniteData<unknown, string>;
  return {
    pages: pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

/** Keeps the last data of `entry`, whatever the status of its latest request. */
const prepareEntry = weakMapMemoize((entry: CacheEntry, key: string) => {
  const storedEntry = {
    ...entry,
    data: limitPages(entry.data),
    status: QueryStatus.fulfilled,
    error: undefined,
  };
  // redux-persist serializes twice.
  const json = JSON.stringify(JSON.stringify({ [key]: storedEntry }));
  return { storedEntry, byteCount: new TextEncoder().encode(json).length };
});

/** Returns the most recently fetched entries that fit the limit of their endpoint. */
function selectOfflineEntries(entries: CacheEntries): CacheEntries {
  const newestEntries = Object.entries(entries)
    .filter(([, entry]) => entry.data)
    .sort(
      ([, first], [, second]) => (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0),
    );
  const offlineEntries: CacheEntries = {};

  for (const [name, maxBytes] of Object.entries(MAX_BYTES_BY_OFFLINE_ENDPOINT)) {
    let remainingBytes = maxBytes;
    for (const [key, entry] of newestEntries.filter(
      ([, { endpointName }]) => endpointName === name,
    )) {
      const { storedEntry, byteCount } = prepareEntry(entry, key);
      if (byteCount <= remainingBytes) {
        offlineEntries[key] = storedEntry;
        remainingBytes -= byteCount;
      }
    }
  }
  return offlineEntries;
}

type ApiState = ReturnType<typeof emptyApi.reducer>;

/**
 * RTK Query evicts an invalidated entry that has no subscriber. This reducer keeps the entries of
 * offline endpoints, which are refetched when a screen next subscribes.
 */
export function reduceApiState(state: ApiState | undefined, action: UnknownAction): ApiState {
  if (state && emptyApi.internalActions.removeQueryResult.match(action)) {
    const endpointName = state.queries[action.payload.queryCacheKey]?.endpointName;
    if (endpointName && endpointName in MAX_BYTES_BY_OFFLINE_ENDPOINT) {
      return state;
    }
  }
  return emptyApi.reducer(state, action);
}

export const offlineCacheOptions = {
  whitelist: ['queries'],
  transforms: [createTransform(selectOfflineEntries, null, { whitelist: ['queries'] })],
};
