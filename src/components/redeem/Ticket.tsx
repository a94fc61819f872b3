import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORIES } from '@/components/places/categories';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Stamp } from '@/components/ui/Stamp';
import { Text } from '@/components/ui/Text';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { spacing, type Tint } from '@/theme';
import { formatCents } from '@/utils/money';

import type { Gift } from './gift';

interface Props extends PropsWithChildren {
  gift: Gift;
  tint: Tint;
  caption: string;
}

/** A gift's amount and place, above a stub that holds `caption` and `children`. */
export function Ticket({ gift, tint, caption, children }: Props): ReactNode {
  const category = CATEGORIES[gift.place.category];
  const isCompact = useIsCompactScreen();

  return (
    <Card variant="hero" tint={tint} tiltDegrees={-0.6} hasTape style={styles.ticket}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text
            variant="amount"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={isCompact && styles.compactAmount}
          >
            {formatCents(gift.amountCents)}
          </Text>
          <Text variant="bodyStrong">{gift.place.name}</Text>
        </View>
        <Stamp
          icon={category.icon}
          tint={category.tint === tint ? 'tintViolet' : category.tint}
          width={isCompact ? 50 : 60}
        />
      </View>
      <Divider />
      <View style={[styles.row, styles.stub]}>
        <Text variant="secondary">{caption}</Text>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { gap: spacing.md, paddingVertical: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stub: { flexWrap: 'wrap', justifyContent: 'space-between' },
  fill: { flex: 1 },
  compactAmount: { fontSize: 38, lineHeight: 46 },
});
