// Leads to the question about a card payment that has no result.

import { useTranslation } from 'react-i18next';
import { CreditCardIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { useAppStore } from '../../context/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePendingPayment } from './usePendingPayment';

/** The main button already leads to the payment of `currentTripId`. */
export function PendingPaymentNotice({ currentTripId }: { currentTripId?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const payment = usePendingPayment();
  const isInProgress = useAppStore('payment', ({ activity }) => activity !== null);
  if (!payment || isInProgress) return null;

  const action = {
    label: t('meter.resolve'),
    onPress: () => navigation.navigate('Payment', { tripId: payment.tripId }),
  };
  return (
    <Notice
      tone="warning"
      icon={CreditCardIcon}
      title={t('meter.pendingPayment')}
      hint={t('meter.pendingPaymentHint')}
      action={payment.tripId === currentTripId ? undefined : action}
    />
  );
}
