import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';

export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface Props {
  query: QueryStatus;
  skeleton: ReactNode;
}

/** What to show while `query` has no data: its skeleton, or its error with Retry. */
export function QueryFallback({ query, skeleton }: Props): ReactNode {
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}
