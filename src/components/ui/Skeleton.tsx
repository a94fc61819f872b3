import type { PropsWithChildren, ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { spacing, useTheme } from '@/theme';

/** Groups SkeletonBlocks under one pulse animation and one "Loading" label. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, !isMotionReduced && styles.pulse]}
    >
      {children}
    </Animated.View>
  );
}

interface BlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({ height, width = '100%', radius = 8 }: BlockProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }} />;
}

const styles = css.create({
  group: { gap: spacing.lg },
  pulse: {
    animationName: { to: { opacity: 0.55 } },
    animationDuration: 800,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});
