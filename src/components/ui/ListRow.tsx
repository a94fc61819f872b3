import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

// Multiplied by the font scale, so with large text `action` and `trailing` wrap below the title.
const MIN_TEXT_WIDTH = 88;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Non-interactive content at the end of the row, such as a badge or a chevron. */
  trailing?: ReactNode;
  /** A control beside the row, which screen readers reach separately. */
  action?: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
  /** The line limit of `title` and of `subtitle`; 0 for none. */
  maxLineCount?: number;
  'aria-label'?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  action,
  onPress,
  isSelected,
  maxLineCount = 2,
  'aria-label': accessibleLabel,
}: ListRowProps): ReactNode {
  const reservedWidth = {
    flexBasis: MIN_TEXT_WIDTH * Math.min(useWindowDimensions().fontScale, 2),
  };
  const content = (
    <>
      {leading}
      <View style={[styles.text, Boolean(trailing) && reservedWidth]}>
        <Text variant="bodyStrong" numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={accessibleLabel}
          aria-selected={isSelected}
          onPress={onPress}
          style={[styles.content, reservedWidth]}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibleLabel} style={[styles.content, reservedWidth]}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const WRAPPING_ROW = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'flex-end',
} as const;

const styles = StyleSheet.create({
  row: { ...WRAPPING_ROW, columnGap: spacing.sm },
  content: {
    ...WRAPPING_ROW,
    flexGrow: 1,

    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, flexBasis: 0 },
  action: { paddingVertical: spacing.sm },
});
