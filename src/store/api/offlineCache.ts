import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform } from 'redux-persist';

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

export const offlineCacheOptions = {
  whitelist: ['queries'],
  transforms: [createTransform(selectOfflineEntries, null, { whitelist: ['queries'] })],
};
