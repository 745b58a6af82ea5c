// Text in a theme style and colour.

import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { typography, type ColorName, type TextVariant } from '../theme/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Digits of equal width, for figures that change or line up. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...props
}: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[
        typography[variant],
        styles.text,
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
