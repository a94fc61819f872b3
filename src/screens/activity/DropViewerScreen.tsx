import type { ReactNode } from 'react';

import { DropLoader } from '@/components/drops/DropLoader';
import { CardSkeleton } from '@/components/skeletons/CardSkeleton';
import { DropViewer } from '@/components/viewer/DropViewer';
import type { ScreenProps } from '@/navigation/types';

export function DropViewerScreen({ route }: ScreenProps<'DropViewer'>): ReactNode {
  return (
    <DropLoader dropId={route.params.dropId} title="Your card" skeleton={<CardSkeleton />}>
      {(drop) => <DropViewer key={drop.id} drop={drop} />}
    </DropLoader>
  );
}
