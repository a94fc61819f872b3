import { useEffect } from 'react';

import type { QueryStatus } from '@/components/ui/QueryFallback';
import { useListDropPagesInfiniteQuery } from '@/store/api/drops';
import type { DropSummary } from '@/store/api/generated';
import { listPageItems } from '@/store/api/pagination';

import { type Gift, isGift } from './gift';

interface UnredeemedGifts {
  gifts: Gift<DropSummary>[] | undefined;
  query: QueryStatus;
}

/** Loads every page of the gifts that the user can still redeem. */
export function useUnredeemedGifts(): UnredeemedGifts {
  const query = useListDropPagesInfiniteQuery({ role: 'recipient', status: ['sent', 'opened'] });
  const { fetchNextPage } = query;
  const shouldFetchNextPage = query.hasNextPage && !query.isFetching && !query.isError;

  useEffect(() => {
    if (shouldFetchNextPage) {
      fetchNextPage();
    }
  }, [shouldFetchNextPage, fetchNextPage, query.data]);

  return { gifts: query.data && listPageItems(query.data.pages).filter(isGift), query };
}
