import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Stamp } from '@/components/ui/Stamp';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';
import { formatAddress, isEmailAddress } from '@/utils/addresses';

interface Props extends PropsWithChildren {
  address: string;
}

/** An envelope that shows how a typed address was read. */
export function TypedRecipientCard({ address, children }: Props): ReactNode {
  const isEmail = isEmailAddress(address);

  return (
    <Card tint="tintBlue" style={styles.card}>
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.text}>
          <Text variant="overline">{isEmail ? 'By email to' : 'By text to'}</Text>
          <Text variant="heading">{formatAddress(address)}</Text>
        </View>
        <Stamp icon={isEmail ? 'mail-outline' : 'chatbubble-outline'} width={40} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
