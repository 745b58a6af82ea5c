// The root component. An entry point creates the runtime and passes it in.

import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SheetHost } from './components/SheetHost';
import { RuntimeContext, useRuntime } from './context/RuntimeContext';
import { ThemeProvider, useTheme } from './context/ThemeContext';
import { AppNavigator } from './navigation/AppNavigator';
import type { Runtime } from './runtime';
import { ErrorBoundary } from './screens/failure/ErrorBoundary';
import { StorageFailureScreen } from './screens/failure/StorageFailureScreen';
import { MeterFeedback } from './screens/meter/MeterFeedback';
import { PaymentNoticeSheet } from './screens/payment/PaymentNoticeSheet';

function Content() {
  const { colors } = useTheme();
  const { services, errorCode } = useStore(useRuntime().startup);
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {errorCode && <StorageFailureScreen errorCode={errorCode} />}
      {services && (
        <SheetHost>
          <AppNavigator />
          <PaymentNoticeSheet />
          <MeterFeedback />
        </SheetHost>
      )}
    </View>
  );
}

export function App({ runtime }: { runtime: Runtime }) {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <I18nextProvider i18n={runtime.i18n}>
            <ThemeProvider>
              <ErrorBoundary>
                <Content />
              </ErrorBoundary>
            </ThemeProvider>
          </I18nextProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
