import type { ReactNode } from 'react';

import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Header } from '@/components/ui/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import type { BankLinkPublic, WalletSummary } from '@/store/api/generated';
import { useGetWalletQuery, useListBankLinksQuery } from '@/store/api/wallet';

export interface WalletData {
  wallet: WalletSummary;
  bankLinks: BankLinkPublic[];
}

interface Props {
  title: string;
  children: (data: WalletData) => ReactNode;
}

/** Shows a screen's loading and error states until the wallet and its banks have loaded. */
export function WalletDataLoader({ title, children }: Props): ReactNode {
  const walletQuery = useGetWalletQuery();
  const bankLinksQuery = useListBankLinksQuery();

  if (walletQuery.data && bankLinksQuery.data) {
    return children({ wallet: walletQuery.data, bankLinks: bankLinksQuery.data.items });
  }
  const combinedQuery = {
    error: walletQuery.error ?? bankLinksQuery.error,
    isFetching: walletQuery.isFetching || bankLinksQuery.isFetching,
    refetch: () => Promise.all([walletQuery.refetch(), bankLinksQuery.refetch()]),
  };
  return (
    <Screen header={<Header overline="Wallet" title={title} />}>
      <QueryFallback
        query={combinedQuery}
        skeleton={<RowsSkeleton heroHeight={160} rowCount={2} />}
      />
    </Screen>
  );
}
