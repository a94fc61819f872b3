import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { SignOutButton } from '@/components/settings/SignOutButton';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { QueryFallback, type QueryStatus } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';

interface Props {
  query: QueryStatus;
}

export function ProfileLoadingScreen({ query }: Props): ReactNode {
  return (
    <BottomSheetModalProvider>
      <Screen footer={query.error ? <SignOutButton variant="link" size="small" /> : null}>
        <QueryFallback query={query} skeleton={<RowsSkeleton heroHeight={260} />} />
      </Screen>
    </BottomSheetModalProvider>
  );
}
