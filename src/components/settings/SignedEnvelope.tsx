import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Postage } from '@/components/ui/Postage';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/session/ProfileContext';
import { spacing } from '@/theme';
import { countCodePoints } from '@/utils/text';

const MAX_SHORT_NAME_LENGTH = 14;

interface Props extends PropsWithChildren {
  name: string;
}

/** An envelope signed with `name` and postmarked on the day that the user joined. */
export function SignedEnvelope({ name, children }: Props): ReactNode {
  const { createdAt } = useProfile();
  const signature = name.trim();

  return (
    <Card variant="hero" tint="tintYellow" tiltDegrees={-0.8} hasTape style={styles.card}>
      <View style={styles.top}>
        <Text variant="overline" style={styles.label}>
          From
        </Text>
        <Postage icon="heart-outline" city="Pinpost" date={createdAt} />
      </View>
      <Text
        variant="handwriting"
        color={signature ? 'text' : 'textSecondary'}
        numberOfLines={2}
        style={countCodePoints(signature) <= MAX_SHORT_NAME_LENGTH && styles.shortSignature}
      >
        {signature || 'you'}
      </Text>
      <Divider />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.lg },
  top: { flexDirection: 'row', alignItems: 'flex-end' },
  label: { flex: 1 },
  shortSignature: { fontSize: 42, lineHeight: 52 },
});
