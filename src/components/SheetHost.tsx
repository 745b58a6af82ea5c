// Shows bottom sheets above the whole app, and hides the app from screen readers meanwhile.

import { PortalProvider } from '@gorhom/portal';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsSheetOpenContext, RegisterSheetContext } from '../context/SheetContext';

export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, []);
  return (
    <RegisterSheetContext value={registerSheet}>
      <IsSheetOpenContext value={sheetCount > 0}>
        <PortalProvider>
          {/* A collapsable view would appear with aria-hidden and re-parent the native navigator. */}
          <View aria-hidden={sheetCount > 0} collapsable={false} style={styles.app}>
            {children}
          </View>
        </PortalProvider>
      </IsSheetOpenContext>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
