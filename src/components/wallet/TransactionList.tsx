import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ListCardItem } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useSheet } from '@/hooks/useSheet';
import type { TransactionType } from '@/store/api/generated';
import { listPageItems } from '@/store/api/pagination';
import { useListTransactionPagesInfiniteQuery } from '@/store/api/wallet';
import { spacing } from '@/theme';
import { formatMonth } from '@/utils/dates';

import { MonthSheet } from './MonthSheet';
import { TransactionRow } from './TransactionRow';
import { TransactionSheet } from './TransactionSheet';

const TYPE_FILTERS: { label: string; types: TransactionType[] | null }[] = [
  { label: 'All', types: null },
  { label: 'Top-ups', types: ['topup'] },
  { label: 'Gifts', types: ['gift_hold', 'redemption_payout'] },
  { label: 'Refunds', types: ['gift_refund', 'reversal'] },
  { label: 'Withdrawals', types: ['withdrawal'] },
];

interface Props {
  /** Scrolls with the list, above its filters. */
  header: ReactNode;
  /** Refetches the data of `header` on a pull. */
  onRefresh: () => unknown;
}

export function TransactionList({ header, onRefresh }: Props): ReactNode {
  const monthSheet = useSheet();
  const detailSheet = useSheet();
  const [types, setTypes] = useState<TransactionType[] | null>(null);
  const [month, setMonth] = useState<string | null>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const query = useListTransactionPagesInfiniteQuery({ type: types, month });
  const refreshProps = usePullToRefresh(() => Promise.all([query.refetch(), onRefresh()]));
  const selectedTransaction = listPageItems(query.currentData?.pages).find(
    ({ id }) => id === selectedId,
  );
  const monthLabel = month ? formatMonth(month, 'MMM yyyy') : 'All months';

  function showDetail(transactionId: string): void {
    setSelectedId(transactionId);
    detailSheet.open();
  }

  const filters = (
    <View style={styles.filters}>
      <View style={styles.heading}>
        <Text role="heading" variant="overline">
          Transactions
        </Text>
        <Button
          label={monthLabel}
          aria-label={`Month: ${monthLabel}`}
          icon="calendar-outline"
          variant="link"
          size="small"
          onPress={monthSheet.open}
          style={styles.monthButton}
        />
      </View>
      <ChipRow>
        {TYPE_FILTERS.map((filter) => (
          <Chip
            key={filter.label}
            label={filter.label}
            isSelected={filter.types === types}
            onPress={() => setTypes(filter.types)}
          />
        ))}
      </ChipRow>
    </View>
  );

  const emptyState =
    types || month ? (
      <Notice
        icon="funnel-outline"
        tint="surface"
        title="Nothing matches"
        subtitle="Try another type or month."
      />
    ) : (
      <Notice
        icon="receipt-outline"
        tint="surface"
        title="No transactions yet"
        subtitle="Add funds to send your first Drop."
      />
    );

  return (
    <>
      <PagedList
        query={query}
        ListHeaderComponent={
          <>
            <View style={styles.header}>{header}</View>
            {filters}
          </>
        }
        renderItem={(transaction, index, itemCount) => (
          <ListCardItem index={index} itemCount={itemCount}>
            <TransactionRow transaction={transaction} onPress={() => showDetail(transaction.id)} />
          </ListCardItem>
        )}
        skeleton={<RowsSkeleton />}
        emptyState={emptyState}
        {...refreshProps}
      />
      <MonthSheet {...monthSheet.props} selectedMonth={month} onSelect={setMonth} />
      {selectedTransaction && (
        <TransactionSheet {...detailSheet.props} transaction={selectedTransaction} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  filters: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  monthButton: { paddingHorizontal: 0 },
});
