import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { Text } from '@/components/ui/Text';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { createStyles, fonts, MIN_TOUCH_SIZE, spacing, type Tint, useTheme } from '@/theme';

const MAX_LARGE_TEXT_LENGTH = 6;

interface Props {
  caption: string;
  hint: string;
  tint: Tint;
  /** The amount as typed, without the dollar sign. */
  text: string;
  onChangeText: (text: string) => void;
  error?: string;
  /** Set beside a Keypad. Pasting and hardware keyboards still work. */
  isSystemKeyboardHidden?: boolean;
}

export function AmountCard({
  caption,
  hint,
  tint,
  text,
  onChangeText,
  error,
  isSystemKeyboardHidden = false,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const isCompact = useIsCompactScreen();

  return (
    <Card
      variant={isCompact ? 'regular' : 'hero'}
      tint={error ? 'surface' : tint}
      hasTape={!isCompact}
      style={[styles.card, isCompact && styles.compactCard, Boolean(error) && styles.invalid]}
    >
      {!isCompact && (
        <Text variant="overline" align="center" numberOfLines={2}>
          {caption}
        </Text>
      )}
      <TextInput
        aria-label="Amount"
        inputMode={isSystemKeyboardHidden ? 'none' : 'decimal'}
        autoComplete="off"
        keyboardAppearance={scheme}
        allowFontScaling={false}
        placeholder="$0"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.brand}
        value={text && `$${text}`}
        onChangeText={(newText) => onChangeText(newText.replace(/^\$+/, ''))}
        style={[
          styles.input,
          text.length > MAX_LARGE_TEXT_LENGTH && styles.longInput,
          isCompact && styles.compactInput,
        ]}
      />
      {error ? (
        <ErrorText message={error} align="center" />
      ) : (
        <Text variant="secondary" align="center">
          {hint}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  compactCard: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  invalid: { borderColor: colors.danger },
  input: {
    height: 80,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.serif,
    fontSize: 64,
    includeFontPadding: false,
    color: colors.text,
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  longInput: { fontSize: 48 },
  compactInput: { height: MIN_TOUCH_SIZE, fontSize: 36 },
}));
