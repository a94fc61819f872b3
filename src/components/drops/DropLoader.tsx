import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useGetDropQuery } from '@/store/api/drops';
import { getErrorCode } from '@/store/api/errors';
import type { DropDetail } from '@/store/api/generated';

interface Props {
  dropId: string;
  /** The screen's title until the Drop has loaded. */
  title: string;
  skeleton?: ReactNode;
  children: (drop: DropDetail, refetch: () => unknown) => ReactNode;
}

/** Renders the loading and error states of a screen about one Drop. */
export function DropLoader({
  dropId,
  title,
  skeleton = <RowsSkeleton heroHeight={170} />,
  children,
}: Props): ReactNode {
  const navigation = useNavigation();
  const dropQuery = useGetDropQuery({ dropId });
  const isMissing = getErrorCode(dropQuery.error) === 'not_found';

  if (dropQuery.currentData && !isMissing) {
    return children(dropQuery.currentData, dropQuery.refetch);
  }
  return (
    <Screen header={<Header title={title} />}>
      {isMissing ? (
        <EmptyState
          icon="mail-outline"
          title="This Drop is gone"
          message="The sender may have cancelled it."
          action={<Button label="Go back" onPress={() => navigation.goBack()} />}
        />
      ) : (
        <QueryFallback query={dropQuery} skeleton={skeleton} />
      )}
    </Screen>
  );
}
