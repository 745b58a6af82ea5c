// A ring for the pickup and a square for the destination.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { EndpointKind } from '../domain/types';

export function EndpointMarker({ kind }: { kind: EndpointKind }) {
  const { colors } = useTheme();
  const shape =
    kind === 'pickup'
      ? [styles.ring, { borderColor: colors.accent }]
      : [styles.square, { backgroundColor: colors.text }];
  return <View style={[styles.marker, shape]} />;
}

const styles = StyleSheet.create({
  marker: { width: 12, height: 12 },
  ring: { borderWidth: 3, borderRadius: 6 },
  square: { borderRadius: 3 },
});
