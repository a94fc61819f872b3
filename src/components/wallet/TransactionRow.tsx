import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { TransactionPublic } from '@/store/api/generated';
import type { ColorName } from '@/theme';
import { formatDay } from '@/utils/dates';
import { formatSignedCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import {
  getDisplayStatus,
  getTransactionAppearance,
  getTransactionDetail,
  STATUS_LABELS,
} from './transactionAppearance';

const MIN_SINGLE_LINE_WIDTH = 375;

interface Props {
  transaction: TransactionPublic;
  onPress: () => void;
}

function getAmountColor({ status, amountCents }: TransactionPublic): ColorName {
  if (status !== 'settled') {
    return 'textSecondary';
  }
  return amountCents > 0 ? 'success' : 'text';
}

export function TransactionRow({ transaction, onPress }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { title, icon, tint } = getTransactionAppearance(transaction);
  const status = getDisplayStatus(transaction);
  const day = formatDay(transaction.settledAt ?? transaction.createdAt);

  return (
    <ListRow
      leading={<IconTile icon={icon} tint={tint} />}
      title={title}
      subtitle={joinDetails(
        status === 'completed' ? day : STATUS_LABELS[status],
        getTransactionDetail(transaction),
      )}
      maxLineCount={width / fontScale >= MIN_SINGLE_LINE_WIDTH ? 1 : 2}
      trailing={
        <Text
          variant="bodyStrong"
          color={getAmountColor(transaction)}
          maxFontSizeMultiplier={1.3}
          style={transaction.status === 'failed' && styles.failed}
        >
          {formatSignedCents(transaction.amountCents)}
        </Text>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  failed: { textDecorationLine: 'line-through' },
});
