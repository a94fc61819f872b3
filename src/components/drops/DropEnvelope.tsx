import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CATEGORIES } from '@/components/places/categories';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Postage } from '@/components/ui/Postage';
import { Stamp } from '@/components/ui/Stamp';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { DropSummary } from '@/store/api/generated';
import { spacing } from '@/theme';
import { formatCentsShort } from '@/utils/money';
import { getCounterpartName } from '@/utils/recipients';
import { joinDetails } from '@/utils/text';

import { getExpiryWarning, getStatusBadge, isSealed, SEALED_APPEARANCE } from './dropStatus';

export const ENVELOPE_HEIGHT = 160;

// The width of the margins and the postage, and the average width of a handwritten character.
const RESERVED_WIDTH = 244;
const CHARACTER_WIDTH = 12;

interface Props {
  drop: DropSummary;
  tiltDegrees: number;
}

export function DropEnvelope({ drop, tiltDegrees }: Props): ReactNode {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const name = getCounterpartName(drop);
  const hasRoomForPostmark = name.length * CHARACTER_WIDTH * fontScale <= width - RESERVED_WIDTH;
  const isSender = drop.role === 'sender';
  const { icon, tint } =
    drop.place && !isSealed(drop) ? CATEGORIES[drop.place.category] : SEALED_APPEARANCE;
  const expiryWarning = isSender ? null : getExpiryWarning(drop);

  return (
    <Touchable
      onPress={() =>
        navigation.navigate(isSender ? 'DropDetail' : 'DropViewer', { dropId: drop.id })
      }
      style={styles.target}
    >
      <Card tint={drop.refundedAt ? 'surface' : tint} tiltDegrees={tiltDegrees} style={styles.card}>
        <View style={styles.top}>
          <View style={styles.fill}>
            <Text variant="overline">{isSender ? 'To' : 'From'}</Text>
            <Text variant="handwriting" numberOfLines={2}>
              {name}
            </Text>
          </View>
          {hasRoomForPostmark ? (
            <Postage
              icon={icon}
              city={drop.place?.city ?? ''}
              date={drop.sentAt ?? drop.deliverAt ?? drop.updatedAt}
            />
          ) : (
            <Stamp icon={icon} />
          )}
        </View>
        <View style={styles.bottom}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.fill}>
            {isSealed(drop)
              ? 'Tap to open'
              : joinDetails(formatCentsShort(drop.amountCents ?? 0), drop.place?.name)}
          </Text>
          <View style={styles.badges}>
            {drop.unreadReplyCount > 0 && (
              <Badge label={`${drop.unreadReplyCount} unread`} tint="accent" />
            )}
            {expiryWarning && <Badge label={expiryWarning} tint="tintViolet" />}
            <Badge {...getStatusBadge(drop)} />
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginBottom: spacing.lg },
  card: { minHeight: ENVELOPE_HEIGHT, justifyContent: 'space-between', gap: spacing.xs },
  top: { flexDirection: 'row' },
  bottom: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  badges: { alignItems: 'flex-end', gap: spacing.xs },
  fill: { flex: 1 },
});
