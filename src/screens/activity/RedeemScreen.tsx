import type { ReactNode } from 'react';

import { isRedeemable, isSealed } from '@/components/drops/dropStatus';
import { RedeemableGift } from '@/components/redeem/RedeemableGift';
import { SettledGift } from '@/components/redeem/SettledGift';
import { isGift } from '@/components/redeem/gift';
import { useRedemptionFeedback } from '@/components/redeem/useRedemptionFeedback';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/types';
import { useGetDropQuery } from '@/store/api/drops';

export function RedeemScreen({ route, navigation }: ScreenProps<'Redeem'>): ReactNode {
  const { dropId } = route.params;
  const dropQuery = useGetDropQuery({ dropId });
  const drop = dropQuery.currentData;
  useRedemptionFeedback(drop?.status);

  if (!isGift(drop)) {
    return (
      <Screen header={<Header title="Your gift" />}>
        <QueryFallback
          query={dropQuery}
          skeleton={<RowsSkeleton heroHeight={190} rowCount={2} />}
        />
      </Screen>
    );
  }
  if (isSealed(drop)) {
    return (
      <Screen header={<Header title="Your gift" />}>
        <EmptyState
          icon="gift-outline"
          title="The card comes first"
          message="Open it to see your gift and its code."
          action={
            <Button
              label="Open the card"
              onPress={() => navigation.replace('DropViewer', { dropId })}
            />
          }
        />
      </Screen>
    );
  }
  return isRedeemable(drop) && drop.redeemCode ? (
    <RedeemableGift gift={drop} code={drop.redeemCode} onRefresh={dropQuery.refetch} />
  ) : (
    <SettledGift gift={drop} />
  );
}
