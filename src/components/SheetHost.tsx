// Shows bottom sheets above the whole app, and hides the app from screen readers meanwhile.

import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Unsubscribe } from '../domain/types';

/** A sheet calls this while it is open. */
export const RegisterSheetContext = createContext<() => Unsubscribe>(() => () => undefined);

export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, []);
  return (
    <RegisterSheetContext value={registerSheet}>
      <PortalProvider>
        <View aria-hidden={sheetCount > 0} style={styles.app}>
          {children}
        </View>
      </PortalProvider>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
