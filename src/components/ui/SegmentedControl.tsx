import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { formatUnreadLabel, UnreadDot } from './UnreadDot';

interface Props<Value> {
  options: readonly { value: Value; label: string; unreadCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={formatUnreadLabel(option.label, option.unreadCount)}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                style={styles.label}
                align="center"
                color={isSelected ? 'surface' : 'text'}
              >
                {option.label}
              </Text>
              {option.unreadCount ? <UnreadDot /> : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  control: {
    ...outline,
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  target: { flex: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    justifyContent: 'center',
    borderRadius: 12,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.text },
}));
