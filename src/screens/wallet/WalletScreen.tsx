import type { ReactNode } from 'react';

import { IdentityNotice } from '@/components/identity/IdentityNotice';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { BalanceCard } from '@/components/wallet/BalanceCard';
import { NegativeBalanceNotice } from '@/components/wallet/NegativeBalanceNotice';
import { TransactionList } from '@/components/wallet/TransactionList';
import { WalletTiles } from '@/components/wallet/WalletTiles';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useGetWalletQuery } from '@/store/api/wallet';

export function WalletScreen(): ReactNode {
  const isOnline = useIsOnline();
  const walletQuery = useGetWalletQuery();
  const wallet = walletQuery.data;
  const header = <Header variant="root" overline="Your money" title="Wallet" />;

  if (!wallet) {
    return (
      <Screen header={header}>
        <QueryFallback query={walletQuery} skeleton={<RowsSkeleton heroHeight={210} />} />
      </Screen>
    );
  }

  const summary = (
    <>
      {(!isOnline || walletQuery.isError) && (
        <Notice
          icon="cloud-offline-outline"
          title={isOnline ? 'Couldn’t refresh' : 'No connection'}
          subtitle="This may be out of date."
          action={
            isOnline && (
              <Button label="Retry" variant="outline" size="small" onPress={walletQuery.refetch} />
            )
          }
        />
      )}
      <BalanceCard wallet={wallet} />
      <NegativeBalanceNotice balanceCents={wallet.balanceCents} />
      <IdentityNotice reason="For higher limits and withdrawals" />
      <WalletTiles />
    </>
  );

  return (
    <Screen layout="list" header={header}>
      <TransactionList header={summary} onRefresh={walletQuery.refetch} />
    </Screen>
  );
}
