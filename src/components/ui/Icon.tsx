import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { type ColorName, useTheme } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFontAssets = Ionicons.font;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = 'text' }: Props): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
