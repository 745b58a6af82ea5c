// What the app adds to one trip's receipt.

import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { QueryFallback } from '../../components/QueryFallback';
import { ReceiptPreview } from '../../components/ReceiptPaper';
import { Screen } from '../../components/Screen';
import { useAppStore } from '../../context/RuntimeContext';
import { useTripDetail } from '../../hooks/useTripDetail';
import type { ScreenProps } from '../../navigation/routes';
import { createReceiptContent } from '../../services/receipts/receiptContent';
import { PrintFooter } from './PrintFooter';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const settings = useAppStore('settings', state => state);
  const query = useTripDetail(route.params.tripId);
  const detail = query.data;
  return (
    <Screen
      header={<Header title={t('receipt.preview')} />}
      footer={detail?.trip.settlement && <PrintFooter trip={detail.trip} />}
    >
      {detail ? (
        <ReceiptPreview content={createReceiptContent(detail, settings)} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
