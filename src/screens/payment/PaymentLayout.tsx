// The frame of an unpaid trip: the amount, messages, both addresses and the buttons.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FareCard } from '../../components/FareCard';
import { Header } from '../../components/Header';
import { RouteCard } from '../../components/RouteCard';
import { Screen } from '../../components/Screen';
import type { Trip } from '../../domain/types';
import { useFormats } from '../../hooks/useFormats';

interface Props {
  trip: Trip;
  footer: ReactNode;
  /** Messages. They stand above the addresses, so that a small phone shows them unscrolled. */
  children?: ReactNode;
}

export function PaymentLayout({ trip, footer, children }: Props) {
  const { t } = useTranslation();
  const { formatDistance } = useFormats();
  const duration = t('common.minutes', { minutes: Math.round(trip.durationS / 60) });
  return (
    <Screen header={<Header title={t('payment.title')} />} footer={footer}>
      <FareCard
        label={t('payment.toPay')}
        color="payment"
        detail={`${formatDistance(trip.distanceM)} · ${duration}`}
        amountMinor={trip.fareMinor}
        stage={3}
      />
      {children}
      <RouteCard trip={trip} detail="time" />
    </Screen>
  );
}
