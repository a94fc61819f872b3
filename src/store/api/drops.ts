import type { Dispatch } from '@reduxjs/toolkit';

import {
  type DropDetail,
  generatedApi,
  type ListDropsApiArg,
  type ListDropsApiResponse,
} from './generated';
import { KEEP_CACHED } from './offlineCache';
import { CURSOR_PAGINATION } from './pagination';

interface MutationLifecycle {
  dispatch: Dispatch;
  queryFulfilled: Promise<{ data: DropDetail }>;
}

/** Writes a mutation's response to the `getDrop` cache, so screens update without a refetch. */
async function cacheReturnedDrop(
  _: unknown,
  { dispatch, queryFulfilled }: MutationLifecycle,
): Promise<void> {
  // The caller of the mutation handles its error.
  const drop = (await queryFulfilled.catch(() => undefined))?.data;
  if (drop) {
    dispatch(
      generatedApi.util.upsertQueryEntries([
        { endpointName: 'getDrop', arg: { dropId: drop.id }, value: drop },
      ]),
    );
  }
}

const CHANGES_DROP = { onQueryStarted: cacheReturnedDrop };
const MOVES_MONEY = { ...CHANGES_DROP, invalidatesTags: ['drops', 'wallet'] } as const;

export const dropsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getDrop: KEEP_CACHED,
      // The drafts slice holds drafts, so saving one changes no cached list.
      saveDraft: { invalidatesTags: [] },
      deleteDraft: { invalidatesTags: [] },
      sendDrop: MOVES_MONEY,
      cancelDrop: MOVES_MONEY,
      checkInDrop: MOVES_MONEY,
      copyDropToDraft: { invalidatesTags: ['drops', 'wallet'] },
      resendInvite: CHANGES_DROP,
      openDrop: CHANGES_DROP,
      moveDrop: CHANGES_DROP,
      rescheduleDrop: CHANGES_DROP,
      deliverDropNow: CHANGES_DROP,
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listDropPages: build.infiniteQuery<ListDropsApiResponse, ListDropsApiArg, string>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          url: '/drops',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: ['drops'],
        ...KEEP_CACHED,
      }),
    }),
  });

export const {
  useCancelDropMutation,
  useCheckInDropMutation,
  useCopyDropToDraftMutation,
  useCountUnreadDropsQuery,
  useDeliverDropNowMutation,
  useGetDropQuery,
  useListDropPagesInfiniteQuery,
  useMoveDropMutation,
  useOpenDropMutation,
  useRescheduleDropMutation,
  useResendInviteMutation,
} = dropsApi;
