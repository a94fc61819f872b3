import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

interface Props {
  label: string;
  value: string;
}

export function KeyValueRow({ label, value }: Props): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text variant="secondary">{label}</Text>
      <Text variant="label" align="right" selectable style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.md },
  value: { minWidth: 0, flex: 1 },
});
