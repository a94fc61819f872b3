import { type ReactNode, use, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { CONTROL_HEIGHT, createStyles, fonts, radii, spacing, useTheme } from '@/theme';

import { ErrorText } from './ErrorText';
import { SheetContext } from './Sheet';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, where the placeholder says the same. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { SheetTextInput } = useServices();
  const Input = use(SheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <Input
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.brand}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {trailing}
      </View>
      {hint && !error ? <Text variant="secondary">{hint}</Text> : <ErrorText message={error} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  field: { gap: 6 },
  box: {
    ...outline,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top' },
}));
