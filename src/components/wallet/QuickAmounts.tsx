import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/theme';
import { formatAmountInput, formatCentsShort, parseAmountCents } from '@/utils/money';

interface Props {
  amountsCents: number[];
  /** The text of the amount input. */
  text: string;
  onSelect: (text: string) => void;
  formatLabel?: (cents: number) => string;
}

export function QuickAmounts({
  amountsCents,
  text,
  onSelect,
  formatLabel = formatCentsShort,
}: Props): ReactNode {
  const selectedCents = parseAmountCents(text);

  return (
    <View style={styles.row}>
      {amountsCents.map((cents) => (
        <Chip
          key={cents}
          label={formatLabel(cents)}
          isSelected={cents === selectedCents}
          onPress={() => onSelect(formatAmountInput(cents))}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  chip: { flexGrow: 1 },
});
