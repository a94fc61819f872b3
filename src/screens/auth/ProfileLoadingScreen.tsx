import type { ReactNode } from 'react';

import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { QueryFallback, type QueryStatus } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';

interface Props {
  query: QueryStatus;
}

export function ProfileLoadingScreen({ query }: Props): ReactNode {
  return (
    <Screen>
      <QueryFallback query={query} skeleton={<RowsSkeleton heroHeight={260} />} />
    </Screen>
  );
}
