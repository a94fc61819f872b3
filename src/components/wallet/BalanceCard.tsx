import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IDENTITY_BADGES } from '@/components/identity/identityStatus';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useProfile } from '@/session/ProfileContext';
import type { WalletSummary } from '@/store/api/generated';
import { spacing } from '@/theme';
import { formatCents, formatCentsShort } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatArrival } from '@/utils/transfers';

export function BalanceCard({ wallet }: { wallet: WalletSummary }): ReactNode {
  const navigation = useNavigation();
  const { kycStatus } = useProfile();
  const buttonSize = useIsCompactScreen() ? 'small' : 'regular';
  const { balanceCents, pendingCents, pendingExpectedAt, sendLimit, topupLimit } = wallet;
  const remainingLimits = joinDetails(
    sendLimit && `${formatCentsShort(sendLimit.remainingCents)} to send`,
    `${formatCentsShort(topupLimit.remainingCents)} to add`,
  );

  return (
    <Card variant="hero" tint="tintIndigo" tiltDegrees={-0.6} style={styles.card}>
      <View>
        <View style={styles.heading}>
          <Text variant="overline">Balance</Text>
          <Badge {...IDENTITY_BADGES[kycStatus]} />
        </View>
        <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatCents(balanceCents)}
        </Text>
        {pendingCents > 0 && (
          <Text variant="secondary">
            {formatCents(pendingCents)} on its way, due {formatArrival(pendingExpectedAt)}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>
        <Button
          label="Add funds"
          size={buttonSize}
          onPress={() => navigation.navigate('AddFunds')}
          style={styles.button}
        />
        <Button
          label="Withdraw"
          variant="outline"
          size={buttonSize}
          onPress={() => navigation.navigate('Withdraw')}
          style={styles.button}
        />
      </View>
      <Text variant="caption" align="center">
        Daily limit left: {remainingLimits}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
