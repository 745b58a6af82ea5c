// An unpaid trip: card or cash.

import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { BanknoteIcon, CreditCardIcon } from '../../components/icons';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useAppStore, useServices } from '../../context/RuntimeContext';
import { roundCashAmount } from '../../domain/money';
import type { TripWithPayments } from '../../domain/types';
import { useFormats } from '../../hooks/useFormats';
import { useMeterAction } from '../../hooks/useMeterAction';
import { useRouteAvailability } from '../../hooks/useRouteAvailability';
import { useTapGuard } from '../../hooks/useTapGuard';
import { CardFailureNotice, CardUnavailableNotice } from './CardNotices';
import { PaymentLayout } from './PaymentLayout';

export function MethodChoice({ trip }: { trip: TripWithPayments }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const { payments } = useServices();
  const action = useMeterAction();
  const route = useAppStore('settings', settings => settings.paymentRoute);
  const isConnected = useAppStore('meter', meter => meter.link === 'connected');
  const phase = useAppStore('payment', ({ activity }) => activity?.phase);
  const isRetrying = useAppStore('payment', ({ activity }) => activity?.isRetrying);
  const availability = useRouteAvailability(route);
  const isGuarded = useTapGuard(`${availability} ${phase}`);

  const hasCard = route !== 'none' && (availability ?? 'available') === 'available';
  const lastAttempt = trip.payments.at(-1);
  const cashMinor = roundCashAmount(trip.fareMinor);
  const cardLabel = t(lastAttempt ? 'payment.retryCard' : 'payment.card');
  const isCardBusy = phase === 'readingFare' || phase === 'awaitingResult';

  const footer = (
    <>
      <ErrorNotice code={action.errorCode} />
      {hasCard && !isConnected && !action.errorCode && (
        <Notice
          tone="warning"
          title={t('payment.cardNeedsMeter')}
          hint={t('payment.cardNeedsMeterHint')}
        />
      )}
      {hasCard && (
        <Button
          isLarge
          icon={CreditCardIcon}
          label={isCardBusy ? t(isRetrying ? 'common.retrying' : 'payment.readingFare') : cardLabel}
          isBusy={isCardBusy}
          isDisabled={!isConnected || phase !== undefined}
          isGuarded={isGuarded}
          onPress={() => action.run(() => payments.payByCard(trip.id))}
        />
      )}
      <Button
        isLarge
        variant={hasCard ? 'secondary' : 'primary'}
        icon={BanknoteIcon}
        label={t('payment.cash')}
        isBusy={phase === 'savingCash'}
        isDisabled={phase !== undefined}
        isGuarded={isGuarded}
        onPress={() => action.run(() => payments.payCash(trip.id))}
      />
    </>
  );
  return (
    <PaymentLayout trip={trip} footer={footer}>
      {lastAttempt && <CardFailureNotice payment={lastAttempt} />}
      {route !== 'none' && availability && !hasCard && (
        <CardUnavailableNotice route={route} availability={availability} />
      )}
      {cashMinor !== trip.fareMinor && (
        <Notice
          tone="neutral"
          icon={BanknoteIcon}
          title={t('payment.cashRounded', { amount: formatMoney(cashMinor) })}
          hint={t('payment.cashRoundedHint')}
        />
      )}
    </PaymentLayout>
  );
}
