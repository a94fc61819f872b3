import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { lightColors, OUTLINE_WIDTH, useTheme } from '@/theme';

export const SKY_SIZE = { width: 350, height: 320 };

const CLOUD_PATH = 'M16 40a15 15 0 0 1 0 -30a21 21 0 0 1 39 -3a16.5 16.5 0 1 1 7 33Z';
const SPARKLE_PATH = 'M0 -13Q2 -2 13 0Q2 2 0 13Q-2 2 -13 0Q-2 -2 0 -13Z';
const TRAIL_PATH = 'M14 296C60 304 128 284 122 246C117 216 72 228 84 254C98 282 176 236 168 190';

/** The backdrop of the flying envelope: a disc of sky, clouds and the flight's trail. */
export function Sky(): ReactNode {
  const { colors } = useTheme();

  return (
    <Svg {...SKY_SIZE}>
      <G stroke={colors.outline} strokeWidth={OUTLINE_WIDTH} strokeLinejoin="round">
        <Circle cx={175} cy={165} r={138} fill={colors.tintBlue} />
        <Circle cx={84} cy={78} r={28} fill={lightColors.tintOrange} />
        <Path d={CLOUD_PATH} transform="translate(14 84)" fill={colors.surface} />
        <Path d={CLOUD_PATH} transform="translate(246 222)" fill={colors.surface} />
        <Path d={SPARKLE_PATH} transform="translate(226 16)" fill={colors.tintViolet} />
        <Path d={SPARKLE_PATH} transform="translate(72 184)" fill={colors.accent} />
        <Path d={SPARKLE_PATH} transform="translate(206 266)" fill={colors.tintViolet} />
        <Path
          d={TRAIL_PATH}
          fill="none"
          strokeWidth={2}
          strokeDasharray="7 7"
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}
