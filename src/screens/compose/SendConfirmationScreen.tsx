import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SendAnimation } from '@/components/confirmation/SendAnimation';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import type { ScreenProps } from '@/navigation/types';
import { useGetDropQuery } from '@/store/api/drops';
import type { DropDetail } from '@/store/api/generated';
import { spacing } from '@/theme';
import { formatDeliveryTime } from '@/utils/deliveryTime';
import { formatCents } from '@/utils/money';
import { formatRecipientAddress, getCounterpartName, getDropRecipient } from '@/utils/recipients';

export function SendConfirmationScreen({
  route,
  navigation,
}: ScreenProps<'SendConfirmation'>): ReactNode {
  const dropQuery = useGetDropQuery(route.params);

  return (
    // Review puts Activity's Sent list beneath this screen.
    <Screen footer={<Button label="Done" onPress={navigation.goBack} />}>
      {dropQuery.data ? (
        <Confirmation drop={dropQuery.data} />
      ) : (
        <QueryFallback query={dropQuery} skeleton={<RowsSkeleton rowCount={2} />} />
      )}
    </Screen>
  );
}

function Confirmation({ drop }: { drop: DropDetail }): ReactNode {
  const isCompact = useIsCompactScreen();
  const { deliverAt, deliverTimeZone, recipientPhone, amountCents, place } = drop;
  const name = getCounterpartName(drop);

  return (
    <View style={styles.content}>
      <SendAnimation drop={drop} />
      <View>
        <Text variant="overline" align="center">
          Sealed and stamped
        </Text>
        <Text role="heading" variant={isCompact ? 'title' : 'display'} align="center">
          {deliverAt ? `Scheduled for ${name}` : `On its way to ${name}`}
        </Text>
      </View>
      <ListCard>
        <ListRow
          leading={<IconTile icon="gift-outline" tint="tintGreen" />}
          title={formatCents(amountCents ?? 0)}
          subtitle={place?.name}
        />
        {deliverAt ? (
          <ListRow
            leading={<IconTile icon="calendar-outline" tint="tintBlue" />}
            title="A secret until it arrives"
            subtitle={formatDeliveryTime({ deliverAt, deliverTimeZone })}
            maxLineCount={0}
          />
        ) : (
          <ListRow
            leading={
              <IconTile
                icon={recipientPhone ? 'chatbubble-outline' : 'mail-outline'}
                tint="tintBlue"
              />
            }
            title={recipientPhone ? 'We’re texting the link' : 'We’re emailing the link'}
            subtitle={formatRecipientAddress(getDropRecipient(drop))}
          />
        )}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
