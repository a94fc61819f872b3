import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '@/components/ui/ErrorText';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

interface Props {
  text: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
}

export function DebitConsent({ text, isChecked, onChange, error }: Props): ReactNode {
  return (
    <View style={styles.field}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <IconTile
          icon={isChecked ? 'checkmark-sharp' : undefined}
          tint={isChecked ? 'accent' : 'surface'}
          size={30}
        />
        <Text variant="secondary" style={styles.text}>
          {text}
        </Text>
      </Touchable>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
});
