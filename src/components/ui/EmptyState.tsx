import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { spacing, type Tint } from '@/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import type { IconName } from './Icon';
import { Stamp } from './Stamp';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tint?: Tint;
  /** The button for what to do next. */
  action?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tint = 'tintYellow',
  action,
}: Props): ReactNode {
  const width = useIsCompactScreen() ? 132 : 200;

  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.illustration, { width }]}>
        <Card tint="tintBlue" style={styles.backCard} />
        <Card tint={tint} style={styles.frontCard}>
          <View style={styles.addressLines}>
            <Divider />
            <Divider />
          </View>
          <Stamp icon={icon} width={width * 0.3} />
        </Card>
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
  },
  illustration: { aspectRatio: 1.5, marginBottom: spacing.lg },
  backCard: { position: 'absolute', inset: 2, transform: [{ rotate: '-8deg' }] },
  frontCard: {
    flex: 1,
    flexDirection: 'row',
    padding: spacing.md,
    transform: [{ rotate: '3deg' }],
  },
  addressLines: { flex: 1, justifyContent: 'flex-end', gap: spacing.lg, padding: spacing.sm },
  message: { maxWidth: 290 },
  action: { marginTop: spacing.md, minWidth: 140, gap: spacing.sm },
});
