import { dropsApi } from './drops';
import type { DropDetail, ListDropsApiResponse } from './generated';
import type { Cursor } from './pagination';

const MAX_PAGE_SIZE = 100;
// The drafts slice holds drafts, so their responses are not cached.
const UNCACHED = { keepUnusedDataFor: 0, forceRefetch: () => true };

export const draftsApi = dropsApi.injectEndpoints({
  endpoints: (build) => ({
    listDrafts: build.query<ListDropsApiResponse, Cursor>({
      query: (cursor) => ({
        url: '/drops',
        params: { role: 'sender', status: 'draft', limit: MAX_PAGE_SIZE, cursor },
      }),
      ...UNCACHED,
    }),
    getDraft: build.query<DropDetail, string>({
      query: (dropId) => ({ url: `/drops/${dropId}` }),
      ...UNCACHED,
    }),
  }),
});
