import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DropLoader } from '@/components/drops/DropLoader';
import { isRedeemable, isSealed } from '@/components/drops/dropStatus';
import { RedeemableGift } from '@/components/redeem/RedeemableGift';
import { SettledGift } from '@/components/redeem/SettledGift';
import { isGift, type Gift } from '@/components/redeem/gift';
import { useRedemptionFeedback } from '@/components/redeem/useRedemptionFeedback';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/types';

const TITLE = 'Your gift';

export function RedeemScreen({ route }: ScreenProps<'Redeem'>): ReactNode {
  return (
    <DropLoader
      dropId={route.params.dropId}
      title={TITLE}
      skeleton={<RowsSkeleton heroHeight={190} rowCount={2} />}
    >
      {(drop, refetch) => isGift(drop) && <Redemption gift={drop} onRefresh={refetch} />}
    </DropLoader>
  );
}

function Redemption({ gift, onRefresh }: { gift: Gift; onRefresh: () => unknown }): ReactNode {
  const navigation = useNavigation<ScreenProps<'Redeem'>['navigation']>();
  useRedemptionFeedback(gift.status);

  if (isSealed(gift)) {
    return (
      <Screen header={<Header title={TITLE} />}>
        <EmptyState
          icon="gift-outline"
          title="The card comes first"
          message="Open it to see your gift and its code."
          action={
            <Button
              label="Open the card"
              onPress={() => navigation.replace('DropViewer', { dropId: gift.id })}
            />
          }
        />
      </Screen>
    );
  }
  return isRedeemable(gift) && gift.redeemCode ? (
    <RedeemableGift gift={gift} code={gift.redeemCode} onRefresh={onRefresh} />
  ) : (
    <SettledGift gift={gift} />
  );
}
