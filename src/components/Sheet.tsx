// A modal bottom sheet, open for as long as it is rendered.

import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useContext, useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RegisterSheetContext } from '../context/SheetContext';
import { useTheme } from '../context/ThemeContext';
import { CONTROL_MAX_FONT_SCALE, MOTION_DURATION_MS, radii, spacing } from '../theme/theme';
import { Text } from './Text';

const ANIMATION = { duration: MOTION_DURATION_MS };
const FADE_IN = FadeIn.duration(MOTION_DURATION_MS);
const FADE_OUT = FadeOut.duration(MOTION_DURATION_MS);

function Background({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.sheet }]} />;
}

function Handle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

interface Props {
  title: string;
  /** Called on a swipe, a tap outside and the back button. Without it, only its buttons close it. */
  onDismiss?(): void;
  children: ReactNode;
}

export function Sheet({ title, onDismiss, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const registerSheet = useContext(RegisterSheetContext);

  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet();
  }, [registerSheet]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss?.();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        entering={FADE_IN}
        exiting={FADE_OUT}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={[styles.scrim, { backgroundColor: colors.scrim }]}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          backgroundComponent={Background}
          handleComponent={Handle}
          enablePanDownToClose={onDismiss !== undefined}
          onClose={onDismiss}
          topInset={insets.top}
        >
          <BottomSheetScrollView
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.l }]}
          >
            <Text role="heading" variant="heading" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
              {title}
            </Text>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: {
    alignSelf: 'center',
    width: 56,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.pill,
  },
  content: { gap: spacing.m, paddingHorizontal: spacing.screen, paddingTop: spacing.s },
});
