import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '@/components/ui/ErrorText';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/theme';
import { type DateParts, parseDateOfBirth } from '@/utils/identityForm';

const PARTS = [
  { name: 'month', label: 'Birth month', placeholder: 'MM' },
  { name: 'day', label: 'Birth day', placeholder: 'DD' },
  { name: 'year', label: 'Birth year', placeholder: 'YYYY' },
] as const;

interface Props {
  value: DateParts;
  onChange: (value: DateParts) => void;
  error?: string;
}

/** A labelled input for each part, and the date in words, so that 03/04 cannot be misread. */
export function DateOfBirthField({ value, onChange, error }: Props): ReactNode {
  const date = parseDateOfBirth(value);

  return (
    <View style={styles.field}>
      <View style={styles.parts}>
        {PARTS.map(({ name, label, placeholder }) => (
          <View key={name} style={styles.part}>
            <TextField
              label={label}
              placeholder={placeholder}
              inputMode="numeric"
              autoComplete={`birthdate-${name}`}
              maxLength={placeholder.length}
              maxFontSizeMultiplier={1.3}
              value={value[name]}
              onChangeText={(text) => onChange({ ...value, [name]: text })}
            />
          </View>
        ))}
      </View>
      {date ? (
        <Text variant="secondary">Born on {format(parseISO(date), 'MMMM d, yyyy')}</Text>
      ) : (
        <ErrorText message={error} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  parts: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  part: { flex: 1 },
});
