// The receipt switches above an example that follows them.

import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { ErrorNotice, Notice } from '../../components/Notice';
import { ReceiptPreview } from '../../components/ReceiptPaper';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAppStore } from '../../context/RuntimeContext';
import { useDrivers } from '../../hooks/useDrivers';
import { createReceiptContent, type ReceiptSource } from '../../services/receipts/receiptContent';
import { ReceiptToggles } from './ReceiptToggles';
import { useSettings } from './useSettings';

const EXAMPLE_TRIP: ReceiptSource['trip'] = {
  pickup: {
    address: { street: 'Wilsonova', houseNumber: '300/8' },
    coordinates: { latitude: 50.083102, longitude: 14.435317 },
  },
  destination: {
    address: { street: 'Aviatická', houseNumber: '1017/2' },
    coordinates: { latitude: 50.107418, longitude: 14.267903 },
  },
};

export function ReceiptOptionsScreen() {
  const { t } = useTranslation();
  const { settings, updateSetting, errorCode } = useSettings();
  const drivers = useDrivers().data;
  const activeDriverId = useAppStore('session', session => session.shift?.driverId);
  const signers = drivers?.filter(driver => driver.signature);
  const driver =
    signers?.find(signer => signer.id === activeDriverId) ?? signers?.[0] ?? drivers?.[0];
  const example = {
    trip: EXAMPLE_TRIP,
    shift: { driverName: driver?.name ?? null, meterDriverId: driver?.meterDriverId ?? 1 },
    signature: driver?.signature ?? null,
  };
  return (
    <Screen
      header={<Header title={t('settings.onReceipt')} />}
      footer={errorCode && <ErrorNotice code={errorCode} />}
    >
      <ReceiptToggles options={settings} onChange={updateSetting} />
      <Section title={t('receipt.example')}>
        <ReceiptPreview content={createReceiptContent(example, settings)} />
      </Section>
      {settings.printSignature && signers?.length === 0 && (
        <Notice tone="neutral" title={t('receipt.noSignature')} />
      )}
    </Screen>
  );
}
