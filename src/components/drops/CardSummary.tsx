import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageThumbnail } from '@/components/card/PageThumbnail';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import type { DropDetail } from '@/store/api/generated';
import { spacing } from '@/theme';
import { formatCents } from '@/utils/money';
import { formatCount } from '@/utils/text';

interface Props {
  drop: DropDetail;
}

export function CardSummary({ drop }: Props): ReactNode {
  const navigation = useNavigation();
  const thumbnailWidth = useIsCompactScreen() ? 88 : 116;
  const [firstPage] = drop.pages;
  if (!firstPage) {
    return null;
  }

  return (
    <Card variant="hero" tint="tintIndigo" tiltDegrees={-0.5} hasTape style={styles.card}>
      <PageThumbnail
        page={firstPage}
        media={drop.media}
        width={thumbnailWidth}
        style={styles.thumbnail}
      />
      <View style={styles.details}>
        <Text variant="cardHeadline">{formatCents(drop.amountCents ?? 0)}</Text>
        <Text variant="bodyStrong" numberOfLines={3}>
          {drop.place?.name}
        </Text>
        <Button
          label={`View ${formatCount(drop.pages.length, 'page')}`}
          variant="outline"
          size="small"
          onPress={() => navigation.navigate('DropViewer', { dropId: drop.id }, { pop: true })}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  thumbnail: { transform: [{ rotate: '-3deg' }] },
  details: { flex: 1, alignItems: 'flex-start' },
  button: { marginTop: spacing.md },
});
