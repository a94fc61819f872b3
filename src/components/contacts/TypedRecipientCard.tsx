import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Stamp } from '@/components/ui/Stamp';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';
import { formatAddress } from '@/utils/addresses';

import { getChannel } from './channels';

interface Props extends PropsWithChildren {
  address: string;
}

/** An envelope that shows how a typed address was read. */
export function TypedRecipientCard({ address, children }: Props): ReactNode {
  const { label, icon, tint } = getChannel(address);

  return (
    <Card tint="tintBlue" style={styles.card}>
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.text}>
          <Text variant="overline">{label} to</Text>
          <Text variant="heading">{formatAddress(address)}</Text>
        </View>
        <Stamp icon={icon} tint={tint} width={40} />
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
