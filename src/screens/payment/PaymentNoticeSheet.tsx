// Tells the driver, on any screen, about a card result that arrived late or contradicts them.

import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useServices } from '../../context/RuntimeContext';
import { getPaymentsToRefund } from '../../domain/tripPayments';
import { useFormats } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import { useRecentChange } from '../../hooks/useRecentChange';

export function PaymentNoticeSheet() {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const { payments, trips } = useServices();
  // The sheet closes even when storage fails. The notice then returns after a restart.
  const [dismissedKey, setDismissedKey] = useState<string>();
  const { data } = useQuery(
    useCallback(async () => {
      const payment = await payments.findPaymentWithNotice();
      return payment && { payment, trip: (await trips.getTripDetail(payment.tripId)).trip };
    }, [payments, trips]),
  );
  const key = `${data?.payment.id} ${data?.payment.notice}`;
  const isGuarded = useRecentChange(key);
  if (!data?.payment.notice || key === dismissedKey) return null;

  const { payment, trip } = data;
  const message = getPaymentsToRefund(trip.payments).length > 0 ? 'refundDue' : data.payment.notice;
  function dismiss() {
    setDismissedKey(key);
    payments.dismissNotice(payment).catch(() => undefined);
  }
  return (
    <Sheet title={t(`paymentNotice.${message}`)}>
      <Text variant="paragraph" color="secondaryText">
        {t(`paymentNotice.${message}Hint`, {
          amount: formatMoney(payment.amountMinor),
          number: trip.meterTripNo,
        })}
      </Text>
      <Button label={t('paymentNotice.dismiss')} isGuarded={isGuarded} onPress={dismiss} />
    </Sheet>
  );
}
