import type { ReactNode } from 'react';

import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IntroCard } from '@/components/ui/IntroCard';
import { ListCard } from '@/components/ui/ListCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { StatementRow } from '@/components/wallet/StatementRow';
import type { ScreenProps } from '@/navigation/types';
import { useListStatementsQuery } from '@/store/api/wallet';

export function StatementsScreen({ navigation }: ScreenProps<'Statements'>): ReactNode {
  const statementsQuery = useListStatementsQuery();
  const statements = statementsQuery.data?.items;

  return (
    <Screen
      header={<Header overline="Wallet" title="Statements" />}
      onRefresh={statementsQuery.refetch}
    >
      {!statements && (
        <QueryFallback query={statementsQuery} skeleton={<RowsSkeleton heroHeight={120} />} />
      )}
      {statements?.length === 0 && (
        <EmptyState
          icon="document-text-outline"
          tint="tintOrange"
          title="No statements yet"
          message="Your first one appears as soon as money moves."
          action={<Button label="Add funds" onPress={() => navigation.navigate('AddFunds')} />}
        />
      )}
      {statements && statements.length > 0 && (
        <>
          <IntroCard
            icon="document-text-outline"
            tint="tintOrange"
            title={'Every cent,\non paper.'}
            message="Tap a month to save, print or share its PDF."
          />
          <ListCard>
            {statements.map((statement) => (
              <StatementRow key={statement.month} statement={statement} />
            ))}
          </ListCard>
          <Text variant="caption" align="center">
            Months start and end at midnight UTC.
          </Text>
        </>
      )}
    </Screen>
  );
}
