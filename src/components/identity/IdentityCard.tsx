import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Stamp } from '@/components/ui/Stamp';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

import { IDENTITY_BADGES } from './identityStatus';

const APPEARANCES = {
  pending: {
    tint: 'tintYellow',
    icon: 'hourglass-outline',
    title: 'We’re checking your ID',
    message: 'You don’t have to wait here. The result will show in your Wallet too.',
  },
  verified: {
    tint: 'tintGreen',
    icon: 'shield-checkmark-outline',
    title: 'You’re verified',
    message: 'You can now send without a daily limit, add more funds and withdraw.',
  },
} as const;

interface Props {
  status: keyof typeof APPEARANCES;
  name: string;
}

export function IdentityCard({ status, name }: Props): ReactNode {
  const { tint, icon, title, message } = APPEARANCES[status];

  return (
    <Card variant="hero" tint={tint} tiltDegrees={-0.6} hasTape style={styles.card}>
      <View style={styles.holder}>
        <View style={styles.name}>
          <Badge label={IDENTITY_BADGES[status].label} />
          <Text variant="handwriting" numberOfLines={2}>
            {name}
          </Text>
        </View>
        <Stamp icon={icon} />
      </View>
      <Divider />
      <View accessible aria-live="polite" style={styles.text}>
        <Text variant="title">{title}</Text>
        <Text variant="secondary">{message}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  holder: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  text: { gap: spacing.xs },
});
