// Leads to the question about a card payment that has no result.

import { useTranslation } from 'react-i18next';
import { CreditCardIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { useAppStore } from '../../context/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePendingPayment } from './usePendingPayment';

export function PendingPaymentNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const payment = usePendingPayment();
  const isInProgress = useAppStore('payment', ({ activity }) => activity !== null);
  if (!payment || isInProgress) return null;
  return (
    <Notice
      tone="warning"
      icon={CreditCardIcon}
      title={t('meter.pendingPayment')}
      hint={t('meter.pendingPaymentHint')}
      action={{
        label: t('meter.resolve'),
        onPress: () => navigation.navigate('Payment', { tripId: payment.tripId }),
      }}
    />
  );
}
