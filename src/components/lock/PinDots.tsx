import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { ErrorText } from '@/components/ui/ErrorText';
import { createStyles, radii, spacing, textVariants } from '@/theme';

interface Props {
  dotCount: number;
  filledCount: number;
  error: string | null;
}

export function PinDots({ dotCount, filledCount, error }: Props): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  return (
    <View style={styles.container}>
      <Animated.View
        accessible
        role="status"
        aria-live="polite"
        aria-label={`${filledCount} of ${dotCount} digits entered`}
        style={[styles.dots, error !== null && !isMotionReduced && animations.shake]}
      >
        {Array.from({ length: dotCount }, (_, index) => (
          <View key={index} style={[styles.dot, index < filledCount && styles.filled]} />
        ))}
      </Animated.View>
      <View style={styles.error}>
        <ErrorText message={error} align="center" />
      </View>
    </View>
  );
}

const animations = css.create({
  shake: {
    animationName: {
      '25%': { transform: [{ translateX: -8 }] },
      '75%': { transform: [{ translateX: 8 }] },
    },
    animationDuration: 120,
    animationIterationCount: 3,
  },
});

const useStyles = createStyles(({ colors, outline }) => ({
  container: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  dots: { flexDirection: 'row', gap: spacing.lg },
  dot: {
    ...outline,
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  filled: { backgroundColor: colors.text },
  // Reserves a line, so that the keypad does not move when an error appears.
  error: { minHeight: textVariants.label.lineHeight },
}));
