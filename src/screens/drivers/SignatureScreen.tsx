// Captures a driver's signature and shows the pixels that will print.

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { HeaderAction } from '../../components/HeaderAction';
import { IconButton } from '../../components/IconButton';
import { UndoIcon } from '../../components/icons';
import { ErrorNotice } from '../../components/Notice';
import { ReceiptPaper } from '../../components/ReceiptPaper';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SignatureBitmap } from '../../components/SignatureImage';
import { Text } from '../../components/Text';
import { useServices } from '../../context/RuntimeContext';
import { createSignature } from '../../domain/signature/bitmap';
import { clipStroke, hasEnoughInk, type Stroke } from '../../domain/signature/strokes';
import { useAction } from '../../hooks/useAction';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useDriver } from '../../hooks/useDrivers';
import { useScreenSize } from '../../hooks/useScreenSize';
import type { ScreenProps } from '../../navigation/routes';
import { formatDriverLines } from '../../services/receipts/receiptContent';
import { FIXED_BAR_MAX_FONT_SCALE, spacing } from '../../theme/theme';
import { SignaturePad } from './SignaturePad';

export function SignatureScreen({ navigation, route }: ScreenProps<'Signature'>) {
  const { t } = useTranslation();
  const { drivers } = useServices();
  const { contentWidth, isCompact } = useScreenSize();
  const driver = useDriver(route.params.driverId).data;
  const action = useAction();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const padSize = useMemo(
    () => ({ width: contentWidth, height: isCompact ? 150 : 230 }),
    [contentWidth, isCompact],
  );
  const signature = useMemo(() => {
    const ink = strokes.flatMap(stroke => clipStroke(stroke, padSize));
    return hasEnoughInk(ink) ? createSignature(ink) : null;
  }, [strokes, padSize]);
  const { allowLeaving, discardPrompt } = useDiscardPrompt(signature !== null);

  const save = () =>
    action.run(async () => {
      if (!driver) return;
      await drivers.saveDriver(driver.id, driver, signature);
      allowLeaving();
      navigation.goBack();
    });

  const isEmpty = strokes.length === 0;
  const skip = route.params.isSkippable && (
    <HeaderAction label={t('signature.skip')} onPress={navigation.goBack} />
  );
  // The pad stands outside the scrolling content, so drawing cannot scroll it.
  const header = (
    <>
      <Header title={t('signature.title')} action={skip} />
      <View style={styles.padArea}>
        <Text
          variant={isCompact ? 'detail' : 'paragraph'}
          color="secondaryText"
          maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
        >
          {t('signature.instruction')}
        </Text>
        <SignaturePad
          size={padSize}
          strokes={strokes}
          onStroke={stroke => setStrokes(previous => [...previous, stroke])}
        />
      </View>
    </>
  );
  const footer = (
    <>
      <ErrorNotice code={action.errorCode} />
      <View style={styles.buttons}>
        <IconButton
          icon={UndoIcon}
          label={t('signature.undo')}
          color="text"
          isDisabled={isEmpty}
          onPress={() => setStrokes(strokes.slice(0, -1))}
        />
        <Button
          variant="secondary"
          label={t('signature.clear')}
          isDisabled={isEmpty}
          onPress={() => setStrokes([])}
          style={styles.clear}
        />
        <Button
          label={t('common.save')}
          isBusy={action.isRunning}
          isDisabled={!signature}
          onPress={save}
          style={styles.save}
        />
      </View>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {!isEmpty && !signature && (
        <Text variant="detail" color="warning">
          {t('signature.tooShort')}
        </Text>
      )}
      <Section title={t('signature.onReceipt')}>
        <ReceiptPaper
          lines={
            driver
              ? formatDriverLines({ driverName: driver.name, meterDriverId: driver.meterDriverId })
              : []
          }
          after={<SignatureBitmap bitmap={signature?.bitmap ?? null} />}
        />
      </Section>
      {discardPrompt}
    </Screen>
  );
}

const styles = StyleSheet.create({
  padArea: { gap: spacing.m, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.s },
  clear: { flexGrow: 1 },
  save: { flexGrow: 4 },
});
