import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { ColorPicker } from '@/components/ui/ColorPicker';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { spacing, useTheme } from '@/theme';

import { type Brush, BRUSH_WIDTHS, INK_COLORS } from './strokes';

const ICON_SIZE = 24;
// Ionicons has no eraser.
const ERASER_PATH =
  'M20 20H8l-4.5-4.5a1.5 1.5 0 0 1 0-2L13 4a1.5 1.5 0 0 1 2 0l5.5 5.5a1.5 1.5 0 0 1 0 2L12 20M8 9l7.5 7.5';

interface Props extends PropsWithChildren {
  brush: Brush;
  onChange: (brush: Brush) => void;
}

/** `children` appear at the end of the row of widths. */
export function BrushPicker({ brush, onChange, children }: Props): ReactNode {
  const { colors } = useTheme();

  return (
    <>
      <ColorPicker
        label="Ink colour"
        colors={INK_COLORS}
        value={brush.isEraser ? null : brush.colorName}
        onChange={(colorName) => onChange({ ...brush, colorName, isEraser: false })}
      />
      <View style={styles.row}>
        <View role="radiogroup" aria-label="Brush width" style={[styles.row, styles.widths]}>
          {Object.entries(BRUSH_WIDTHS).map(([name, width]) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={width === brush.width}
              onPress={() => onChange({ ...brush, width })}
            >
              <IconTile tint={width === brush.width ? 'tintViolet' : 'surface'}>
                <Svg width={ICON_SIZE} height={ICON_SIZE}>
                  <Circle cx="50%" cy="50%" r={width / 5} fill={colors.text} />
                </Svg>
              </IconTile>
            </Touchable>
          ))}
        </View>
        <Touchable
          role="switch"
          aria-label="Eraser"
          aria-checked={brush.isEraser}
          onPress={() => onChange({ ...brush, isEraser: !brush.isEraser })}
        >
          <IconTile tint={brush.isEraser ? 'tintViolet' : 'surface'}>
            <Svg width={ICON_SIZE} height={ICON_SIZE}>
              <Path
                d={ERASER_PATH}
                fill="none"
                stroke={colors.text}
                strokeWidth={1.5}
                strokeLinecap="round"
              />
            </Svg>
          </IconTile>
        </Touchable>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  widths: { flex: 1 },
});
