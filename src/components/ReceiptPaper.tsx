// A strip of receipt paper with the lines that the app adds.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useScreenSize } from '../hooks/useScreenSize';
import { PRINTER_LINE_WIDTH } from '../services/meter/protocol/printerText';
import type { ReceiptContent } from '../services/receipts/receiptContent';
import { spacing } from '../theme/theme';
import { SignatureBitmap } from './SignatureImage';
import { Text } from './Text';

const MAX_PAPER_WIDTH = 390;
/** In em, with a margin over the 0.6 of both platforms' monospaced fonts. */
const CHARACTER_WIDTH = 0.61;

export function ReceiptPaper({
  lines,
  before,
  after,
}: {
  lines: string[];
  before?: ReactNode;
  after?: ReactNode;
}) {
  const { colors } = useTheme();
  const width = Math.min(useScreenSize().contentWidth, MAX_PAPER_WIDTH);
  const fontSize = (width - 2 * spacing.l - 2) / PRINTER_LINE_WIDTH / CHARACTER_WIDTH;
  return (
    <View
      style={[styles.paper, { width, backgroundColor: colors.paper, borderColor: colors.border }]}
    >
      {before}
      <Text
        color="ink"
        allowFontScaling={false}
        style={[styles.print, { fontSize, lineHeight: fontSize * 1.45 }]}
      >
        {lines.join('\n')}
      </Text>
      {after}
    </View>
  );
}

export function ReceiptPreview({ content }: { content: ReceiptContent }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const meterPart = (
    <View style={[styles.meterPart, { borderColor: colors.outline }]}>
      <Text variant="detail" color="faintInk" isCentered>
        {t('receipt.meterPart')}
      </Text>
    </View>
  );
  const signature = content.signatureBitmap && <SignatureBitmap bitmap={content.signatureBitmap} />;
  return (
    <>
      <ReceiptPaper lines={content.lines} before={meterPart} after={signature} />
      <Text variant="detail" color="secondaryText" isCentered>
        {t('receipt.note')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    gap: spacing.s,
    padding: spacing.l,
    borderWidth: 1,
    borderRadius: 6,
  },
  print: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
  meterPart: { padding: spacing.m, borderWidth: 1, borderStyle: 'dashed', borderRadius: 6 },
});
