import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { Stamp } from '@/components/ui/Stamp';
import { Text } from '@/components/ui/Text';
import type { TransactionPublic } from '@/store/api/generated';
import { spacing } from '@/theme';
import { formatDay, formatDayAndTime } from '@/utils/dates';
import { formatCents, formatSignedCents } from '@/utils/money';
import { formatTransferMethod, getFailureMessage, hasTransferFailed } from '@/utils/transfers';

import { KeyValueRow } from './KeyValueRow';
import {
  getDisplayStatus,
  getTransactionAppearance,
  REFUND_LABELS,
  STATUS_LABELS,
} from './transactionAppearance';

interface Props extends SheetControlProps {
  transaction: TransactionPublic;
}

export function TransactionSheet({ transaction, ...sheetProps }: Props): ReactNode {
  const navigation = useNavigation();
  const { title, icon, tint } = getTransactionAppearance(transaction);
  const { status, amountCents, createdAt, settledAt, dropId, gift, transfer } = transaction;

  return (
    <Sheet title={title} {...sheetProps}>
      <Card tint={tint} style={styles.summary}>
        <View style={styles.amount}>
          <Text variant="cardHeadline">
            {status === 'failed' ? formatCents(amountCents) : formatSignedCents(amountCents)}
          </Text>
          <Badge label={STATUS_LABELS[getDisplayStatus(transaction)]} />
        </View>
        <Stamp icon={icon} tint="surface" width={56} />
      </Card>
      <ListCard>
        <KeyValueRow label="Date" value={formatDayAndTime(settledAt ?? createdAt)} />
        {gift?.placeName ? <KeyValueRow label="Place" value={gift.placeName} /> : null}
        {gift?.refundReason && (
          <KeyValueRow label="Reason" value={REFUND_LABELS[gift.refundReason]} />
        )}
        {transfer && <KeyValueRow label="Method" value={formatTransferMethod(transfer)} />}
        {transfer?.expectedAt ? (
          <KeyValueRow label="Expected" value={formatDay(transfer.expectedAt)} />
        ) : null}
        {transfer && hasTransferFailed(transfer) && (
          <KeyValueRow label="Reason" value={getFailureMessage(transfer)} />
        )}
        <KeyValueRow label="Reference" value={transaction.ref} />
      </ListCard>
      {dropId ? (
        <Button
          label="View Drop"
          onPress={() => {
            sheetProps.onClose();
            navigation.navigate('DropDetail', { dropId });
          }}
        />
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  amount: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
