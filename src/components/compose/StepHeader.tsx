import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Header } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { COMPOSE_STEPS, type ComposeStep } from '@/navigation/composeFlow';
import { createStyles, radii, spacing } from '@/theme';

interface Props {
  step: ComposeStep;
  title: string;
}

export function StepHeader({ step, title }: Props): ReactNode {
  const styles = useStyles();
  const stepIndex = COMPOSE_STEPS.indexOf(step);
  const counter = (
    <View
      accessible
      aria-label={`Step ${stepIndex + 1} of ${COMPOSE_STEPS.length}`}
      style={styles.counter}
    >
      <Text variant="label" maxFontSizeMultiplier={1.4}>
        {stepIndex + 1}/{COMPOSE_STEPS.length}
      </Text>
    </View>
  );

  return (
    <>
      <Header overline="New Drop" title={title} trailing={counter} />
      <View style={styles.progress}>
        {COMPOSE_STEPS.map((name, index) => (
          <View
            key={name}
            style={[
              styles.segment,
              index < stepIndex && styles.completed,
              index === stepIndex && styles.current,
            ]}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  counter: {
    ...outline,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: 12,
    backgroundColor: colors.tintYellow,
    transform: [{ rotate: '4deg' }],
  },
  progress: { flexDirection: 'row', gap: 6 },
  segment: {
    ...outline,
    flex: 1,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  completed: { backgroundColor: colors.outline },
  current: { backgroundColor: colors.accent },
}));
