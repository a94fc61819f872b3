import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radii, spacing, type Tint, useTheme } from '@/theme';

import { Tape } from './Tape';

interface Props extends ViewProps {
  variant?: 'regular' | 'hero';
  tint?: Tint;
  /** Between -1 and 1. */
  tiltDegrees?: number;
  hasTape?: boolean;
}

export function Card({
  variant = 'regular',
  tint = 'surface',
  tiltDegrees = 0,
  hasTape = false,
  style,
  children,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const appearance = {
    backgroundColor: colors[tint],
    transform: [{ rotate: `${tiltDegrees}deg` }],
  };

  return (
    <View style={[styles[variant], appearance, hasTape && styles.tapeMargin, style]} {...props}>
      {children}
      {hasTape && <Tape />}
    </View>
  );
}

const useStyles = createStyles(({ outline }) => ({
  regular: { ...outline, borderRadius: radii.card, padding: spacing.lg },
  hero: { ...outline, borderRadius: radii.hero, padding: spacing.xl },
  tapeMargin: { marginTop: spacing.sm },
}));
