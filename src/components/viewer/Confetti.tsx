import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { PALETTE } from '@/templates/artwork/palette';
import { lightTheme } from '@/theme';

const BURST_PIECE_COUNT = 44;
const BURST_DURATION_MS = 2800;
const BURST_COLORS = [PALETTE.lime, PALETTE.violet, PALETTE.rose, PALETTE.aqua, PALETTE.gold];

const STILL_PIECES: ViewStyle[] = [
  { left: '26%', top: '14%', backgroundColor: PALETTE.sky, transform: [{ rotate: '70deg' }] },
  { left: '7%', top: '19%', backgroundColor: PALETTE.lime, transform: [{ rotate: '-24deg' }] },
  { left: '87%', top: '15%', backgroundColor: PALETTE.peach, transform: [{ rotate: '18deg' }] },
  { left: '64%', top: '9%', backgroundColor: PALETTE.violet, transform: [{ rotate: '-52deg' }] },
  { left: '11%', top: '78%', backgroundColor: PALETTE.violet, transform: [{ rotate: '30deg' }] },
  { left: '84%', top: '77%', backgroundColor: PALETTE.yellow, transform: [{ rotate: '-35deg' }] },
];

export function StillConfetti(): ReactNode {
  return (
    <View aria-hidden style={styles.layer}>
      {STILL_PIECES.map((pieceStyle, index) => (
        <View key={index} style={[styles.piece, pieceStyle]} />
      ))}
    </View>
  );
}

/** Plays once, `delayMs` after mounting, from the middle of its parent. */
export function ConfettiBurst({ delayMs }: { delayMs: number }): ReactNode {
  const progress = useSharedValue(0);

  useEffect(() => {
    const burst = withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.linear });
    progress.set(withDelay(delayMs, burst));
  }, [delayMs, progress]);

  return (
    <View aria-hidden style={styles.layer}>
      {Array.from({ length: BURST_PIECE_COUNT }, (_, index) => (
        <BurstPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

interface PieceProps {
  index: number;
  progress: SharedValue<number>;
}

function BurstPiece({ index, progress }: PieceProps): ReactNode {
  const { width, height } = useWindowDimensions();
  // Multiples of an irrational number, modulo 1, spread evenly without a visible pattern.
  const driftX = (((index * Math.SQRT2) % 1) - 0.5) * width * 1.1;
  const riseY = (0.2 + ((index * Math.E) % 1) * 0.45) * height;
  const spinDegrees = (((index * Math.LN2) % 1) - 0.5) * 1600;
  const backgroundColor = BURST_COLORS[index % BURST_COLORS.length];

  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    // Drag slows the launch, while gravity accelerates the fall.
    const launch = 1 - Math.exp(-8 * time);
    return {
      opacity: interpolate(time, [0, 0.02, 0.8, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: driftX * launch + Math.sin(time * 10 + index) * 10 },
        { translateY: height * 0.9 * time ** 2 - riseY * launch },
        { rotate: `${index * 40 + spinDegrees * time}deg` },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        styles.piece,
        styles.burstOrigin,
        index % 3 === 0 && styles.roundPiece,
        { backgroundColor },
        motionStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { ...lightTheme.outline, position: 'absolute', width: 12, height: 24, borderRadius: 2 },
  roundPiece: { height: 12, borderRadius: 6 },
  burstOrigin: { left: '50%', top: '55%' },
});
