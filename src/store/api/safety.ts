import { type BlockedPerson, generatedApi, type ListBlockedPeopleApiResponse } from './generated';
import { CURSOR_PAGINATION, type ItemList } from './pagination';

type BlockedPeoplePage = ItemList<BlockedPerson & { id: string }>;

const safetyApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listBlockedPeoplePages: build.infiniteQuery<BlockedPeoplePage, void, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/blocks', params: { cursor: pageParam } }),
      // PagedList keys its rows by `id`.
      transformResponse: (page: ListBlockedPeopleApiResponse) => ({
        ...page,
        items: page.items.map((person) => ({ ...person, id: person.userId })),
      }),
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
