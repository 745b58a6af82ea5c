// The room that a screen has.

import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { CONTROL_MAX_FONT_SCALE, spacing } from '../theme/theme';

const COMPACT_MAX_HEIGHT = 700;
const NARROW_MAX_WIDTH = 350;

export function useScreenSize() {
  const { width, height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return {
    height,
    contentWidth: width - 2 * spacing.screen,
    isCompact: height < COMPACT_MAX_HEIGHT,
    /** Too little width for decoration beside text, because of the phone or the font scale. */
    isNarrow: width / fontScale < NARROW_MAX_WIDTH,
    controlFontScale: Math.min(fontScale, CONTROL_MAX_FONT_SCALE),
  };
}
