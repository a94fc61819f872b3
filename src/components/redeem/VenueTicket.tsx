import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Circle } from 'react-native-svg';

import { formatExpiry } from '@/components/drops/dropStatus';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { lightColors, radii, spacing, useTheme } from '@/theme';
import { formatCents } from '@/utils/money';

import { RedeemCode } from './RedeemCode';
import type { Gift } from './gift';

// Enough for a notch to cover the card's outline.
const NOTCH_OVERHANG = 2;

interface Props {
  gift: Gift;
  code: string;
  url: string;
}

/** The ticket that a partner venue's staff scan. */
export function VenueTicket({ gift, code, url }: Props): ReactNode {
  const qrSize = useIsCompactScreen() ? 132 : 160;

  return (
    <Card variant="hero" tiltDegrees={0.4} hasTape style={styles.ticket}>
      <View>
        <Text variant="amount" align="center">
          {formatCents(gift.amountCents)}
        </Text>
        <Text variant="bodyStrong" align="center">
          {gift.place.name}
        </Text>
      </View>
      <View style={styles.perforation}>
        <Notch centerX={2} />
        <View style={styles.fill}>
          <Divider />
        </View>
        <Notch centerX={16} />
      </View>
      <View accessible role="img" aria-label="QR code for the staff to scan" style={styles.qrCode}>
        <QRCode
          value={url}
          size={qrSize}
          color={lightColors.text}
          backgroundColor={lightColors.surface}
        />
      </View>
      <RedeemCode code={code} isProminent />
      <Text variant="secondary">{formatExpiry(gift.expiresAt)}</Text>
    </Card>
  );
}

function Notch({ centerX }: { centerX: number }): ReactNode {
  const { colors, outline } = useTheme();
  return (
    <Svg width={18} height={24}>
      <Circle
        cx={centerX}
        cy={12}
        r={11}
        fill={colors.background}
        stroke={colors.outline}
        strokeWidth={outline.borderWidth}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ticket: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    marginHorizontal: -spacing.xl - NOTCH_OVERHANG,
    marginBottom: -spacing.sm,
  },
  fill: { flex: 1 },
  qrCode: { padding: spacing.lg, borderRadius: radii.tile, backgroundColor: lightColors.surface },
});
