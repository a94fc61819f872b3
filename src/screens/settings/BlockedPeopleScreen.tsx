import type { ReactNode } from 'react';

import { BlockedPersonRow } from '@/components/safety/BlockedPersonRow';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListCardItem } from '@/components/ui/ListCard';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useListBlockedPeoplePagesInfiniteQuery } from '@/store/api/safety';

export function BlockedPeopleScreen(): ReactNode {
  const blocksQuery = useListBlockedPeoplePagesInfiniteQuery();

  return (
    <Screen layout="list" header={<Header overline="Settings" title="Blocked people" />}>
      <PagedList
        query={blocksQuery}
        renderItem={(person, index, itemCount) => (
          <ListCardItem index={index} itemCount={itemCount}>
            <BlockedPersonRow person={person} />
          </ListCardItem>
        )}
        skeleton={<RowsSkeleton />}
        emptyState={
          <EmptyState
            icon="happy-outline"
            tint="tintGreen"
            title="Nobody’s blocked"
            message="If someone bothers you, choose “Report or block” in the details of their Drop."
          />
        }
      />
    </Screen>
  );
}
