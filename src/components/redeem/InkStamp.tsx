import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { createStyles, spacing } from '@/theme';

/** A rubber-stamp imprint, which scales down onto its parent on mount. */
export function InkStamp({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View style={!isMotionReduced && animations.entrance}>
      <View style={styles.outerFrame}>
        <View style={styles.innerFrame}>
          <Text variant="heading" maxFontSizeMultiplier={1.4} style={styles.label}>
            {label}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

const animations = css.create({
  entrance: {
    animationName: {
      from: { opacity: 0, transform: [{ scale: 2.2 }] },
      to: { opacity: 1, transform: [{ scale: 1 }] },
    },
    animationDuration: 320,
    animationTimingFunction: 'ease-in',
  },
});

const useStyles = createStyles(({ outline }) => ({
  outerFrame: {
    ...outline,
    borderWidth: 2.5,
    padding: 2,
    borderRadius: 10,
    transform: [{ rotate: '-4deg' }],
  },
  innerFrame: {
    ...outline,
    borderWidth: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: 6,
  },
  label: { letterSpacing: 1, textTransform: 'uppercase' },
}));
