import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { spacing, type Tint } from '@/theme';

import { Card } from './Card';
import type { IconName } from './Icon';
import { Stamp } from './Stamp';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  tint: Tint;
  title: string;
  message: string;
}

/** A taped and stamped card that introduces a screen. `children` appear below the text. */
export function IntroCard({ icon, tint, title, message, children }: Props): ReactNode {
  const isCompact = useIsCompactScreen();

  return (
    <Card variant="hero" tint={tint} tiltDegrees={-0.6} hasTape style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant={isCompact ? 'heading' : 'title'}>{title}</Text>
          <Text variant="secondary">{message}</Text>
        </View>
        <Stamp icon={icon} tint={tint === 'tintOrange' ? 'tintYellow' : 'tintOrange'} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
