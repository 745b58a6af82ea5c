// How a trip was paid, or why it is not.

import { useTranslation } from 'react-i18next';
import { getPaymentStatus, type TripPaymentStatus } from '../domain/tripPayments';
import type { TripWithPayments } from '../domain/types';
import type { Tone } from '../theme/theme';
import { Badge } from './Badge';

const STATUS_TONES: Record<TripPaymentStatus, Tone> = {
  running: 'accent',
  toPay: 'warning',
  pending: 'warning',
  cash: 'success',
  card: 'success',
  refundDue: 'error',
  noCharge: 'neutral',
  notPaid: 'error',
  closedOnMeter: 'neutral',
};

export function PaymentBadge({ trip }: { trip: TripWithPayments }) {
  const { t } = useTranslation();
  const status = getPaymentStatus(trip);
  return <Badge label={t(`paymentStatus.${status}`)} tone={STATUS_TONES[status]} />;
}
