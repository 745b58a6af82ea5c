// The trip that has just been closed, with its receipt one tap away.

import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PrinterIcon } from '../../components/icons';
import { PrintStatus } from '../../components/PrintStatus';
import { Row } from '../../components/Row';
import { getPaymentStatus } from '../../domain/tripPayments';
import type { TripWithPayments } from '../../domain/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useFormats';
import { usePrinting } from '../../hooks/usePrinting';

export function LastTripCard({ trip }: { trip: TripWithPayments }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const navigation = useAppNavigation();
  const { job, isPrinting, isDisabled, isGuarded, print } = usePrinting(trip.id);
  const isPrinted = trip.state === 'printed';
  const paymentStatus = t(`paymentStatus.${getPaymentStatus(trip)}`);
  return (
    <>
      <Card>
        <Row
          isStrong
          title={t('meter.lastTrip', { amount: formatMoney(trip.fareMinor) })}
          subtitle={`${paymentStatus} · ${t(isPrinted ? 'meter.printed' : 'meter.notPrinted')}`}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        />
        {!isPrinted && !isPrinting && (
          <Button
            variant="link"
            icon={PrinterIcon}
            label={t('print.receipt')}
            isDisabled={isDisabled}
            isGuarded={isGuarded}
            onPress={() => print('receipt')}
          />
        )}
      </Card>
      {job?.phase !== 'printed' && <PrintStatus job={job} />}
    </>
  );
}
