import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatUnreadLabel, UnreadDot } from '@/components/ui/UnreadDot';
import { createStyles, OUTLINE_WIDTH, radii, spacing } from '@/theme';

import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home-outline',
  Activity: 'mail-outline',
  Wallet: 'wallet-outline',
  Settings: 'person-outline',
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map(({ key, name, params }, index) => {
        const isSelected = index === state.index;
        const badge = descriptors[key]?.options.tabBarBadge;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={formatUnreadLabel(name, badge)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, params)}
            style={styles.tab}
          >
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              <Icon
                name={TAB_ICONS[name as keyof TabParamList]}
                color={isSelected ? 'surface' : 'text'}
              />
              {badge ? <UnreadDot style={styles.badge} /> : null}
            </View>
            <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  icon: {
    width: 52,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  selectedIcon: { backgroundColor: colors.text },
  badge: { position: 'absolute', top: 3, right: 8 },
}));
