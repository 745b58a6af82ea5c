// The frame of every screen: a header, scrolling content and a footer that stays above the keyboard.

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../theme/theme';

interface Props {
  header?: ReactNode;
  footer?: ReactNode;
  /** The content is a list, which scrolls by itself and uses `contentStyle`. */
  isList?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, isList, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom };
  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isList ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[contentStyle, styles.stack]}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

export const contentStyle = {
  flexGrow: 1,
  paddingHorizontal: spacing.screen,
  paddingTop: spacing.xs,
  paddingBottom: spacing.l,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stack: { gap: spacing.m },
  footer: {
    gap: spacing.s,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.s,
    paddingBottom: spacing.m,
  },
});
