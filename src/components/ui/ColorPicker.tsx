import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, radii, SCREEN_MARGIN } from '@/theme';

import { Touchable } from './Touchable';

interface Props<Name extends string> {
  label: string;
  /** At most seven colours, by the name that screen readers announce. */
  colors: Record<Name, string>;
  value: Name | null;
  onChange: (name: Name) => void;
}

export function ColorPicker<Name extends string>({
  label,
  colors,
  value,
  onChange,
}: Props<Name>): ReactNode {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {(Object.keys(colors) as Name[]).map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={[styles.target, name === value && styles.selected]}
        >
          <View style={[styles.swatch, { backgroundColor: colors[name] }]} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  // Seven targets fit a 320-point screen only by using its margins.
  row: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    marginHorizontal: 6 - SCREEN_MARGIN,
  },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { borderWidth: 2.5, borderColor: colors.outline },
  swatch: { ...outline, width: 32, height: 32, borderRadius: radii.pill },
}));
