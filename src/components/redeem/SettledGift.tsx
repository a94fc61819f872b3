import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStatusBadge } from '@/components/drops/dropStatus';
import { PlaceMap } from '@/components/maps/PlaceMap';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/theme';
import { formatDayAndTime } from '@/utils/dates';
import { getCounterpartName } from '@/utils/recipients';

import { InkStamp } from './InkStamp';
import { PayoutNote } from './PayoutNote';
import { Ticket } from './Ticket';
import type { Gift } from './gift';
import { describeOutcome } from './giftOutcome';

/** The Redeem screen of a gift that is redeemed, donated or expired. */
export function SettledGift({ gift }: { gift: Gift }): ReactNode {
  const navigation = useNavigation();
  const { title, movements } = describeOutcome(gift);
  const hasWalletCredit = Boolean(gift.walletCreditCents);

  return (
    <Screen
      header={<Header overline={`From ${getCounterpartName(gift)}`} title={title} />}
      footer={
        <View style={styles.actions}>
          {hasWalletCredit && (
            <Button
              label="Withdraw"
              variant="outline"
              onPress={() => navigation.navigate('Withdraw')}
            />
          )}
          <Button
            label="Say thanks"
            style={styles.mainAction}
            icon="heart-outline"
            onPress={() => navigation.navigate('Thread', { dropId: gift.id })}
          />
        </View>
      }
    >
      <Ticket
        gift={gift}
        tint={gift.status === 'expired' ? 'surface' : 'tintGreen'}
        caption={formatDayAndTime(gift.refundedAt ?? gift.redeemedAt ?? gift.expiresAt)}
      >
        <InkStamp label={getStatusBadge(gift).label} />
      </Ticket>
      <ListCard>
        {movements.map(({ icon, tint, ...text }) => (
          <ListRow
            key={icon}
            leading={<IconTile icon={icon} tint={tint} />}
            maxLineCount={0}
            {...text}
          />
        ))}
      </ListCard>
      {hasWalletCredit && <PayoutNote />}
      <PlaceMap place={gift.place} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainAction: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
