import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { ActivityScreen } from '@/screens/activity/ActivityScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { WalletScreen } from '@/screens/wallet/WalletScreen';
import { useCountUnreadDropsQuery } from '@/store/api/drops';
import { useListFavoritesQuery } from '@/store/api/places';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { data: unreadCounts } = useCountUnreadDropsQuery();
  // Stores the favorites before the Place step first needs them, which may be offline.
  useListFavoritesQuery();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen
        name="Activity"
        component={ActivityScreen}
        options={{ tabBarBadge: unreadCounts && unreadCounts.sender + unreadCounts.recipient }}
      />
      <Tabs.Screen name="Wallet" component={WalletScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
