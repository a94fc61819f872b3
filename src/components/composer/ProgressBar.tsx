import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, radii } from '@/theme';

interface Props {
  /** From 0 to 1. */
  progress: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${progress * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  track: {
    ...outline,
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1, backgroundColor: colors.text },
}));
