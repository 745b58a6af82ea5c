// Payment: picks the view for what is stored about the trip, so a restart shows the same.

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { getPendingPayment, getSettlingPayment } from '../../domain/tripPayments';
import { useTripDetail } from '../../hooks/useTripDetail';
import type { ScreenProps } from '../../navigation/routes';
import { MethodChoice } from './MethodChoice';
import { NothingToPay } from './NothingToPay';
import { PaymentLayout } from './PaymentLayout';
import { PaymentSuccess } from './PaymentSuccess';
import { PendingPayment } from './PendingPayment';

export function PaymentScreen({ navigation, route }: ScreenProps<'Payment'>) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const query = useTripDetail(route.params.tripId);
  const trip = query.data?.trip;
  const pending = trip && getPendingPayment(trip.payments);
  const settling = trip && getSettlingPayment(trip.payments);
  const isFinished =
    !pending && (settling ? settling.method === 'cash' : Boolean(trip?.settlement));

  useEffect(() => {
    if (isFinished && isFocused) navigation.goBack();
  }, [isFinished, isFocused, navigation]);

  if (!trip) {
    return (
      <Screen header={<Header title={t('payment.title')} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (isFinished) return <PaymentLayout trip={trip} footer={null} />;
  if (pending) return <PendingPayment trip={trip} payment={pending} />;
  if (settling) return <PaymentSuccess trip={trip} payment={settling} onDone={navigation.goBack} />;
  return trip.fareMinor > 0 ? <MethodChoice trip={trip} /> : <NothingToPay trip={trip} />;
}
