import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import {
  createStyles,
  getForegroundColor,
  MIN_TOUCH_SIZE,
  radii,
  type Tint,
  useTheme,
} from '@/theme';

import { Icon, type IconName } from './Icon';

interface Props {
  icon?: IconName;
  tint?: Tint;
  size?: number;
  tiltDegrees?: number;
  style?: StyleProp<ViewStyle>;
  /** Content in place of `icon`, such as a step number. */
  children?: ReactNode;
}

export function IconTile({
  icon,
  tint = 'surface',
  size = MIN_TOUCH_SIZE,
  tiltDegrees = 0,
  style,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: (radii.tile * size) / MIN_TOUCH_SIZE,
    backgroundColor: colors[tint],
    transform: [{ rotate: `${tiltDegrees}deg` }],
  };

  return (
    <View style={[styles.tile, shape, style]}>
      {icon ? <Icon name={icon} size={size / 2} color={getForegroundColor(tint)} /> : children}
    </View>
  );
}

const useStyles = createStyles(({ outline }) => ({
  tile: { ...outline, alignItems: 'center', justifyContent: 'center' },
}));
