import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { lightColors, lightTheme, OUTLINE_WIDTH, radii, ThemeContext } from '@/theme';

const VIEW_BOX_WIDTH = 350;
const VIEW_BOX_HEIGHT = 230;
const FLAP_FILL = '#FFE67C';
const LINING_FILL = '#F3CE58';
const BACK_PATH = 'M21 1H329A20 20 0 0 1 349 21V209H1V21A20 20 0 0 1 21 1Z';
const POCKET_PATH =
  'M7 7L175 135L343 7A20 20 0 0 1 349 21V209A20 20 0 0 1 329 229H21A20 20 0 0 1 1 209V21A20 20 0 0 1 7 7Z';
const FOLDS_PATH = 'M7 223L141 109M343 223L209 109';
const CLOSED_FLAP_PATH = 'M21 1H329A20 20 0 0 1 343 7L175 135L7 7A20 20 0 0 1 21 1Z';
const OPEN_FLAP_PATH = 'M7 229L163 110Q175 101 187 110L343 229Z';
// The open flap starts below the top edge, where the rounded corners meet the pocket.
const OPEN_FLAP_OVERLAP = 8;
const CARD_INSET = 12;

const ENVELOPE_ASPECT_RATIO = VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT;

interface Props extends PropsWithChildren {
  width: number;
  /**
   * 0, the default, is sealed. The seal is gone at 0.2, the flap is open at 0.55, and at 1
   * `children` have risen by 60% of the envelope's height. Animate from 1 to 0 to seal it.
   */
  openProgress?: SharedValue<number>;
}

/** The back of an envelope. `children` is the card inside, clipped at the bottom edge. */
export function Envelope({ width, openProgress, children }: Props): ReactNode {
  const scale = width / VIEW_BOX_WIDTH;
  const height = VIEW_BOX_HEIGHT * scale;
  const sealSize = 76 * scale;

  const sealStyle = useAnimatedStyle(() => {
    const progress = openProgress?.get() ?? 0;
    return {
      opacity: interpolate(progress, [0.1, 0.2], [1, 0], 'clamp'),
      transform: [{ scale: interpolate(progress, [0, 0.06, 0.2], [1, 0.88, 1.5], 'clamp') }],
    };
  });
  const closedFlapStyle = useAnimatedStyle(() =>
    getFlapStyle(interpolate(openProgress?.get() ?? 0, [0.17, 0.36], [1, 0], 'clamp')),
  );
  const openFlapStyle = useAnimatedStyle(() =>
    getFlapStyle(interpolate(openProgress?.get() ?? 0, [0.36, 0.55], [0, 1], 'clamp')),
  );
  const cardStyle = useAnimatedStyle(() => {
    const rise = interpolate(openProgress?.get() ?? 0, [0.5, 1], [0, 0.6], 'clamp');
    return { transform: [{ translateY: -rise * height }] };
  });

  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
      <Animated.View
        style={[styles.openFlap, { top: OPEN_FLAP_OVERLAP * scale - height }, openFlapStyle]}
      >
        <Layer width={width}>
          <Path d={OPEN_FLAP_PATH} fill={FLAP_FILL} />
        </Layer>
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <Layer width={width}>
          <Path d={BACK_PATH} fill={LINING_FILL} />
        </Layer>
      </View>
      <View style={[styles.cardClip, { top: -height, paddingTop: height + CARD_INSET * scale }]}>
        <Animated.View style={cardStyle}>{children}</Animated.View>
      </View>
      <View style={StyleSheet.absoluteFill}>
        <Layer width={width}>
          <Path d={POCKET_PATH} fill={lightColors.tintYellow} />
          <Path d={FOLDS_PATH} />
        </Layer>
      </View>
      <Animated.View style={[styles.closedFlap, closedFlapStyle]}>
        <Layer width={width}>
          <Path d={CLOSED_FLAP_PATH} fill={FLAP_FILL} />
        </Layer>
      </Animated.View>
      <Animated.View
        style={[styles.seal, { top: 97 * scale, width: sealSize, height: sealSize }, sealStyle]}
      >
        <ThemeContext value={lightTheme}>
          <Icon name="location-outline" size={sealSize * 0.48} />
        </ThemeContext>
      </Animated.View>
    </View>
  );
}

/** A zero scale has no inverse matrix, so an edge-on flap is hidden by its opacity instead. */
function getFlapStyle(scaleY: number): { opacity: number; transform: [{ scaleY: number }] } {
  'worklet';
  return { opacity: scaleY > 0 ? 1 : 0, transform: [{ scaleY: Math.max(scaleY, 0.01) }] };
}

function Layer({ width, children }: PropsWithChildren<{ width: number }>): ReactNode {
  return (
    <Svg
      width={width}
      height={width / ENVELOPE_ASPECT_RATIO}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
    >
      <G
        fill="none"
        stroke={lightColors.outline}
        strokeWidth={(OUTLINE_WIDTH * VIEW_BOX_WIDTH) / width}
        strokeLinejoin="round"
      >
        {children}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  openFlap: { position: 'absolute', transformOrigin: 'bottom' },
  closedFlap: { position: 'absolute', transformOrigin: 'top' },
  cardClip: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 2 * OUTLINE_WIDTH,
    alignItems: 'center',
    overflow: 'hidden',
  },
  seal: {
    ...lightTheme.outline,
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: lightColors.tintViolet,
  },
});
