import { generatedApi, type ListBlockedPeopleApiResponse } from './generated';
import { CURSOR_PAGINATION } from './pagination';

const safetyApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listBlockedPeoplePages: build.infiniteQuery<ListBlockedPeopleApiResponse, void, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/blocks', params: { cursor: pageParam } }),
      providesTags: ['safety'],
    }),
  }),
});

export const {
  useBlockPersonMutation,
  useCreateReportMutation,
  useListBlockedPeoplePagesInfiniteQuery,
  useUnblockPersonMutation,
} = safetyApi;
