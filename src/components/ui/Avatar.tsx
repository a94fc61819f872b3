import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE, radii, type Tint } from '@/theme';
import { getInitials } from '@/utils/names';

import { IconTile } from './IconTile';
import { Text } from './Text';

const TINTS: Tint[] = [
  'tintOrange',
  'tintBlue',
  'tintViolet',
  'tintGreen',
  'tintYellow',
  'tintIndigo',
];

interface Props {
  name: string;
  size?: number;
}

export function Avatar({ name, size = MIN_TOUCH_SIZE }: Props): ReactNode {
  const initials = getInitials(name);
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);

  return (
    <IconTile
      icon={initials ? undefined : 'person-outline'}
      tint={TINTS[checksum % TINTS.length]}
      size={size}
      style={{ borderRadius: radii.pill }}
    >
      <Text
        aria-hidden
        variant="label"
        allowFontScaling={false}
        style={{ fontSize: size * 0.32, lineHeight: size / 2 }}
      >
        {initials}
      </Text>
    </IconTile>
  );
}
