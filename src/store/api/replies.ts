import { generatedApi, type ListRepliesApiResponse } from './generated';
import { CURSOR_PAGINATION } from './pagination';

export const repliesApi = generatedApi
  .enhanceEndpoints({ endpoints: { markRepliesRead: { invalidatesTags: ['drops'] } } })
  .injectEndpoints({
    endpoints: (build) => ({
      listReplyPages: build.infiniteQuery<ListRepliesApiResponse, { dropId: string }, string>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          url: `/drops/${queryArg.dropId}/replies`,
          params: { cursor: pageParam },
        }),
        providesTags: ['replies'],
      }),
    }),
  });

export const { useListReplyPagesInfiniteQuery, useMarkRepliesReadMutation } = repliesApi;
