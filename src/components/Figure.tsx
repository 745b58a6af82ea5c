// A number on one line, shrunk until it fits.

import { useScreenSize } from '../hooks/useScreenSize';
import { typography, type ColorName } from '../theme/theme';
import { Text } from './Text';

/** Widths in em of Inter's bold tabular digits and of its separators. */
const DIGIT_WIDTH = 0.65;
const SEPARATOR_WIDTH = 0.3;

/** Returns the width of `text` at a font size of 1. */
export function estimateFigureWidth(text: string): number {
  const separatorCount = text.match(/[\s.,:]/g)?.length ?? 0;
  return (text.length - separatorCount) * DIGIT_WIDTH + separatorCount * SEPARATOR_WIDTH;
}

interface Props {
  children: string;
  variant: 'fare' | 'amount' | 'figure';
  maxWidth: number;
  color?: ColorName;
  scale?: number;
}

export function Figure({
  children,
  variant,
  maxWidth,
  color,

  scale = 1,
}: Props) {
  const { controlFontScale } = useScreenSize();
  const preferredSize = typography[variant].fontSize * scale * controlFontScale;
  const fontSize = Math.min(preferredSize, maxWidth / estimateFigureWidth(children));
  return (
    <Text
      variant={variant}
      color={color}
      isTabular
      allowFontScaling={false}
      numberOfLines={1}
      style={{ fontSize, lineHeight: Math.round(preferredSize * 1.2) }}
    >
      {children}
    </Text>
  );
}
