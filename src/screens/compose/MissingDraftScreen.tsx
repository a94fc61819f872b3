import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useGetDropQuery } from '@/store/api/drops';
import { getErrorCode } from '@/store/api/errors';
import { formatCents } from '@/utils/money';
import { getCounterpartName } from '@/utils/recipients';

interface Props {
  dropId: string;
}

/** Explains what became of a draft that was sent or deleted while it was open. */
export function MissingDraftScreen({ dropId }: Props): ReactNode {
  const navigation = useNavigation();
  const dropQuery = useGetDropQuery({ dropId });
  const drop = dropQuery.data;
  const isDeleted = getErrorCode(dropQuery.error) === 'not_found';

  function closeComposeFlow(): void {
    navigation.dispatch(StackActions.popToTop());
  }

  function openDropDetail(): void {
    closeComposeFlow();
    navigation.navigate('DropDetail', { dropId });
  }

  return (
    <Screen header={<Header variant="close" onBack={closeComposeFlow} />}>
      {drop && (
        <EmptyState
          icon="paper-plane-outline"
          tint="tintGreen"
          title="This Drop has been sent"
          message={`Your ${formatCents(drop.amountCents ?? 0)} gift for ${getCounterpartName(drop)} went through. There’s nothing more to do.`}
          action={<Button label="See the Drop" onPress={openDropDetail} />}
        />
      )}
      {!drop && isDeleted && (
        <EmptyState
          icon="trash-outline"
          title="This draft is gone"
          message="It was deleted on another device."
          action={<Button label="Done" onPress={closeComposeFlow} />}
        />
      )}
      {!drop && !isDeleted && (
        <QueryFallback query={dropQuery} skeleton={<RowsSkeleton rowCount={3} />} />
      )}
    </Screen>
  );
}
