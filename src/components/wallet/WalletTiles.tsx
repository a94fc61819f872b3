import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { BankLinkPublic } from '@/store/api/generated';
import { useListBankLinksQuery } from '@/store/api/wallet';
import { spacing, type Tint } from '@/theme';
import { formatCount } from '@/utils/text';
import { formatAccountName } from '@/utils/transfers';

const MIN_TILE_WIDTH = 130;
const MIN_WINDOW_WIDTH_WITH_ICONS = 360;

interface TileProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tint: Tint;
  onPress: () => void;
}

function describeBanks(bankLinks?: BankLinkPublic[]): Pick<TileProps, 'title' | 'subtitle'> {
  if (!bankLinks) {
    return { title: 'Bank', subtitle: 'Linked accounts' };
  }
  if (bankLinks.length > 1) {
    return { title: 'Banks', subtitle: formatCount(bankLinks.length, 'account') };
  }
  return bankLinks[0]
    ? { title: 'Bank', subtitle: formatAccountName(bankLinks[0]) }
    : { title: 'Link bank', subtitle: 'With Plaid' };
}

export function WalletTiles(): ReactNode {
  const navigation = useNavigation();
  const bankLinks = useListBankLinksQuery().data?.items;

  return (
    <View style={styles.tiles}>
      <Tile
        {...describeBanks(bankLinks)}
        icon="business-outline"
        tint="tintGreen"
        onPress={() => navigation.navigate('BankAccounts')}
      />
      <Tile
        title="Statements"
        subtitle="Monthly PDFs"
        icon="document-text-outline"
        tint="tintOrange"
        onPress={() => navigation.navigate('Statements')}
      />
    </View>
  );
}

function Tile({ title, subtitle, icon, tint, onPress }: TileProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  // With large text, each tile wraps onto its own row.
  const minWidth = MIN_TILE_WIDTH * Math.min(fontScale, 2);

  return (
    <Touchable onPress={onPress} style={[styles.fill, { minWidth }]}>
      <Card tint={tint} style={styles.card}>
        <View style={styles.fill}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary">{subtitle}</Text>
        </View>
        {width >= MIN_WINDOW_WIDTH_WITH_ICONS && <Icon name={icon} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fill: { flex: 1 },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
  },
});
