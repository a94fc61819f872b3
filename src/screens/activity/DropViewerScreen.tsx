import type { ReactNode } from 'react';

import { CardSkeleton } from '@/components/skeletons/CardSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { DropViewer } from '@/components/viewer/DropViewer';
import type { ScreenProps } from '@/navigation/types';
import { useGetDropQuery } from '@/store/api/drops';
import { getErrorCode } from '@/store/api/errors';

export function DropViewerScreen({ route, navigation }: ScreenProps<'DropViewer'>): ReactNode {
  const dropQuery = useGetDropQuery({ dropId: route.params.dropId });
  const drop = dropQuery.currentData;
  // The cache can still hold a Drop that its sender has since cancelled.
  const isUnavailable = getErrorCode(dropQuery.error) === 'not_found';

  if (drop && !isUnavailable) {
    return <DropViewer key={drop.id} drop={drop} />;
  }

  return (
    <Screen header={<Header variant="close" />}>
      {isUnavailable ? (
        <EmptyState
          icon="arrow-undo-outline"
          title="This Drop isn’t here"
          message="The sender may have cancelled it before it was opened."
          action={
            <Button
              label="See your cards"
              onPress={() =>
                navigation.popTo('Tabs', { screen: 'Activity', params: { role: 'recipient' } })
              }
            />
          }
        />
      ) : (
        <QueryFallback query={dropQuery} skeleton={<CardSkeleton />} />
      )}
    </Screen>
  );
}
