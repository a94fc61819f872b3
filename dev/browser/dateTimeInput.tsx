import type { ReactNode } from 'react';

import type { DateTimeInputProps } from '@/services/dateTimeInput';
import { fonts, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme';

export function BrowserDateTimeInput({
  mode,
  label,
  value,
  minDate,
  maxDate,
  onChange,
}: DateTimeInputProps): ReactNode {
  const { scheme, colors, outline } = useTheme();

  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={minDate}
      max={maxDate}
      // The value is empty while it is incomplete.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        ...outline,
        boxSizing: 'border-box',
        minHeight: MIN_TOUCH_SIZE,
        paddingInline: spacing.md,
        borderStyle: 'solid',
        borderRadius: radii.control,
        fontFamily: fonts.bold,
        fontSize: 14,
        color: colors.text,
        backgroundColor: colors.surface,
        colorScheme: scheme,
      }}
    />
  );
}
