import type { ReactNode } from 'react';

import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { ListCard } from '@/components/ui/ListCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { useListStatementsQuery } from '@/store/api/wallet';
import { formatMonth } from '@/utils/dates';

import { ChoiceRow } from './ChoiceRow';

interface Props extends SheetControlProps {
  /** YYYY-MM, or null for all months. */
  selectedMonth: string | null;
  onSelect: (month: string | null) => void;
}

export function MonthSheet({ selectedMonth, onSelect, ...sheetProps }: Props): ReactNode {
  const statementsQuery = useListStatementsQuery(undefined, { skip: !sheetProps.isOpen });
  const months = statementsQuery.data?.items.map((statement) => statement.month);

  function selectMonth(month: string | null): void {
    onSelect(month);
    sheetProps.onClose();
  }

  return (
    <Sheet title="Which month?" {...sheetProps}>
      {months ? (
        <ListCard>
          {[null, ...months].map((month) => (
            <ChoiceRow
              key={month}
              title={month ? formatMonth(month) : 'All months'}
              isSelected={month === selectedMonth}
              onPress={() => selectMonth(month)}
            />
          ))}
        </ListCard>
      ) : (
        <QueryFallback query={statementsQuery} skeleton={<RowsSkeleton rowCount={2} />} />
      )}
    </Sheet>
  );
}
