import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, onPress, icon, isSelected = false, style }: Props): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'surface' : 'text';

  return (
    <Touchable aria-selected={isSelected} onPress={onPress} style={[styles.target, style]}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row that extends over the screen's margins. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    ...outline,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
}));
