// The four bottom tabs.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { GaugeIcon, RouteIcon, SettingsIcon, UsersIcon } from '../components/icons';
import { useTheme } from '../context/ThemeContext';
import { DriversScreen } from '../screens/drivers/DriversScreen';
import { MeterScreen } from '../screens/meter/MeterScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';
import { fonts, sizes } from '../theme/theme';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();
const TAB_ICONS = {
  Meter: GaugeIcon,
  Trips: RouteIcon,
  Drivers: UsersIcon,
  Settings: SettingsIcon,
};

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        // Mounting a tab takes longer than a frame, so it happens at launch and not on the first tap.
        lazy: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon
            source={TAB_ICONS[route.name]}
            color={focused ? 'accent' : 'secondaryText'}
            size={24}
          />
        ),
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: sizes.tabBar + insets.bottom }],
      })}
    >
      <Tab.Screen name="Meter" component={MeterScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Drivers" component={DriversScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { elevation: 0, paddingTop: 2 },
  label: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
});
