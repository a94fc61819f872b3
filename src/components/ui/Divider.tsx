import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '@/theme';

/** A dashed line. It is an SVG because iOS cannot dash a single border. */
export function Divider(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={2}>
      <Line x1={0} x2="100%" y1={1} y2={1} stroke={colors.divider} strokeDasharray="3 3" />
    </Svg>
  );
}
