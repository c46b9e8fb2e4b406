import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Route from 'lucide-react-native/icons/route';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import type { TabRoutes } from '@/constants/routes';
import { Size, Space, Typography } from '@/constants/theme';
import { BadgesScreen } from '@/features/badges/screens/badges-screen';
import { useRefresh } from '@/features/home/hooks/use-refresh';
import { HomeScreen } from '@/features/home/screens/home-screen';
import { ProfileScreen } from '@/features/profile/screens/profile-screen';
import { RunsScreen } from '@/features/runs/screens/runs-screen';
import { ShopScreen } from '@/features/shop/screens/shop-screen';
import { ConnectionBanner } from '@/features/sync/components/connection-banner';
import { useDevice } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Home: PawPrint,
  Runs: Route,
  Badges: Award,
  Shop: ShoppingBag,
  Profile: UserRound,
};

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useDevice();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.fill, { paddingTop: insets.top }]}>
      <ConnectionBanner />
      <Tabs.Navigator
        screenListeners={{ tabPress: () => haptics.play('select') }}
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarButtonTestID: `tab-${route.name}`,
          tabBarActiveTintColor: colors.text,
          tabBarInactiveTintColor: colors.textMuted,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: styles.label,
          tabBarAllowFontScaling: false,
          tabBarStyle: [styles.bar, { height: Size.tabBar + insets.bottom }],
          tabBarIcon: ({ focused }) => (
            <Icon
              icon={TAB_ICONS[route.name]}
              size={Size.iconLarge}
              color={focused ? 'accent' : 'textMuted'}
            />
          ),
        })}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Runs" component={Runs} />
        <Tabs.Screen name="Badges" component={BadgesScreen} />
        <Tabs.Screen name="Shop" component={ShopScreen} />
        <Tabs.Screen name="Profile" component={ProfileScreen} />
      </Tabs.Navigator>
    </View>
  );
}

function Runs(): ReactElement {
  return <RunsScreen onRefresh={useRefresh()} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { elevation: 0, paddingTop: Space.xxs },
  label: { ...Typography.tag, fontWeight: 'normal' },
});
