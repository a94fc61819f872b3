import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { playTapHaptic } from '@/services/haptics';
import { createStyles, MIN_TOUCH_SIZE, radii } from '@/theme';

import { Touchable } from './Touchable';

interface Props {
  /** Read by screen readers; not displayed. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: Props): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  function toggleValue(): void {
    playTapHaptic();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={toggleValue}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, isOn && styles.thumbOn, !isMotionReduced && transitions.slide]}
        />
      </View>
    </Touchable>
  );
}

const transitions = css.create({
  slide: { transitionProperty: 'transform', transitionDuration: 150 },
});

const useStyles = createStyles(({ colors, outline }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    ...outline,
    width: 51,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    ...outline,
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    transform: [{ translateX: 0 }],
  },
  thumbOn: {
    borderColor: colors.onAccent,
    backgroundColor: colors.onAccent,
    transform: [{ translateX: 20 }],
  },
}));
