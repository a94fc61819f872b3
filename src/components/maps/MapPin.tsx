import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from '@/components/ui/Icon';
import { lightColors, lightTheme, MIN_TOUCH_SIZE, OUTLINE_WIDTH, radii, type Tint } from '@/theme';

export const PIN_SIZE = { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE };
export const DOT_SIZE = { width: 12, height: 12 };

interface Props {
  icon: IconName;
  tint: Tint;
}

export function MapPin({ icon, tint }: Props): ReactNode {
  return (
    // Android sizes a marker's bitmap by its first native child.
    <View collapsable={false} style={PIN_SIZE}>
      <Svg {...PIN_SIZE}>
        <Path
          d="M22 43 L10.7 31.7 A16 16 0 1 1 33.3 31.7 Z"
          fill={lightColors[tint]}
          stroke={lightColors.outline}
          strokeWidth={OUTLINE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={18} color="onAccent" />
      </View>
    </View>
  );
}

export function MapDot({ tint }: Pick<Props, 'tint'>): ReactNode {
  return <View style={[styles.dot, { backgroundColor: lightColors[tint] }]} />;
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: 41,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { ...DOT_SIZE, ...lightTheme.outline, borderRadius: radii.pill },
});
