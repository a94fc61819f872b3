import type { ReactNode } from 'react';

import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';

import type { PlaceSearch } from './usePlaceSearch';

interface Props {
  search: PlaceSearch;
  onAddPlace: () => void;
}

/** What the list of places shows while it has no rows. */
export function PlaceListFallback({ search, onAddPlace }: Props): ReactNode {
  if (search.isOffline && search.tab === 'results') {
    return (
      <EmptyState
        icon="search-outline"
        title="You’re offline"
        message="Results come back as soon as you do."
        action={
          <Button label="Retry" variant="outline" icon="refresh" onPress={search.query.refetch} />
        }
      />
    );
  }
  if (!search.places) {
    return <QueryFallback query={search.query} skeleton={<RowsSkeleton rowCount={4} />} />;
  }
  if (search.tab === 'favorites') {
    return (
      <EmptyState
        icon="star-outline"
        title={search.category ? 'No favourites like that' : 'No favourites yet'}
        message="Tap the star beside a place to keep it here, even offline."
      />
    );
  }
  return search.category === 'charity' ? (
    <EmptyState
      icon="heart-outline"
      tint="tintGreen"
      title="No charities found"
      message="Try a cause, like “food” or “animals”."
    />
  ) : (
    <EmptyState
      icon="location-outline"
      title="No places found"
      message="Know where it is? Add it, and your gift will work there too."
      action={<Button label="Add a place" variant="outline" icon="add" onPress={onAddPlace} />}
    />
  );
}
