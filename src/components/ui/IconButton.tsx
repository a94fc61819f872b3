import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, type Tint } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** Read by screen readers; not displayed. */
  label: string;
  onPress: () => void;
  /** Draws the icon on an outlined tile of this colour. */
  tint?: Tint;
  /** The colour of an icon without a tile. */
  color?: ColorName;
  tiltDegrees?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tint,
  color,
  tiltDegrees,
  disabled,
}: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
      {tint ? (
        <IconTile icon={icon} tint={tint} tiltDegrees={tiltDegrees} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
