// A saved signature, as a smooth drawing or as the pixels that print.

import { toByteArray } from 'base64-js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import { BITMAP_SIZE, PEN_WIDTH, traceBitmap } from '../domain/signature/bitmap';

const VIEW_BOX = `0 0 ${BITMAP_SIZE.width} ${BITMAP_SIZE.height}`;

function SignatureFrame({ width, ...pathProps }: PathProps & { width: number | '100%' }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('signature.title')} style={[styles.frame, { width }]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path fill="none" {...pathProps} />
      </Svg>
    </View>
  );
}

export function SignatureDrawing({ path, width }: { path: string; width: number }) {
  const { colors } = useTheme();
  return (
    <SignatureFrame
      width={width}
      d={path}
      stroke={colors.text}
      strokeWidth={PEN_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** A null `bitmap` keeps the room that it would take. */
export const SignatureBitmap = memo(function SignatureBitmap({
  bitmap,
}: {
  bitmap: string | null;
}) {
  const { colors } = useTheme();
  if (bitmap === null) return <View style={styles.frame} />;
  return (
    <SignatureFrame
      width="100%"
      d={traceBitmap(toByteArray(bitmap))}
      stroke={colors.ink}
      strokeWidth={1}
    />
  );
});

const styles = StyleSheet.create({
  frame: { aspectRatio: BITMAP_SIZE.width / BITMAP_SIZE.height },
});
