import {
  generatedApi,
  type ListTransactionsApiArg,
  type ListTransactionsApiResponse,
} from './generated';
import { CURSOR_PAGINATION } from './pagination';

const walletApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      // Nothing changes until the session is completed.
      startBankLink: { invalidatesTags: [] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listTransactionPages: build.infiniteQuery<
        ListTransactionsApiResponse,
        ListTransactionsApiArg,
        string
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          url: '/wallet/transactions',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: ['wallet'],
      }),
    }),
  });

export const {
  useCompleteBankLinkMutation,
  useCompleteTopupMutation,
  useCreateTopupMutation,
  useCreateWithdrawalMutation,
  useGetWalletQuery,
  useListBankLinksQuery,
  useListStatementsQuery,
  useListTransactionPagesInfiniteQuery,
  useRemoveBankLinkMutation,
  useStartBankLinkMutation,
} = walletApi;
