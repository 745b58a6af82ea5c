// Every payment attempt of a trip, with a warning when one has to be refunded.

import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { BanknoteIcon, CreditCardIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { getPaymentStatus, getPaymentsToRefund } from '../../domain/tripPayments';
import type { Payment, TripWithPayments } from '../../domain/types';
import { useFormats } from '../../hooks/useFormats';

function AttemptRow({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormats();
  const { method, status, failureCause } = payment;
  const isCash = method === 'cash';
  const details = [
    formatTime(payment.at),
    formatMoney(payment.amountMinor),
    !isCash && payment.statusSource === 'driver' && t('payment.confirmedByDriver'),
    failureCause ? t(`payment.causes.${failureCause}`) : payment.failureMessage,
  ];
  const outcome = [
    t(`attempt.${isCash ? 'received' : status}`),
    payment.authCode ?? payment.terminalRef,
  ];
  return (
    <Row
      icon={isCash ? BanknoteIcon : CreditCardIcon}
      title={t(isCash ? 'payment.cash' : 'payment.card')}
      value={outcome.filter(Boolean).join(' · ')}
      subtitle={details.filter(Boolean).join(' · ')}
    />
  );
}

export function RefundNotice({ trip }: { trip: TripWithPayments }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const refundMinor = getPaymentsToRefund(trip.payments).reduce(
    (sum, payment) => sum + payment.amountMinor,
    0,
  );
  if (refundMinor === 0) return null;
  const hint = t('paymentNotice.refundDueHint', {
    amount: formatMoney(refundMinor),
    number: trip.meterTripNo,
  });
  return <Notice tone="error" title={t('paymentNotice.refundDue')} hint={hint} />;
}

export function PaymentAttempts({ trip }: { trip: TripWithPayments }) {
  const { t } = useTranslation();
  return (
    <>
      {trip.payments.length > 0 && (
        <Card>
          {trip.payments.map(payment => (
            <AttemptRow key={payment.id} payment={payment} />
          ))}
        </Card>
      )}
      {getPaymentStatus(trip) === 'closedOnMeter' && (
        <Notice
          tone="neutral"
          title={t('trips.closedOnMeter')}
          hint={t('trips.closedOnMeterHint')}
        />
      )}
    </>
  );
}
