import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { toast } from 'sonner-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { StatementSummary } from '@/store/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { shareStatement } from '@/store/statements';
import { useTheme } from '@/theme';
import { formatMonth } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { formatCount } from '@/utils/text';

export function StatementRow({ statement }: { statement: StatementSummary }): ReactNode {
  const { month, isPartial, transactionCount, closingBalanceCents } = statement;
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const sharing = useExclusiveAction(() =>
    dispatch(shareStatement(month)).catch(() => {
      toast.error(isOnline ? 'The statement didn’t download. Please try again.' : 'No connection');
    }),
  );
  const balanceLabel = isPartial ? 'Balance' : 'Closed at';

  return (
    <ListRow
      leading={
        <IconTile tint={isPartial ? 'tintYellow' : 'tintIndigo'} tiltDegrees={-3}>
          <Text aria-hidden variant="label" allowFontScaling={false}>
            {formatMonth(month, 'MMM')}
          </Text>
        </IconTile>
      }
      title={isPartial ? `${formatMonth(month)} so far` : formatMonth(month)}
      subtitle={`${formatCount(transactionCount, 'transaction')}\n${balanceLabel} ${formatCents(closingBalanceCents)}`}
      maxLineCount={0}
      trailing={
        sharing.isRunning ? (
          <ActivityIndicator aria-label="Downloading" color={colors.brand} />
        ) : (
          <Icon name="share-outline" />
        )
      }
      onPress={sharing.run}
    />
  );
}
