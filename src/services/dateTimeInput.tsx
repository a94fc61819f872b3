import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useTheme } from '@/theme';
import { formatLocalDate, formatLocalTime, parseLocalTime } from '@/utils/deliveryTime';

/** Values have no time zone: a date is "2027-03-14" and a time is "09:00". */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** Read by screen readers; not displayed. */
  label: string;
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange: (value: string) => void;
}

const MODES = {
  date: { pattern: 'yyyy-MM-dd', parseValue: parseISO, formatValue: formatLocalDate },
  time: { pattern: 'HH:mm', parseValue: parseLocalTime, formatValue: formatLocalTime },
};

/** The system's picker: an inline control on iOS, and a dialog on Android. */
export function DeviceDateTimeInput({
  mode,
  label,
  value,
  minDate,
  maxDate,
  onChange,
}: DateTimeInputProps): ReactNode {
  const { scheme, colors } = useTheme();
  const { pattern, parseValue, formatValue } = MODES[mode];
  const pickerProps = {
    mode,
    value: parseValue(value),
    minimumDate: minDate ? parseISO(minDate) : undefined,
    maximumDate: maxDate ? parseISO(maxDate) : undefined,
    onValueChange: (_: unknown, date: Date) => onChange(format(date, pattern)),
  };

  if (Platform.OS === 'android') {
    const is24Hour = getCalendars()[0].uses24hourClock ?? undefined;
    return (
      <Button
        variant="outline"
        size="small"
        label={formatValue(value)}
        aria-label={`${label}: ${formatValue(value)}`}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      themeVariant={scheme}
      accentColor={colors.brand}
    />
  );
}
