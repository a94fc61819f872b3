import type { ReactNode } from 'react';

import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IntroCard } from '@/components/ui/IntroCard';
import { ListCard } from '@/components/ui/ListCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RequestError } from '@/components/ui/RequestError';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { BankRow } from '@/components/wallet/BankRow';
import { useLinkBank } from '@/hooks/useLinkBank';
import { isRetryableError } from '@/store/api/errors';
import { useListBankLinksQuery } from '@/store/api/wallet';

export function BankAccountsScreen(): ReactNode {
  const bankLinking = useLinkBank();
  const bankLinksQuery = useListBankLinksQuery();
  const bankLinks = bankLinksQuery.data?.items;
  const header = <Header overline="Wallet" title="Bank accounts" />;

  if (!bankLinks) {
    return (
      <Screen header={header}>
        <QueryFallback
          query={bankLinksQuery}
          skeleton={<RowsSkeleton heroHeight={130} rowCount={2} />}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <RequestError error={bankLinking.error} />
      <Button
        label={isRetryableError(bankLinking.error) ? 'Retry' : 'Link bank'}
        isLoading={bankLinking.isRunning}
        onPress={bankLinking.run}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} onRefresh={bankLinksQuery.refetch}>
      {bankLinks.length === 0 ? (
        <EmptyState
          icon="business-outline"
          tint="tintGreen"
          title="No bank linked"
          message="Link a US bank with Plaid to add funds and withdraw. We never see your bank login."
        />
      ) : (
        <>
          <IntroCard
            icon="lock-closed-outline"
            tint="tintGreen"
            title="Linked with Plaid"
            message="We never see your bank login, and move money only when you ask."
          />
          <Section title="Your accounts">
            <ListCard>
              {bankLinks.map((bankLink) => (
                <BankRow key={bankLink.id} bankLink={bankLink} />
              ))}
            </ListCard>
          </Section>
        </>
      )}
    </Screen>
  );
}
