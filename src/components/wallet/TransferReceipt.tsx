import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { ListCard } from '@/components/ui/ListCard';
import { Postage } from '@/components/ui/Postage';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { TransferPublic } from '@/store/api/generated';
import { formatDayAndTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { formatTransferMethod, hasTransferFailed } from '@/utils/transfers';

import { KeyValueRow } from './KeyValueRow';
import { describeTransferOutcome } from './transferOutcome';

interface Props {
  transfer: TransferPublic;
  balanceCents: number;
  doneLabel?: string;
  /** Returns to the form after a failure. */
  onTryAgain: () => void;
}

/** The whole screen after a top-up or a withdrawal. */
export function TransferReceipt({
  transfer,
  balanceCents,
  doneLabel = 'Done',
  onTryAgain,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { title, message, icon, tint } = describeTransferOutcome(transfer);
  const isTopup = transfer.kind === 'topup';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  const buttons = hasTransferFailed(transfer) ? (
    <>
      <Button label="Try again" onPress={onTryAgain} />
      <Button label="Not now" variant="link" onPress={navigation.goBack} />
    </>
  ) : (
    <Button label={doneLabel} onPress={navigation.goBack} />
  );

  return (
    <Screen
      header={<Header variant="root" overline={isTopup ? 'Top-up' : 'Withdrawal'} title={title} />}
      footer={buttons}
    >
      <Card variant="hero" tint={tint} tiltDegrees={-0.6} hasTape>
        <View style={styles.postage}>
          <Animated.View entering={ZoomIn}>
            <Postage icon={icon} tint="surface" city="Pinpost" date={transfer.createdAt} />
          </Animated.View>
        </View>
        <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatCents(transfer.amountCents)}
        </Text>
        <Text>{message}</Text>
      </Card>
      <ListCard>
        <KeyValueRow label={isTopup ? 'From' : 'To'} value={formatTransferMethod(transfer)} />
        <KeyValueRow label="Date" value={formatDayAndTime(transfer.createdAt)} />
        <KeyValueRow label="Fee" value="None" />
        <KeyValueRow label="Wallet balance" value={formatCents(balanceCents)} />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  postage: { alignItems: 'flex-end' },
});
