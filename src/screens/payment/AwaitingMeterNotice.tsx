// Says that a trip is paid although the meter does not know yet. Silent while the meter answers.

import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppStore } from '../../context/RuntimeContext';
import type { Payment } from '../../domain/types';

export function AwaitingMeterNotice({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const isConnected = useAppStore('meter', meter => meter.link === 'connected');
  if (isConnected) return null;
  const title = t(
    payment.method === 'cash' ? 'payment.awaitingMeter.cash' : 'payment.awaitingMeter.card',
  );
  return <Notice tone="warning" title={title} hint={t('payment.awaitingMeter.hint')} />;
}
