// The root stack. It opens on Connect until a meter is paired.

import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useRuntime } from '../context/RuntimeContext';
import { useTheme } from '../context/ThemeContext';
import { ConnectScreen } from '../screens/connect/ConnectScreen';
import { DriverFormScreen } from '../screens/drivers/DriverFormScreen';
import { SignatureScreen } from '../screens/drivers/SignatureScreen';
import { LoginScreen } from '../screens/login/LoginScreen';
import { ShiftSummaryScreen } from '../screens/meter/ShiftSummaryScreen';
import { PaymentScreen } from '../screens/payment/PaymentScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { PairedMeterScreen } from '../screens/settings/PairedMeterScreen';
import { PaymentRouteScreen } from '../screens/settings/PaymentRouteScreen';
import { ReceiptOptionsScreen } from '../screens/settings/ReceiptOptionsScreen';
import { AddressScreen } from '../screens/trips/AddressScreen';
import { ReceiptScreen } from '../screens/trips/ReceiptScreen';
import { TripDetailScreen } from '../screens/trips/TripDetailScreen';
import { fonts } from '../theme/theme';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

function useNavigationTheme(): Theme {
  const { colors, scheme } = useTheme();
  return useMemo(() => {
    // The family carries the weight. Any other `fontWeight` makes Android pick a system font.
    const font = { fontFamily: fonts.semiBold, fontWeight: 'normal' } as const;
    return {
      dark: scheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
      },
      fonts: { regular: font, medium: font, bold: font, heavy: font },
    };
  }, [colors, scheme]);
}

export function AppNavigator() {
  const { stores } = useRuntime();
  const theme = useNavigationTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={stores.session.getState().meter ? 'Tabs' : 'Connect'}
        screenOptions={{ headerShown: false, animation }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Connect" component={ConnectScreen} />
        <Stack.Screen name="Login" component={LoginScreen} />
        <Stack.Screen name="Payment" component={PaymentScreen} />
        <Stack.Screen name="ShiftSummary" component={ShiftSummaryScreen} />
        <Stack.Screen name="TripDetail" component={TripDetailScreen} />
        <Stack.Screen name="Address" component={AddressScreen} />
        <Stack.Screen name="Receipt" component={ReceiptScreen} />
        <Stack.Screen name="DriverForm" component={DriverFormScreen} />
        <Stack.Screen
          name="Signature"
          component={SignatureScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="PairedMeter" component={PairedMeterScreen} />
        <Stack.Screen name="PaymentRoute" component={PaymentRouteScreen} />
        <Stack.Screen name="ReceiptOptions" component={ReceiptOptionsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
