import { dropsApi } from './drops';
import type { DropDetail, DropSummary } from './generated';
import { fetchAllPages } from './pagination';

const MAX_PAGE_SIZE = 100;
// The drafts slice holds drafts, so their responses are not cached.
const UNCACHED = { keepUnusedDataFor: 0, forceRefetch: () => true };

export const draftsApi = dropsApi.injectEndpoints({
  endpoints: (build) => ({
    listAllDrafts: build.query<DropSummary[], void>({
      queryFn: (_arg, _api, _options, baseQuery) =>
        fetchAllPages(
          { url: '/drops', params: { role: 'sender', status: 'draft', limit: MAX_PAGE_SIZE } },
          baseQuery,
        ),
      ...UNCACHED,
    }),
    getDraft: build.query<DropDetail, string>({
      query: (dropId) => ({ url: `/drops/${dropId}` }),
      ...UNCACHED,
    }),
  }),
});
