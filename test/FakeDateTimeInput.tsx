import { TextInput } from 'react-native';

import type { DateTimeInputProps } from '@/services/dateTimeInput';

export function FakeDateTimeInput({ label, value, onChange }: DateTimeInputProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}
