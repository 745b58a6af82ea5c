// The frame of every screen: a header, scrolling content and a footer that stays above the keyboard.

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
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
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // A line above the footer shows that the content continues beneath it.
  const hasHiddenContent = isList || contentHeight > viewportHeight + contentStyle.paddingBottom;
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
            onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            style={styles.content}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[contentStyle, styles.stack]}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={[
              styles.footerFrame,
              { borderColor: hasHiddenContent ? colors.border : colors.background },
            ]}
            contentContainerStyle={styles.footer}
          >
            {footer}
          </ScrollView>
        )}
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
  content: { flex: 1, flexBasis: 0, minHeight: 72 },
  stack: { gap: spacing.m },
  // Scrolls only when large text and the keyboard leave it too little height.
  footerFrame: { flexGrow: 0, flexShrink: 1, borderTopWidth: 1 },
  footer: {
    gap: spacing.s,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.s,
    paddingBottom: spacing.m,
  },
});
