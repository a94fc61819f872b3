import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, getForegroundColor, radii, type Tint, useTheme } from '@/theme';

import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tint?: Tint;
}

export function Badge({ label, tint = 'surface' }: BadgeProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      <Text
        variant="overline"
        color={getForegroundColor(tint)}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ outline }) => ({
  badge: { ...outline, borderRadius: radii.pill, paddingHorizontal: 9, paddingVertical: 2 },
  label: { fontSize: 11, letterSpacing: 0.5 },
}));
